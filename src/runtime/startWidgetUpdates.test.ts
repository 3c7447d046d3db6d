import { buildTask } from '../../test/factories';
import { createFakeServices } from '../../test/services/createFakeServices';
import { TEST_TODAY } from '../../test/services/FakeClock';
import { startCoreRuntime } from '../../test/startCoreRuntime';
import { completeTask, signOut, updateTask } from '../redux/thunks';
import { createCoreRuntime } from './createCoreRuntime';
import { startWidgetUpdates } from './startWidgetUpdates';

async function startDevice(tasks) {
  const services = createFakeServices();
  const device = await startCoreRuntime({ tasks }, services);
  startWidgetUpdates(device.runtime.store, services);
  return { ...device, services, widget: services.widget };
}

describe('the widget snapshot', () => {
  const todayTask = buildTask({ scheduledDate: TEST_TODAY });

  it('holds the count and the first three tasks of Today', async () => {
    const tasks = [4, 2, 1, 3].map(sortIndex =>
      buildTask({
        title: `Task ${sortIndex}`,
        scheduledDate: TEST_TODAY,
        sortIndex,
      }),
    );

    const { widget } = await startDevice(tasks);

    expect(widget.snapshot.days[0]).toMatchObject({
      date: TEST_TODAY,
      count: 4,
      tasks: [{ title: 'Task 1' }, { title: 'Task 2' }, { title: 'Task 3' }],
    });
  });

  it('projects seven days, carrying unfinished tasks over', async () => {
    const { widget } = await startDevice([
      todayTask,
      buildTask({ scheduledDate: '2027-01-15' }),
    ]);

    expect(widget.snapshot.days.map(day => day.count)).toEqual([
      1, 1, 2, 2, 2, 2, 2,
    ]);
  });

  it('loses a task that is completed', async () => {
    const { widget, dispatch } = await startDevice([todayTask]);

    dispatch(completeTask(todayTask.id));

    expect(widget.snapshot.days[0].tasks).toEqual([]);
  });

  it('is not written for an edit that it does not show', async () => {
    const { widget, dispatch } = await startDevice([todayTask]);

    dispatch(updateTask(todayTask.id, { notes: 'Second shelf' }));

    expect(widget.writeCount).toBe(1);
  });

  it('is cleared at sign-out', async () => {
    const { widget, dispatch } = await startDevice([todayTask]);

    await dispatch(signOut());

    expect(widget.snapshot).toBeNull();
  });

  it('is left alone while the store loads', () => {
    const services = createFakeServices();

    startWidgetUpdates(createCoreRuntime(services).store, services);

    expect(services.widget.snapshot).toBeUndefined();
  });
});
