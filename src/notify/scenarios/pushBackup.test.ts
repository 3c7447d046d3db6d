import {
  buildReminderAlert,
  FakePushBackup,
} from '../../../test/notify/FakePushBackup';
import {
  addMinutes,
  buildReminderTask,
  PHONE_PLATFORMS,
  startPhone,
} from '../../../test/notify/startPhone';
import { SimulatedPhone } from '../../../test/notify/SimulatedPhone';
import { createTask, setTaskReminder } from '../../redux/thunks';

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  it('fires a reminder set on the phone locally while the app is killed, and no push alerts', async () => {
    const phone = await startPhone(platform);
    await phone.dispatch(
      createTask({ title: 'Call plumber', reminderAt: addMinutes(30) }),
    );
    phone.killApp();

    await phone.advanceTo(addMinutes(31));
    await new FakePushBackup(phone).sendDueAlerts();

    expect(phone.getAlertTimes()).toEqual([addMinutes(30)]);
  });

  it('sends the report in the same request as the edit', async () => {
    const task = buildReminderTask();
    const phone = await startPhone(platform, {
      tasks: [{ ...task, reminderAt: null }],
    });

    await phone.dispatch(setTaskReminder(task.id, task.reminderAt));

    expect(
      phone.services.server.requests.map(request => request.body),
    ).toContainEqual({
      mutations: [expect.objectContaining({ targetId: task.id })],
      deviceReport: expect.objectContaining({
        scheduledKeys: [buildReminderAlert(task).occurrenceKey],
      }),
    });
  });

  it('alerts once by push for a reminder that the phone never synced', async () => {
    const phone = await startPhone(platform);
    phone.killApp();
    phone.services.server.seedEntities({ tasks: [buildReminderTask()] });

    await phone.advanceTo(addMinutes(30));
    await new FakePushBackup(phone).sendDueAlerts();
    phone.scheduler.displayed.clear();
    await phone.launchApp();

    expect(phone.getAlertTitles()).toEqual(['Call plumber']);
  });

  it('alerts once when the report was lost and the user dismissed the local notification', async () => {
    const task = buildReminderTask();
    const phone = await startPhone(platform, { tasks: [task] });
    phone.killApp();
    await phone.advanceTo(addMinutes(30.1));
    phone.scheduler.displayed.clear();

    await phone.receiveAlert(buildReminderAlert(task));

    expect(phone.getAlertTimes()).toEqual([addMinutes(30)]);
  });

  it('alerts once when the push arrives before the local notification', async () => {
    const task = buildReminderTask();
    const phone = await startPhone(platform, { tasks: [task] });
    await phone.advanceTo(addMinutes(29.5));

    await phone.receiveAlert(buildReminderAlert(task));
    await phone.launchApp();
    await phone.advanceTo(addMinutes(35));

    expect(phone.getAlertTitles()).toEqual(['Call plumber']);
  });

  it('alerts once when the same push arrives twice', async () => {
    const phone = await startPhone(platform);
    const alert = buildReminderAlert(buildReminderTask());
    phone.killApp();

    await phone.receiveAlert(alert);
    await phone.receiveAlert(alert);

    expect(phone.getAlertTitles()).toEqual(['Call plumber']);
  });

  it('alerts once when two workers push at the same moment', async () => {
    const phone = await startPhone(platform);
    const alert = buildReminderAlert(buildReminderTask());

    await Promise.all([phone.receiveAlert(alert), phone.receiveAlert(alert)]);

    expect(phone.getAlertTitles()).toEqual(['Call plumber']);
  });

  it('fires the local reminder when push registration and delivery fail', async () => {
    const phone = new SimulatedPhone(platform);
    jest
      .spyOn(phone.services.pushClient, 'register')
      .mockRejectedValue(new Error('The push service is unreachable'));
    await phone.signIn({ tasks: [buildReminderTask()] });
    phone.killApp();

    await phone.advanceTo(addMinutes(35));

    expect(phone.getAlertTimes()).toEqual([addMinutes(30)]);
  });

  it('gets no push after reconnecting for a reminder that was created and fired offline', async () => {
    const phone = await startPhone(platform);
    const pushBackup = new FakePushBackup(phone);
    await phone.setConnected(false);
    await phone.dispatch(
      createTask({ title: 'Call plumber', reminderAt: addMinutes(30) }),
    );
    await phone.advanceTo(addMinutes(40));

    await phone.setConnected(true);
    await pushBackup.sendDueAlerts();

    expect(phone.services.server.database.tasks.size).toBe(1);
    expect(pushBackup.sentAlerts).toEqual([]);
    expect(phone.getAlertTimes()).toEqual([addMinutes(30)]);
  });

  it('keeps a pushed notification for a task that it cannot pull yet', async () => {
    const task = buildReminderTask();
    const phone = await startPhone(platform);
    await phone.setConnected(false);
    await phone.advanceTo(addMinutes(30));

    await phone.receiveAlert(buildReminderAlert(task));
    await phone.launchApp();

    expect([...phone.scheduler.displayed.keys()]).toEqual([task.id]);
  });

  describe('with 200 reminders', () => {
    const tasks = Array.from({ length: 200 }, (_, index) =>
      buildReminderTask({ reminderAt: addMinutes(index + 1) }),
    );

    it('schedules the nearest 50', async () => {
      const phone = await startPhone(platform, { tasks: [...tasks].reverse() });

      expect([...phone.scheduler.scheduled.keys()]).toEqual(
        tasks.slice(0, 50).map(task => task.id),
      );
    });

    it('alerts once for each, on time, while the app is killed', async () => {
      const phone = await startPhone(platform, { tasks });
      const pushBackup = new FakePushBackup(phone);
      phone.killApp();

      for (let minute = 1; minute <= 202; minute += 1) {
        await phone.advanceTo(addMinutes(minute));
        await pushBackup.sendDueAlerts();
      }
      await phone.launchApp();

      expect(phone.getAlertTimes()).toEqual(tasks.map(task => task.reminderAt));
    });
  });
});
