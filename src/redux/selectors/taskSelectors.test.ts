import {
  buildOtherUser,
  buildSharedProject,
  buildTask,
  buildUser,
  OTHER_USER_ID,
  TEST_USER_ID,
} from '../../../test/factories';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { startCoreRuntime } from '../../../test/startCoreRuntime';
import { toLocalDate } from '../../domain/calendarDate';
import { updateTask } from '../thunks';
import {
  selectCarriedOverTaskIds,
  selectDoneTodayTaskIds,
  selectInboxTaskIds,
  selectTodayTaskIds,
} from './taskSelectors';

it('lists the Inbox newest first', async () => {
  const { getState } = await startCoreRuntime({
    tasks: [buildTask({ id: 'older' }), buildTask({ id: 'newer' })],
  });

  expect(selectInboxTaskIds(getState())).toEqual(['newer', 'older']);
});

it('lists in the Inbox only the tasks that the user is responsible for', async () => {
  const project = buildSharedProject(buildUser(), [buildOtherUser()]);
  const projectId = project.id;
  const { getState } = await startCoreRuntime({
    projects: [project],
    tasks: [
      buildTask({ id: 'handedOff', projectId, assigneeId: OTHER_USER_ID }),
      buildTask({ id: 'unassigned', projectId, ownerId: OTHER_USER_ID }),
      buildTask({
        id: 'received',
        projectId,
        ownerId: OTHER_USER_ID,
        assigneeId: TEST_USER_ID,
      }),
    ],
  });

  expect(selectInboxTaskIds(getState())).toEqual(['received']);
});

it('keeps the identity of an id list when an edit does not change it', async () => {
  const task = buildTask();
  const { dispatch, getState } = await startCoreRuntime({ tasks: [task] });
  const previousIds = selectInboxTaskIds(getState());

  dispatch(updateTask(task.id, { title: 'Renamed' }));

  expect(selectInboxTaskIds(getState())).toBe(previousIds);
});

describe('with tasks on several dates', () => {
  const tasks = [
    buildTask({ id: 'today', scheduledDate: TEST_TODAY }),
    buildTask({ id: 'yesterday', scheduledDate: '2027-01-12' }),
    buildTask({ id: 'tomorrow', scheduledDate: '2027-01-14' }),
    buildTask({ id: 'someday', status: 'scheduled' }),
    buildTask({ id: 'done', status: 'done', scheduledDate: TEST_TODAY }),
  ];

  it('lists in Today the open tasks up to today, by sort index', async () => {
    const { getState } = await startCoreRuntime({ tasks });

    expect(selectTodayTaskIds(getState())).toEqual(['today', 'yesterday']);
  });

  it('marks the tasks of earlier days as carried over', async () => {
    const { getState } = await startCoreRuntime({ tasks });

    expect(selectCarriedOverTaskIds(getState())).toEqual(['yesterday']);
  });
});

it('lists the tasks completed on the local date, latest first', async () => {
  const buildDoneTask = (id: string, date: string, time: string) =>
    buildTask({
      id,
      status: 'done',
      completedAt: toLocalDate(date, time).toISOString(),
    });
  const { getState } = await startCoreRuntime({
    tasks: [
      buildDoneTask('yesterday', '2027-01-12', '23:59'),
      buildDoneTask('midnight', TEST_TODAY, '00:00'),
      buildDoneTask('morning', TEST_TODAY, '08:00'),
    ],
  });

  expect(selectDoneTodayTaskIds(getState())).toEqual(['morning', 'midnight']);
});
