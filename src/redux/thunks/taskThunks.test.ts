import { buildTask, OTHER_USER_ID } from '../../../test/factories';
import { TEST_NOW, TEST_TODAY } from '../../../test/services/FakeClock';
import { startCoreRuntime } from '../../../test/startCoreRuntime';
import { toLocalDate } from '../../domain/calendarDate';
import {
  selectPendingMutations,
  selectSyncProblems,
  selectTaskById,
  selectTodayTaskIds,
} from '../selectors';
import { applyUndo } from './mutationThunks';
import {
  completeTask,
  dropTask,
  handOffTask,
  reopenTask,
  reorderTask,
  scheduleTask,
  setTaskProject,
  setTaskReminder,
  updateTask,
} from './taskThunks';

const task = buildTask({
  notes: 'Matte',
  scheduledDate: TEST_TODAY,
  reminderAt: toLocalDate(TEST_TODAY, '18:00').toISOString(),
});

describe.each([
  ['completeTask', completeTask(task.id), { status: 'done' }],
  ['dropTask', dropTask(task.id), { status: 'dropped' }],
  [
    'scheduleTask',
    scheduleTask(task.id, '2027-01-15'),
    {
      scheduledDate: '2027-01-15',
      reminderAt: toLocalDate('2027-01-15', '18:00').toISOString(),
    },
  ],
  [
    'handOffTask',
    handOffTask(task.id, OTHER_USER_ID),
    { assigneeId: OTHER_USER_ID, status: 'inbox', scheduledDate: null },
  ],
  ['setTaskProject', setTaskProject(task.id, 'home'), { projectId: 'home' }],
  ['setTaskReminder', setTaskReminder(task.id, null), { reminderAt: null }],
])('%s', (_name, thunk, expectedFields) => {
  it('queues only the fields that it sets', async () => {
    const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });

    dispatch(thunk);

    expect(
      selectPendingMutations(getState()).map(({ fields }) => fields),
    ).toEqual([expectedFields]);
  });

  it('is reverted by its undo', async () => {
    const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });

    dispatch(applyUndo(dispatch(thunk)));

    expect(selectTaskById(getState(), task.id)).toEqual({
      ...task,
      updatedAt: expect.any(String),
    });
  });
});

describe('updateTask', () => {
  it('stores blank notes as null', async () => {
    const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });

    dispatch(updateTask(task.id, { notes: ' \n' }));

    expect(selectTaskById(getState(), task.id)?.notes).toBeNull();
  });

  it('refuses a blank title', async () => {
    const { dispatch } = await startCoreRuntime({ tasks: [task] });

    expect(dispatch(updateTask(task.id, { title: ' ' }))).toEqual({
      ok: false,
      errorCode: 'titleRequired',
    });
  });

  it('gives edits within one millisecond increasing timestamps', async () => {
    const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });

    dispatch(updateTask(task.id, { title: 'First' }));
    dispatch(updateTask(task.id, { title: 'Second' }));

    const timestamps = selectPendingMutations(getState()).map(({ updatedAt }) =>
      Date.parse(updatedAt),
    );
    expect(timestamps).toEqual([TEST_NOW.getTime(), TEST_NOW.getTime() + 1]);
  });
});

it('reorderTask puts Today in the given order', async () => {
  const tasks = ['a', 'b', 'c'].map(id =>
    buildTask({ id, scheduledDate: TEST_TODAY }),
  );
  const { dispatch, getState } = await startCoreRuntime({ tasks });

  dispatch(reorderTask('c', ['a', 'c', 'b']));

  expect(selectTodayTaskIds(getState())).toEqual(['a', 'c', 'b']);
});

it('reports the text of an edit to a task that no longer exists', async () => {
  const { dispatch, getState } = await startCoreRuntime();

  dispatch(updateTask(task.id, { notes: 'Two coats' }));

  expect(selectSyncProblems(getState())).toMatchObject([
    { errorCode: 'notFound', text: 'Two coats' },
  ]);
});

it('restores the completion time when a reopen is undone', async () => {
  const doneTask = buildTask({ status: 'done' });
  const { dispatch, getState } = await startCoreRuntime({ tasks: [doneTask] });

  dispatch(applyUndo(dispatch(reopenTask(doneTask.id))));

  expect(selectTaskById(getState(), doneTask.id)?.completedAt).toBe(
    doneTask.completedAt,
  );
});
