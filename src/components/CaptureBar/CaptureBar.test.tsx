import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildUser,
} from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, renderComponent } from '../../../test/renderApp';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { selectProjects, selectTags, selectTasks } from '../../redux/selectors';
import { LIGHT_THEME } from '../../theme';
import { CaptureBar } from './CaptureBar';

const renderBar = (options = {}, target = {}) =>
  renderComponent(
    <CaptureBar draftKey="test" placeholder="" bottomInset={0} {...target} />,
    options,
  );

const getInput = () => screen.getByLabelText('New task');
const typeText = text => fireEvent.changeText(getInput(), text);

async function pressReturn() {
  await fireEvent(getInput(), 'submitEditing');
  await actAndFlush();
}

async function captureText(text) {
  await typeText(text);
  await pressReturn();
}

describe('saving', () => {
  it('creates the task with its new project and tag', async () => {
    const { getState } = await renderBar();

    await captureText('Oil the chain #Bike @shed');

    const [project] = selectProjects(getState());
    const [tag] = selectTags(getState());
    expect([project.name, tag.name]).toEqual(['Bike', 'shed']);
    expect(selectTasks(getState())).toMatchObject([
      {
        title: 'Oil the chain',
        status: 'inbox',
        source: 'typed',
        projectId: project.id,
        tagIds: [tag.id],
      },
    ]);
  });

  it('clears the input after the Add task button', async () => {
    await renderBar();
    await typeText('Oil the chain');

    await pressButton('Add task');

    expect(getInput()).toHaveTextContent('');
  });

  it('plays a haptic', async () => {
    const { services } = await renderBar();

    await captureText('Oil the chain');

    expect(services.playedHaptics).toEqual(['impact']);
  });

  it('schedules the task for the date of the bar', async () => {
    const { getState } = await renderBar({}, { scheduledDate: TEST_TODAY });

    await captureText('Oil the chain');

    expect(selectTasks(getState())).toMatchObject([
      { status: 'scheduled', scheduledDate: TEST_TODAY },
    ]);
  });

  it.each([
    ['Oil the chain', 0],
    ['Oil the chain #shed', 1],
  ])('on a project screen files %j into project %d', async (text, index) => {
    const projects = [
      buildProject({ name: 'Bike' }),
      buildProject({ name: 'Shed' }),
    ];
    const { getState } = await renderBar(
      { projects },
      { projectId: projects[0].id },
    );

    await captureText(text);

    expect(selectTasks(getState())).toMatchObject([
      { projectId: projects[index].id },
    ]);
  });

  it.each([
    ['Add some words', '#Bike @shed'],
    ['That’s over 20,000 characters. Shorten it to save.', 'a'.repeat(20_001)],
  ])('refuses with "%s" and keeps the text', async (message, text) => {
    await renderBar();

    await captureText(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getInput()).toHaveTextContent(text);
  });

  it('removes the refusal when the text changes', async () => {
    await renderBar();
    await captureText('#Bike');

    await typeText('#Bike o');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('typing', () => {
  it('highlights a token in the input', async () => {
    await renderBar();

    await typeText('Oil the chain @shed');

    expect(screen.getByText('@shed')).toHaveStyle({
      backgroundColor: LIGHT_THEME.colors.infoContainer,
    });
  });

  it('says that the typed project is shared', async () => {
    const project = buildSharedProject(buildOtherUser(), [buildUser()], {
      name: 'Flat',
    });
    await renderBar({ projects: [project] });

    await typeText('#flat buy bin bags');

    expect(screen.getByText('Flat · Shared')).toBeOnTheScreen();
  });

  it('files into a suggested project whose name has a space', async () => {
    const project = buildProject({ name: 'Back Garden' });
    const { getState } = await renderBar({ projects: [project] });
    await typeText('Order seeds #gar');

    await pressButton('Back Garden');
    await pressReturn();

    expect(selectTasks(getState())).toMatchObject([
      { title: 'Order seeds', projectId: project.id },
    ]);
  });

  it('restores the draft after a restart', async () => {
    const { runtime, services } = await renderBar();
    await typeText('Half a thou');
    await actAndFlush(() => services.appState.setForeground(false));
    await screen.unmount();
    runtime.stop();

    await renderBar({ services, signIn: false });

    expect(getInput()).toHaveTextContent('Half a thou');
  });
});

describe('a typed reminder', () => {
  it('is saved on an inbox task', async () => {
    const { getState } = await renderBar();

    await captureText('Call Sam tomorrow 9am');

    expect(selectTasks(getState())).toMatchObject([
      {
        title: 'Call Sam',
        status: 'inbox',
        reminderAt: new Date(2027, 0, 14, 9).toISOString(),
      },
    ]);
  });

  it('counts a delay from the save', async () => {
    const { getState, services } = await renderBar();
    await typeText('Tea in 20 minutes');
    await actAndFlush(() => services.clock.advanceBy(5 * 60_000));

    await pressReturn();

    expect(selectTasks(getState())).toMatchObject([
      { reminderAt: new Date(2027, 0, 13, 9, 25).toISOString() },
    ]);
  });

  it('stays in the title when its chip is dismissed', async () => {
    const { getState } = await renderBar();
    await typeText('Call Sam tomorrow 9am');

    await pressButton('Remove reminder Tomorrow 9:00 AM');
    await pressReturn();

    expect(selectTasks(getState())).toMatchObject([
      { title: 'Call Sam tomorrow 9am', reminderAt: null },
    ]);
  });

  it('is offered again for the task after a dismissal', async () => {
    await renderBar();
    await typeText('Call Sam tomorrow 9am');
    await pressButton(/Remove reminder/);
    await pressReturn();

    await typeText('Call Jo tomorrow 9am');

    expect(screen.getByText('Tomorrow 9:00 AM')).toBeOnTheScreen();
  });
});
