import { buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import { loseMessage } from '../../test/services/FakeNetwork';
import {
  restartCoreRuntime,
  startCoreRuntime,
} from '../../test/startCoreRuntime';
import { listServerTitles, listVisibleTitles } from '../../test/syncQueries';
import { observeStore } from '../redux/observeStore';
import {
  selectInboxCount,
  selectSyncProblems,
  selectUnsentCount,
} from '../redux/selectors';
import { problemsRemoved } from '../redux/slices/syncSlice';
import { completeTask, createTask, updateTask } from '../redux/thunks';

it('empties the queue once the server has the edit', async () => {
  const { dispatch, getState, server } = await startCoreRuntime();

  dispatch(createTask({ title: 'Buy paint' }));
  await flushPromises();

  expect(listServerTitles(server)).toEqual(['Buy paint']);
  expect(selectUnsentCount(getState())).toBe(0);
});

it('keeps a capture visible at every step of its sync', async () => {
  const { dispatch, runtime } = await startCoreRuntime();
  const inboxCounts: number[] = [];
  observeStore(runtime.store, selectInboxCount, count =>
    inboxCounts.push(count),
  );

  dispatch(createTask({ title: 'Buy paint' }));
  await flushPromises();

  expect(inboxCounts).toEqual([1]);
});

it('keeps an accepted mutation queued until the pull succeeds', async () => {
  const { dispatch, getState, services } = await startCoreRuntime();
  services.network.beforeRequest = ({ method }) =>
    method === 'GET' && loseMessage();

  dispatch(createTask({ title: 'Buy paint' }));
  await flushPromises();

  expect(selectUnsentCount(getState())).toBe(1);
});

it('creates one task when the response to a push is lost', async () => {
  const device = await startCoreRuntime();
  device.services.network.beforeResponse = loseMessage;
  device.dispatch(createTask({ title: 'Buy paint' }));
  await flushPromises();

  device.services.network.beforeResponse = null;
  await device.runtime.syncNow();

  expect(listVisibleTitles(device)).toEqual(['Buy paint']);
  expect(selectUnsentCount(device.getState())).toBe(0);
});

it('sends an edit that is made during a cycle', async () => {
  const { dispatch, server, services } = await startCoreRuntime();
  services.network.beforeResponse = () => {
    services.network.beforeResponse = null;
    dispatch(createTask({ title: 'Second' }));
  };

  dispatch(createTask({ title: 'First' }));
  await flushPromises();

  expect(listServerTitles(server)).toEqual(['First', 'Second']);
});

describe('when a task was deleted on another device', () => {
  const task = buildTask({ title: 'Buy paint' });

  async function startWithDeletedTask() {
    const device = await startCoreRuntime({ tasks: [task] });
    device.server.database.tasks.delete(task.id);
    return device;
  }

  it('reports a rejected edit with the typed text', async () => {
    const { dispatch, getState } = await startWithDeletedTask();

    dispatch(updateTask(task.id, { notes: 'Two litres, matte' }));
    await flushPromises();

    expect(selectSyncProblems(getState())).toMatchObject([
      { errorCode: 'notFound', text: 'Two litres, matte' },
    ]);
  });

  it('reports a rejected edit without text by the title', async () => {
    const { dispatch, getState } = await startWithDeletedTask();

    dispatch(completeTask(task.id));
    await flushPromises();

    expect(selectSyncProblems(getState())).toMatchObject([
      { text: 'Buy paint' },
    ]);
  });

  it('still applies the edits behind the rejected one', async () => {
    const device = await startWithDeletedTask();

    device.dispatch(completeTask(task.id));
    device.dispatch(createTask({ title: 'Call Sam' }));
    await flushPromises();

    expect(listVisibleTitles(device)).toEqual(['Call Sam']);
    expect(selectUnsentCount(device.getState())).toBe(0);
  });

  it('keeps the rejection across a restart', async () => {
    const device = await startWithDeletedTask();
    device.dispatch(completeTask(task.id));
    await flushPromises();

    const { getState } = await restartCoreRuntime(device);

    expect(selectSyncProblems(getState())).toHaveLength(1);
  });

  it('does not show a dismissed rejection after a restart', async () => {
    const device = await startWithDeletedTask();
    device.dispatch(completeTask(task.id));
    await flushPromises();
    device.dispatch(
      problemsRemoved(
        selectSyncProblems(device.getState()).map(({ id }) => id),
      ),
    );
    await flushPromises();

    const { getState } = await restartCoreRuntime(device);

    expect(selectSyncProblems(getState())).toEqual([]);
  });
});
