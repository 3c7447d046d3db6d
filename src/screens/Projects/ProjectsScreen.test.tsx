import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildTag,
  buildTask,
  buildUser,
  OTHER_USER_ID,
} from '../../../test/factories';
import { actAndFlush, advanceTimers, renderApp } from '../../../test/renderApp';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { selectProjects, selectTags, selectTasks } from '../../redux/selectors';

const home = buildProject({ name: 'Home' });
const errand = buildTag({ name: 'errand' });

async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

const listTaskTitles = () =>
  screen
    .queryAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);

describe('Projects', () => {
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
    await fireEvent.changeText(
      screen.getByLabelText('Project name'),
      ' New  kitchen ',
    );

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
      await fireEvent.changeText(screen.getByLabelText(label), name);

      await pressButton('Create');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(screen.getByLabelText(label)).toHaveDisplayValue(name);
    },
  );
});

describe('a project', () => {
  const path = `projects/${home.id}`;

  it('files a captured task into the project', async () => {
    const { getState } = await renderApp({ path, projects: [home] });
    await fireEvent.changeText(
      screen.getByLabelText('New task'),
      'Oil the hinges',
    );

    await fireEvent(screen.getByLabelText('New task'), 'submitEditing');

    expect(selectTasks(getState())).toMatchObject([
      { title: 'Oil the hinges', projectId: home.id },
    ]);
  });

  it('restores a dropped task', async () => {
    const task = buildTask({
      title: 'Fix the gate',
      status: 'dropped',
      projectId: home.id,
    });
    const { server } = await renderApp({
      path,
      projects: [home],
      tasks: [task],
    });

    await pressButton('Restore Fix the gate');

    expect(server.database.tasks.get(task.id)?.status).toBe('inbox');
  });

  it('is renamed from its menu', async () => {
    await renderApp({ path, projects: [home] });
    await pressButton('More');
    await pressButton('Rename');
    await fireEvent.changeText(screen.getByLabelText('Project name'), 'House');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'House' })).toBeOnTheScreen();
  });

  it('leaves its tasks without a project when it is deleted', async () => {
    const { getState } = await renderApp({
      path,
      projects: [home],
      tasks: [buildTask({ projectId: home.id })],
    });
    await pressButton('More');
    await pressButton('Delete project');

    await pressButton('Delete project');

    expect(selectProjects(getState())).toEqual([]);
    expect(selectTasks(getState())).toMatchObject([{ projectId: null }]);
  });

  it('has no menu for a member', async () => {
    const owner = buildOtherUser();
    const project = buildSharedProject(owner, [buildUser()]);

    await renderApp({
      path: `projects/${project.id}`,
      users: [owner],
      projects: [project],
    });

    expect(screen.getByRole('button', { name: 'Members' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
  });

  it('says so when another device deletes it', async () => {
    const { server } = await renderApp({ path, projects: [home] });

    await actAndFlush(() =>
      server.applyRemoteMutation(buildUser(), {
        type: 'project.delete',
        targetId: home.id,
        fields: {},
      }),
    );

    expect(
      screen.getByRole('heading', { name: 'Project not found' }),
    ).toBeOnTheScreen();
  });
});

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

describe('Search', () => {
  it('finds a task while offline', async () => {
    const { services } = await renderApp({
      path: 'search',
      tasks: [buildTask({ title: 'Café order' }), buildTask()],
    });
    await actAndFlush(() => services.network.setConnected(false));

    await fireEvent.changeText(screen.getByLabelText('Search tasks'), 'cafe');

    expect(listTaskTitles()).toEqual(['Café order']);
  });

  it('says so when nothing matches', async () => {
    await renderApp({ path: 'search', tasks: [buildTask()] });

    await fireEvent.changeText(screen.getByLabelText('Search tasks'), 'zebra');

    expect(
      screen.getByRole('heading', { name: 'No matches' }),
    ).toBeOnTheScreen();
  });
});
