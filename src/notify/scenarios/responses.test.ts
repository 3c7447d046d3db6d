import { buildTask, buildUser } from '../../../test/factories';
import { flushPromises } from '../../../test/flushPromises';
import {
  buildReminderAlert,
  FakePushBackup,
} from '../../../test/notify/FakePushBackup';
import type { SimulatedPhone } from '../../../test/notify/SimulatedPhone';
import {
  addMinutes,
  buildReminderTask,
  startPhone,
} from '../../../test/notify/startPhone';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { selectTaskById } from '../../redux/selectors';

const task = buildReminderTask({ scheduledDate: TEST_TODAY });

const getServerTask = (phone: SimulatedPhone) =>
  phone.services.server.database.tasks.get(task.id);

async function startPhoneWithFiredReminder(): Promise<SimulatedPhone> {
  const phone = await startPhone('android', { tasks: [task] });
  await phone.advanceTo(addMinutes(30));
  return phone;
}

async function startKilledPhoneWithPushedReminder(): Promise<SimulatedPhone> {
  const phone = await startPhone('ios');
  phone.killApp();
  phone.services.server.seedEntities({ tasks: [task] });
  await phone.advanceTo(addMinutes(30));
  await phone.receiveAlert(buildReminderAlert(task));
  return phone;
}

it('repeats a snoozed reminder after ten minutes and not at the sync in between', async () => {
  const phone = await startPhoneWithFiredReminder();

  phone.scheduler.pressDisplayed(task.id, 'snooze');
  await flushPromises();
  await phone.advanceTo(addMinutes(35));
  await phone.receivePayload({ type: 'sync' });
  await new FakePushBackup(phone).sendDueAlerts();
  await phone.advanceTo(addMinutes(60));

  expect(phone.getAlertTimes()).toEqual([addMinutes(30), addMinutes(40)]);
});

it('moves the reminder and a task on Today to tomorrow', async () => {
  const phone = await startPhoneWithFiredReminder();

  phone.scheduler.pressDisplayed(task.id, 'tomorrow');
  await flushPromises();

  expect(getServerTask(phone)).toMatchObject({
    scheduledDate: '2027-01-14',
    reminderAt: addMinutes(30 + 24 * 60),
  });
});

it('completes the task at the next start when Done was pressed with the app killed and offline', async () => {
  const phone = await startPhoneWithFiredReminder();
  phone.killApp();
  await phone.setConnected(false);

  phone.scheduler.pressDisplayed(task.id, 'done');
  await phone.launchApp({ isForeground: false });
  phone.killApp();
  await phone.launchApp();

  const state = phone.getProcess().runtime.store.getState();
  expect(selectTaskById(state, task.id)?.status).toBe('done');
});

it('keeps Done for a task that is not pulled yet until a sync brings it', async () => {
  const phone = await startKilledPhoneWithPushedReminder();
  await phone.setConnected(false);

  phone.scheduler.pressDisplayed(task.id, 'done');
  await phone.launchApp();
  phone.killApp();
  await phone.setConnected(true);
  await phone.launchApp();

  expect(getServerTask(phone)?.status).toBe('done');
});

it('opens the task of a tapped push from a cold start', async () => {
  const phone = await startKilledPhoneWithPushedReminder();

  phone.scheduler.pressDisplayed(task.id, 'open');
  await phone.launchApp();

  expect(phone.openedPaths).toEqual([`tasks/${task.id}`]);
});

it.each([
  ['review', buildTask({ status: 'inbox' })],
  ['today', buildTask({ scheduledDate: TEST_TODAY })],
])('opens %s from the summary', async (expectedPath, onlyTask) => {
  const phone = await startPhone('ios', {
    user: buildUser(),
    tasks: [onlyTask],
  });
  await phone.advanceTo(addMinutes(23 * 60));

  phone.scheduler.pressDisplayed('summary:2027-01-14', 'open');
  await flushPromises();

  expect(phone.openedPaths).toEqual([expectedPath]);
});

it('applies Tomorrow to the pushed version of a task, not the stored one', async () => {
  const storedTask = {
    ...task,
    scheduledDate: '2027-01-15',
    reminderAt: addMinutes(57 * 60),
  };
  const phone = await startPhone('ios', { tasks: [storedTask] });
  phone.killApp();
  phone.services.server.seedEntities({ tasks: [task] });
  await phone.advanceTo(addMinutes(30));
  await phone.receiveAlert(buildReminderAlert(task));
  await phone.setConnected(false);

  phone.scheduler.pressDisplayed(task.id, 'tomorrow');
  await phone.launchApp();
  await phone.setConnected(true);

  expect(getServerTask(phone)).toMatchObject({
    scheduledDate: '2027-01-14',
    reminderAt: addMinutes(30 + 24 * 60),
  });
});
