import { buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import {
  restartCoreRuntime,
  startCoreRuntime,
} from '../../test/startCoreRuntime';
import { listServerTitles, listVisibleTitles } from '../../test/syncQueries';
import { selectSyncProblems } from '../redux/selectors';
import { problemsRemoved } from '../redux/slices/syncSlice';
import { createTask, updateTask } from '../redux/thunks';

it('restores confirmed and unsent tasks without a connection', async () => {
  const device = await startCoreRuntime({
    tasks: [buildTask({ title: 'Confirmed' })],
  });
  device.services.network.setConnected(false);
  device.dispatch(createTask({ title: 'Unsent' }));
  await flushPromises();

  expect(listVisibleTitles(await restartCoreRuntime(device))).toEqual([
    'Confirmed',
    'Unsent',
  ]);
});

it('restores the queue in order, whatever order storage lists it in', async () => {
  const device = await startCoreRuntime();
  const { network, storage } = device.services;
  network.setConnected(false);
  device.dispatch(createTask({ id: 'task', title: 'First' }));
  device.dispatch(updateTask('task', { title: 'Second' }));
  await flushPromises();
  storage.getAllKeys = async () => [...storage.values.keys()].reverse();

  expect(listVisibleTitles(await restartCoreRuntime(device))).toEqual([
    'Second',
  ]);
});

it('stores an edit while a request is hanging', async () => {
  const device = await startCoreRuntime();
  device.services.network.beforeRequest = () => new Promise(() => {});
  device.runtime.syncNow();
  await flushPromises();

  device.dispatch(createTask({ title: 'Buy paint' }));
  await flushPromises();

  expect(listVisibleTitles(await restartCoreRuntime(device))).toEqual([
    'Buy paint',
  ]);
});

describe('when a capture cannot be written', () => {
  async function captureWithFailingStorage({ isConnected = false } = {}) {
    const device = await startCoreRuntime();
    device.services.network.setConnected(isConnected);
    device.services.storage.failsWrites = true;
    device.dispatch(createTask({ title: 'Buy paint' }));
    await flushPromises();
    return device;
  }

  it('reports the failure with the typed text', async () => {
    const { getState } = await captureWithFailingStorage();

    expect(selectSyncProblems(getState())[0]).toMatchObject({
      errorCode: 'storageFailed',
      text: 'Buy paint',
    });
  });

  it('does not report it again on a retry', async () => {
    const { dispatch, getState, runtime } = await captureWithFailingStorage();
    dispatch(
      problemsRemoved(selectSyncProblems(getState()).map(({ id }) => id)),
    );

    await runtime.syncNow();

    expect(selectSyncProblems(getState())).toEqual([]);
  });

  it('rejects waitUntilPersisted', async () => {
    const { runtime } = await captureWithFailingStorage();

    await expect(runtime.waitUntilPersisted()).rejects.toThrow(
      'storage failed',
    );
  });

  it('still sends it to the server', async () => {
    const { server } = await captureWithFailingStorage({ isConnected: true });

    expect(listServerTitles(server)).toEqual(['Buy paint']);
  });

  it('writes it once storage works again', async () => {
    const device = await captureWithFailingStorage();
    device.services.storage.failsWrites = false;

    device.services.clock.advanceBy(30_000);
    await flushPromises();

    expect(listVisibleTitles(await restartCoreRuntime(device))).toEqual([
      'Buy paint',
    ]);
  });
});
