import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildTask,
  buildUser,
  OTHER_USER_ID,
} from '../../../test/factories';
import { flushPromises } from '../../../test/flushPromises';
import { startCoreRuntime } from '../../../test/startCoreRuntime';
import {
  completeTask,
  createTask,
  deleteProject,
  deleteTask,
  enqueueMutation,
} from '../thunks';
import { selectProjects, selectTaskById, selectTasks } from '.';

const task = buildTask({ title: 'Confirmed' });

it('ignores a pending create of a confirmed task', async () => {
  const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });

  dispatch(
    enqueueMutation({
      type: 'task.create',
      targetId: task.id,
      fields: { title: 'Pending' },
    }),
  );

  expect(selectTasks(getState())).toEqual([task]);
});

it('ignores a pending update of a missing task', async () => {
  const { dispatch, getState } = await startCoreRuntime();

  dispatch(
    enqueueMutation({
      type: 'task.update',
      targetId: task.id,
      fields: { title: 'Pending' },
    }),
  );

  expect(selectTasks(getState())).toEqual([]);
});

it('hides a task with a pending delete', async () => {
  const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });

  dispatch(deleteTask(task.id));

  expect(selectTasks(getState())).toEqual([]);
});

it("keeps only the user's own tasks of a project with a pending delete", async () => {
  const project = buildSharedProject(buildUser(), [buildOtherUser()]);
  const ownTask = buildTask({
    projectId: project.id,
    assigneeId: OTHER_USER_ID,
  });
  const otherTask = buildTask({
    projectId: project.id,
    ownerId: OTHER_USER_ID,
  });
  const { dispatch, getState } = await startCoreRuntime({
    projects: [project],
    tasks: [ownTask, otherTask],
  });

  dispatch(deleteProject(project.id));

  expect(selectTasks(getState())).toEqual([
    { ...ownTask, projectId: null, assigneeId: null },
  ]);
});

describe('object identity', () => {
  it('of an unsent task survives the next capture', async () => {
    const { dispatch, getState } = await startCoreRuntime();
    dispatch(createTask({ id: 'unsent', title: 'First' }));
    const unsentTask = selectTaskById(getState(), 'unsent');

    dispatch(createTask({ title: 'Second' }));

    expect(selectTasks(getState())[0]).toBe(unsentTask);
  });

  it('of a confirmed task survives the sync of another', async () => {
    const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });
    const [confirmedTask] = selectTasks(getState());

    dispatch(createTask({ title: 'Second' }));
    await flushPromises();

    expect(selectTaskById(getState(), task.id)).toBe(confirmedTask);
  });

  it.each([
    ['capture', createTask({ title: 'Buy paint', tagNames: ['errand'] })],
    ['update', completeTask(task.id)],
  ])(
    'of the task list survives the sync of its own %s',
    async (_name, edit) => {
      const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });
      dispatch(edit);
      const editedTasks = selectTasks(getState());

      await flushPromises();

      expect(selectTasks(getState())).toBe(editedTasks);
    },
  );

  it('of the project list survives a capture', async () => {
    const { dispatch, getState } = await startCoreRuntime({
      projects: [buildProject()],
    });
    const projects = selectProjects(getState());

    dispatch(createTask({ title: 'Buy paint' }));
    await flushPromises();

    expect(selectProjects(getState())).toBe(projects);
  });
});
