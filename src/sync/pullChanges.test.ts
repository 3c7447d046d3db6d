import { buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import { createFakeCoreServices } from '../../test/services/createFakeCoreServices';
import { FakeClock, TEST_NOW } from '../../test/services/FakeClock';
import { loseMessage } from '../../test/services/FakeNetwork';
import { startCoreRuntime } from '../../test/startCoreRuntime';
import { listVisibleTitles } from '../../test/syncQueries';
import { observeStore } from '../redux/observeStore';
import {
  selectHasFinishedFirstPull,
  selectIsOffline,
  selectTasks,
} from '../redux/selectors';
import { createTask, updateTask } from '../redux/thunks';

const tasks = ['a', 'b', 'c'].map(id => buildTask({ id, title: id }));

it('pulls until the last page', async () => {
  const services = createFakeCoreServices();
  services.server.sync.pageSize = 1;

  const device = await startCoreRuntime({ tasks }, services);

  expect(listVisibleTitles(device)).toEqual(['a', 'b', 'c']);
  expect(selectHasFinishedFirstPull(device.getState())).toBe(true);
});

it('keeps the pages of an interrupted first pull', async () => {
  const services = createFakeCoreServices();
  services.server.sync.pageSize = 2;
  services.network.beforeRequest = ({ query }) => query.since && loseMessage();

  const device = await startCoreRuntime({ tasks }, services);

  expect(listVisibleTitles(device)).toEqual(['a']);
  expect(selectHasFinishedFirstPull(device.getState())).toBe(false);
});

it('shows an unsent edit on top of a pulled one', async () => {
  const { dispatch, getState, server, services, user } = await startCoreRuntime(
    { tasks: tasks.slice(0, 1) },
  );
  services.network.beforeResponse = () => {
    services.network.beforeRequest = loseMessage;
    dispatch(updateTask('a', { title: 'Local' }));
  };

  server.applyRemoteMutation(user, {
    type: 'task.update',
    targetId: 'a',
    fields: { title: 'Remote', notes: 'Remote' },
  });
  await flushPromises();

  expect(selectTasks(getState())).toMatchObject([
    { title: 'Local', notes: 'Remote' },
  ]);
});

it('timestamps edits in server time when the device clock is wrong', async () => {
  const { server } = createFakeCoreServices();
  const clock = new FakeClock(TEST_NOW.getTime() - 3_600_000);
  const { dispatch, getState } = await startCoreRuntime(
    {},
    createFakeCoreServices({ server, clock }),
  );

  dispatch(createTask({ title: 'Buy paint' }));

  expect(selectTasks(getState())[0]?.updatedAt).toBe(TEST_NOW.toISOString());
});

describe('when the cursor has expired', () => {
  async function startBeforeRestore() {
    const device = await startCoreRuntime({ tasks });
    device.services.network.setConnected(false);
    device.server.database.tasks.delete('c');
    device.server.sync.expireCursors();
    return device;
  }

  it('replaces the confirmed state', async () => {
    const device = await startBeforeRestore();

    device.services.network.setConnected(true);
    await flushPromises();

    expect(listVisibleTitles(device)).toEqual(['a', 'b']);
  });

  it('keeps the queue', async () => {
    const device = await startBeforeRestore();
    const { network } = device.services;
    network.beforeRequest = ({ method }) => method === 'POST' && loseMessage();
    network.beforeResponse = () =>
      device.dispatch(createTask({ id: 'unsent', title: 'unsent' }));

    network.setConnected(true);
    await flushPromises();

    expect(listVisibleTitles(device)).toEqual(['a', 'b', 'unsent']);
  });

  it('keeps the previous state until the replacement is complete', async () => {
    const device = await startBeforeRestore();
    const { network } = device.services;
    network.beforeRequest = ({ query }) => query.since ?? loseMessage();

    network.setConnected(true);
    await flushPromises();

    expect(listVisibleTitles(device)).toEqual(['a', 'b', 'c']);
  });
});

it('finishes the first pull on a link too slow for a full page', async () => {
  const services = createFakeCoreServices();
  services.network.beforeRequest = ({ method, query }) =>
    method === 'GET' && !query.limit && loseMessage();
  const device = await startCoreRuntime({ tasks }, services);

  await device.runtime.syncNow();

  expect(listVisibleTitles(device)).toEqual(['a', 'b', 'c']);
});

it('stays offline when the connection drops while a pull is being stored', async () => {
  const { runtime, services, server, user } = await startCoreRuntime({ tasks });
  const offlineValues = [];
  observeStore(runtime.store, selectIsOffline, value =>
    offlineValues.push(value),
  );
  const unsubscribe = observeStore(runtime.store, selectTasks, () => {
    unsubscribe();
    services.network.setConnected(false);
  });

  server.applyRemoteMutation(user, {
    type: 'task.delete',
    targetId: 'a',
    fields: {},
  });
  await flushPromises();

  expect(offlineValues).toEqual([true]);
});
