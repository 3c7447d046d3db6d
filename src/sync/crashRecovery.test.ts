import { buildProject, buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import { createFakeCoreServices } from '../../test/services/createFakeCoreServices';
import { InMemoryStorage } from '../../test/services/InMemoryStorage';
import {
  launchCoreRuntime,
  startCoreRuntime,
  type TestDevice,
} from '../../test/startCoreRuntime';
import { listServerTitles, listVisibleTitles } from '../../test/syncQueries';
import { selectProjects, selectUnsentCount } from '../redux/selectors';
import { createTask } from '../redux/thunks';

/** From step `crashIndex` on, no storage write, request or response of `device` completes. */
function crashAtStep(
  { services: { storage, network } }: TestDevice,
  crashIndex: number,
) {
  let stepCount = 0;
  const passStep = () =>
    stepCount++ < crashIndex ? Promise.resolve() : new Promise(() => {});
  const setMany = storage.setMany.bind(storage);
  const removeMany = storage.removeMany.bind(storage);
  storage.setMany = entries => passStep().then(() => setMany(entries));
  storage.removeMany = keys => passStep().then(() => removeMany(keys));
  network.beforeRequest = passStep;
  network.beforeResponse = passStep;
  return { hasCrashed: () => stepCount > crashIndex };
}

function relaunchOffline({ runtime, services }: TestDevice) {
  runtime.stop();
  const { clock, server, secureStorage } = services;
  const storage = new InMemoryStorage(services.storage.values);
  const newServices = createFakeCoreServices({
    clock,
    server,
    secureStorage,
    storage,
  });
  newServices.network.setConnected(false);
  return launchCoreRuntime(newServices);
}

/** Crashes `act` at each of its steps in turn, and returns the relaunched devices. */
async function crashAtEveryStep(
  arrange: () => Promise<TestDevice>,
  act: (device: TestDevice) => void,
) {
  const relaunchedDevices: TestDevice[] = [];
  while (true) {
    const device = await arrange();
    await flushPromises();
    const { hasCrashed } = crashAtStep(device, relaunchedDevices.length);
    act(device);
    await flushPromises();
    if (!hasCrashed()) {
      expect(relaunchedDevices.length).toBeGreaterThan(5);
      return relaunchedDevices;
    }
    relaunchedDevices.push(await relaunchOffline(device));
  }
}

describe('after a crash at any step of the sync of a saved capture', () => {
  /** The sync merges a project and pulls several pages. */
  async function captureOffline() {
    const device = await startCoreRuntime();
    device.services.network.setConnected(false);
    device.server.sync.pageSize = 1;
    device.server.seedEntities({
      projects: [buildProject({ name: 'Home' })],
      tasks: [buildTask({ title: 'Remote' })],
    });
    device.dispatch(createTask({ title: 'Capture', projectName: 'home' }));
    return device;
  }

  const reconnect = (device: TestDevice) =>
    device.services.network.setConnected(true);

  it('the capture is visible without a connection', async () => {
    for (const device of await crashAtEveryStep(captureOffline, reconnect)) {
      expect(listVisibleTitles(device)).toContain('Capture');
    }
  });

  it('the next sync completes without a duplicate', async () => {
    for (const device of await crashAtEveryStep(captureOffline, reconnect)) {
      reconnect(device);
      await flushPromises();

      expect(listServerTitles(device.server)).toEqual(['Capture', 'Remote']);
      expect(listVisibleTitles(device)).toEqual(['Capture', 'Remote']);
      expect(selectProjects(device.getState())).toHaveLength(1);
      expect(selectUnsentCount(device.getState())).toBe(0);
    }
  });
});

it('after a crash at any step of submitting a draft, the text is a task or still a draft', async () => {
  async function typeDraft() {
    const device = await startCoreRuntime();
    device.runtime.drafts.setText('inbox', 'Capture');
    return device;
  }

  const devices = await crashAtEveryStep(typeDraft, ({ dispatch, runtime }) => {
    runtime.drafts.setText('inbox', '');
    dispatch(createTask({ title: 'Capture' }));
  });

  for (const device of devices) {
    expect([
      device.runtime.drafts.getText('inbox'),
      ...listVisibleTitles(device),
    ]).toContain('Capture');
  }
});
