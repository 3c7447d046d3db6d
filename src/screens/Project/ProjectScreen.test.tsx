import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildTask,
  buildUser,
} from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { selectProjects, selectTasks } from '../../redux/selectors';

const home = buildProject({ name: 'Home' });
const path = `projects/${home.id}`;

it('files a captured task into the project', async () => {
  const { getState } = await renderApp({ path, projects: [home] });
  await fillField('New task', 'Oil the hinges');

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

it('renames the project from its menu', async () => {
  await renderApp({ path, projects: [home] });
  await pressButton('More');
  await pressButton('Rename');
  await fillField('Project name', 'House');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'House' })).toBeOnTheScreen();
});

it('keeps the tasks of a deleted project', async () => {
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

it('says so when another device deletes the project', async () => {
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

it('offers the capture draft of one project in the next', async () => {
  const garden = buildProject({ name: 'Garden' });
  const { runtime } = await renderApp({ path, projects: [home, garden] });
  await fillField('New task', 'Oil the hinges');

  await actAndFlush(() => runtime.links.openPath(`projects/${garden.id}`));

  expect(screen.getByLabelText('New task')).toHaveTextContent('Oil the hinges');
});
