import { screen } from '@testing-library/react-native';
import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildTag,
  buildTask,
  buildUser,
  OTHER_USER_ID,
} from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { listTaskTitles } from '../../../test/listTaskTitles';
import { renderApp } from '../../../test/renderApp';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { selectProjects, selectTags } from '../../redux/selectors';

const home = buildProject({ name: 'Home' });
const errand = buildTag({ name: 'errand' });

it('counts only the open tasks of a project', async () => {
  const tasks = (['inbox', 'scheduled', 'done', 'dropped'] as const).map(
    status => buildTask({ status, projectId: home.id }),
  );

  await renderApp({ path: 'projects', projects: [home], tasks });

  expect(screen.getByRole('button', { name: /^Home/ })).toHaveTextContent(
    'Home2',
  );
});

it('creates a project', async () => {
  const { getState } = await renderApp({ path: 'projects' });
  await pressButton('New project');
  await fillField('Project name', ' New  kitchen ');

  await pressButton('Create');

  expect(selectProjects(getState())).toMatchObject([{ name: 'New kitchen' }]);
});

it.each([
  ['New project', 'Project name', 'HOME', 'You already use this name'],
  [
    'New project',
    'Project name',
    'p'.repeat(61),
    'Project names can have up to 60 characters',
  ],
  ['New tag', 'Tag name', 'Errand', 'You already use this name'],
  [
    'New tag',
    'Tag name',
    't'.repeat(41),
    'Tag names can have up to 40 characters',
  ],
])(
  '%s keeps the refused %s %j and says %j',
  async (button, label, name, expectedMessage) => {
    await renderApp({ path: 'projects', projects: [home], tags: [errand] });
    await pressButton(button);
    await fillField(label, name);

    await pressButton('Create');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(name);
  },
);

describe('task lists', () => {
  const shared = buildSharedProject(buildUser(), [buildOtherUser()]);
  const seed = {
    users: [buildOtherUser()],
    projects: [shared],
    tags: [errand],
    tasks: [
      buildTask({
        title: 'Tagged',
        tagIds: [errand.id],
        scheduledDate: TEST_TODAY,
      }),
      buildTask({ title: 'Finished', status: 'done' }),
      buildTask({
        title: 'Assigned',
        projectId: shared.id,
        assigneeId: OTHER_USER_ID,
      }),
      buildTask({ title: 'Abandoned', status: 'dropped' }),
    ],
  };

  it.each([
    ['errand', ['Tagged']],
    ['Done', ['Finished']],
    [/^Handed off/, ['Assigned']],
  ])('the list %s shows %j', async (name, expectedTitles) => {
    await renderApp({ path: 'projects', ...seed });

    await pressButton(name);

    expect(listTaskTitles()).toEqual(expectedTitles);
  });

  it('the Dropped list offers to restore a task that has no project', async () => {
    await renderApp({ path: 'dropped', ...seed });

    expect(
      screen.getByRole('button', { name: 'Restore Abandoned' }),
    ).toBeOnTheScreen();
  });

  it('a tag is deleted from its menu', async () => {
    const { getState } = await renderApp({
      path: `tags/${errand.id}`,
      ...seed,
    });
    await pressButton('More');
    await pressButton('Delete tag');

    await pressButton('Delete tag');

    expect(selectTags(getState())).toEqual([]);
  });
});
