import { buildReminderAlert } from '../../../test/notify/FakePushBackup';
import {
  addMinutes,
  buildReminderTask,
  editTaskRemotely,
  startPhone,
} from '../../../test/notify/startPhone';
import { completeTask } from '../../redux/thunks';

it('schedules a reminder set on the web by background sync when there is no distributor', async () => {
  const phone = await startPhone('android');
  phone.services.pushClient.registration = { status: 'noDistributor' };
  phone.killApp();
  phone.services.server.seedEntities({ tasks: [buildReminderTask()] });

  await phone.receivePayload({ type: 'sync' });
  await phone.advanceTo(addMinutes(60));

  expect(phone.getAlertTimes()).toEqual([addMinutes(30)]);
});

it('replaces a delayed inexact alarm with the push', async () => {
  const task = buildReminderTask();
  const phone = await startPhone('android', { tasks: [task] });
  phone.killApp();
  phone.scheduler.clearAlarms();
  await phone.advanceTo(addMinutes(30));

  await phone.receiveAlert(buildReminderAlert(task));

  expect(phone.scheduler.calls.slice(-2)).toEqual([
    `cancelScheduled ${task.id}`,
    `display ${task.id}`,
  ]);
});

it('keeps the local copy when the push is for another time on the same task', async () => {
  const task = buildReminderTask();
  const phone = await startPhone('android', { tasks: [task] });

  await phone.receiveAlert(
    buildReminderAlert({ ...task, reminderAt: addMinutes(-1) }),
  );

  expect(phone.scheduler.calls).not.toContain(`cancelScheduled ${task.id}`);
});

it('discards a push for a task whose completion is not sent yet', async () => {
  const task = buildReminderTask();
  const phone = await startPhone('android', { tasks: [task] });
  await phone.setConnected(false);
  await phone.dispatch(completeTask(task.id));
  await phone.advanceTo(addMinutes(31));

  await phone.receiveAlert(buildReminderAlert(task));

  expect(phone.scheduler.alerts).toEqual([]);
});

it('removes a hand-off notification once the task has left the Inbox', async () => {
  const task = buildReminderTask({ reminderAt: null });
  const phone = await startPhone('android', { tasks: [task] });
  const key = `handOff:${task.id}`;
  await phone.receiveAlert({
    kind: 'handOff',
    notificationId: key,
    occurrenceKey: key,
    title: 'From Sam',
    body: task.title,
    taskId: task.id,
  });
  expect([...phone.scheduler.displayed.keys()]).toEqual([key]);

  await editTaskRemotely(phone, task, { status: 'scheduled' });

  expect(phone.scheduler.displayed.size).toBe(0);
});
