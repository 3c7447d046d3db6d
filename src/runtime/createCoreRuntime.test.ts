import { buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import {
  restartCoreRuntime,
  startCoreRuntime,
} from '../../test/startCoreRuntime';
import { selectInboxTasks, selectUnsentCount } from '../redux/selectors';
import { createTask } from '../redux/thunks';

it('shows confirmed and unsent tasks after an offline restart', async () => {
  const device = await startCoreRuntime({ tasks: [buildTask({ title: 'A' })] });
  device.services.network.setConnected(false);
  device.dispatch(
    createTask({ title: 'B', projectName: 'Home', tagNames: ['x'] }),
  );
  await flushPromises();
  const restarted = await restartCoreRuntime(device);
  expect(selectInboxTasks(restarted.getState()).map(t => t.title)).toEqual([
    'B',
    'A',
  ]);
  restarted.services.network.setConnected(true);
  await flushPromises();
  expect(selectUnsentCount(restarted.getState())).toBe(0);
  expect(device.server.database.tasks.size).toBe(2);
  expect(restarted.services.loggedErrors).toEqual([]);
});
