import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildTask, buildUser } from '../../../test/factories';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import * as taskCardModule from '../../components/TaskCard/TaskCard';

/** `localTime` is in January 2027; the clock starts on Wednesday the 13th at 09:00. */
const buildInboxTask = (title, localTime) =>
  buildTask({
    title,
    createdAt: new Date(`2027-01-${localTime}`).toISOString(),
  });

async function captureText(text) {
  const input = screen.getByLabelText('New task');
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'submitEditing');
  await actAndFlush();
}

const holdRequests = services => {
  services.network.beforeRequest = () => new Promise(() => {});
};

describe('the Inbox list', () => {
  it('shows tasks newest first, each with its capture time', async () => {
    await renderApp({
      tasks: [
        buildInboxTask('Task B', '12T18:00'),
        buildInboxTask('Task C', '10T18:00'),
        buildInboxTask('Task A', '13T06:58'),
      ],
    });

    const rows = screen.getAllByRole('button', { name: /^Task/ });

    expect(rows[0]).toHaveAccessibleName('Task A 6:58 AM');
    expect(rows[1]).toHaveAccessibleName('Task B Yesterday');
    expect(rows[2]).toHaveAccessibleName('Task C Sunday');
  });

  it('replaces "Just now" with the time after a minute', async () => {
    const { services } = await renderApp();
    await captureText('Oil the chain');

    await actAndFlush(() => services.clock.advanceBy(61_000));

    expect(
      screen.getByRole('button', { name: 'Oil the chain 9:00 AM' }),
    ).toBeOnTheScreen();
  });

  it('with 10,000 tasks and no server response, renders only the saved row', async () => {
    const renderSpy = jest.spyOn(taskCardModule, 'TaskCard');
    const tasks = Array.from({ length: 10_000 }, (_, index) =>
      buildInboxTask(`Task ${index}`, '12T18:00'),
    );
    const { services } = await renderApp({ tasks });
    holdRequests(services);
    renderSpy.mockClear();

    await captureText('Oil the chain');

    const renderedTitles = renderSpy.mock.calls.map(
      ([props]) => props.task.title,
    );
    expect(renderedTitles).toEqual(['Oil the chain']);
    expect(screen.getByText('10,001 waiting')).toBeOnTheScreen();
  });
});

describe('the Inbox header', () => {
  it.each([
    ['13T06:58', 'Added today'],
    ['12T18:00', 'Oldest from yesterday'],
    ['11T18:00', 'Oldest from Monday'],
  ])('describes an oldest task from %s as "%s"', async (localTime, detail) => {
    await renderApp({
      tasks: [
        buildInboxTask('Old', localTime),
        buildInboxTask('New', '13T08:00'),
      ],
    });

    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it('changes its greeting at noon', async () => {
    const { services } = await renderApp();

    await actAndFlush(() => {
      services.clock.setTime(new Date(2027, 0, 13, 12));
      services.appState.setForeground(true);
    });

    expect(screen.getByText('Good afternoon')).toBeOnTheScreen();
  });
});

describe('an Inbox without tasks', () => {
  it('copies the inbox address', async () => {
    const { services } = await renderApp();

    await fireEvent.press(
      screen.getByRole('button', { name: 'Copy inbox address' }),
    );

    expect(services.copiedTexts).toEqual([buildUser().inboxAddress]);
  });

  it('shows a loading state until the first pull has finished', async () => {
    const services = createFakeServices();
    holdRequests(services);

    await renderApp({ services });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('does not claim to be empty when the first pull failed', async () => {
    const services = createFakeServices();
    services.network.setConnected(false);

    await renderApp({ services });

    expect(screen.getByText('Your tasks haven’t loaded yet')).toBeOnTheScreen();
  });
});

describe('the Inbox capture bar', () => {
  const focusMock = TextInput.prototype.focus;
  beforeEach(() => focusMock.mockClear());

  it('takes focus when the capture link starts the app', async () => {
    await renderApp({ path: 'inbox?capture=1' });

    expect(focusMock).toHaveBeenCalledTimes(1);
  });

  it('explains notifications after the first typed reminder', async () => {
    const services = createFakeServices();
    services.notificationPermissions.state.notifications = 'undetermined';
    await renderApp({ services });

    await captureText('Call Sam tomorrow 9am');

    expect(
      screen.getByRole('button', { name: 'Allow notifications' }),
    ).toBeOnTheScreen();
  });

  it('takes focus again each time the capture link opens', async () => {
    const { services } = await renderApp({ path: 'inbox?capture=1' });

    await actAndFlush(() => services.openUrl('sunup://inbox?capture=1'));

    expect(focusMock).toHaveBeenCalledTimes(2);
  });
});

it('updates the reminder chip of a draft as time passes', async () => {
  const { services } = await renderApp();
  await fireEvent.changeText(
    screen.getByLabelText('New task'),
    'Tea in 20 minutes',
  );

  await actAndFlush(() => services.clock.advanceBy(60_000));

  expect(
    screen.getByRole('button', { name: /^Remove reminder Today 9:21/ }),
  ).toBeOnTheScreen();
});
