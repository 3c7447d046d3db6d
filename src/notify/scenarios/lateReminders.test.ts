import { SimulatedPhone } from '../../../test/notify/SimulatedPhone';
import {
  addMinutes,
  buildReminderTask,
  editTaskRemotely,
  startPhone,
} from '../../../test/notify/startPhone';

const task = buildReminderTask();

async function startForceStoppedPhone(): Promise<SimulatedPhone> {
  const phone = await startPhone('android', { tasks: [task] });
  phone.killApp();
  phone.scheduler.clearAlarms();
  return phone;
}

it('restores a schedule that the operating system cleared, without repeating a delivered reminder', async () => {
  const tasks = [task, buildReminderTask({ reminderAt: addMinutes(60) })];
  const phone = await startPhone('android', { tasks });
  phone.killApp();
  await phone.advanceTo(addMinutes(40));
  phone.scheduler.clearAlarms();
  phone.scheduler.displayed.clear();

  await phone.launchApp();
  phone.killApp();
  await phone.advanceTo(addMinutes(90));

  expect(phone.getAlertTimes()).toEqual([addMinutes(30), addMinutes(60)]);
});

it('shows a missed reminder once, across restarts', async () => {
  const phone = await startForceStoppedPhone();
  await phone.advanceTo(addMinutes(120));

  await phone.launchApp();
  phone.scheduler.displayed.clear();
  phone.killApp();
  await phone.launchApp();

  expect(phone.getAlertTimes()).toEqual([addMinutes(120)]);
});

it('shows a missed reminder once while storage writes fail', async () => {
  const phone = await startForceStoppedPhone();
  await phone.setConnected(false);
  await phone.advanceTo(addMinutes(120));
  phone.services.storage.failsWrites = true;

  await phone.launchApp();
  phone.scheduler.displayed.clear();
  await phone.launchApp();

  expect(phone.getAlertTimes()).toEqual([addMinutes(120)]);
});

it('syncs before showing a missed reminder, which was completed elsewhere', async () => {
  const phone = await startForceStoppedPhone();
  await phone.advanceTo(addMinutes(120));
  await editTaskRemotely(phone, task, { status: 'done' });

  await phone.launchApp();

  expect(phone.scheduler.alerts).toEqual([]);
});

it('does not show a missed reminder that is over 24 hours old', async () => {
  const phone = await startForceStoppedPhone();
  await phone.advanceTo(addMinutes(30 + 24 * 60));

  await phone.launchApp();

  expect(phone.scheduler.alerts).toEqual([]);
});

it('does not show a reminder from before sign-in', async () => {
  const phone = await startPhone('ios', {
    tasks: [buildReminderTask({ reminderAt: addMinutes(-5) })],
  });

  expect(phone.scheduler.alerts).toEqual([]);
});

describe('while notifications are denied', () => {
  async function startDeniedPhone(): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone('android');
    phone.services.notificationPermissions.state.notifications = 'denied';
    await phone.signIn({ tasks: [task] });
    return phone;
  }
  const getBanners = (phone: SimulatedPhone) =>
    phone.getProcess().notifier.status.getStatus().banners;

  it('shows the banner on time in the foreground', async () => {
    const phone = await startDeniedPhone();

    await phone.advanceTo(addMinutes(30));

    expect(getBanners(phone)).toMatchObject([{ title: 'Call plumber' }]);
  });

  it('shows the banner for a reminder that fell due in the background when the app is opened', async () => {
    const phone = await startDeniedPhone();
    phone.services.appState.setForeground(false);
    await phone.advanceTo(addMinutes(45));

    await phone.launchApp();

    expect(getBanners(phone)).toMatchObject([{ title: 'Call plumber' }]);
  });
});
