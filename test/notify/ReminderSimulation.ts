import { InMemoryServer } from '../../dev/InMemoryServer';
import { isOpenTask } from '../../src/domain/taskRules';
import { editTasks } from '../../src/redux/thunks';
import type { TaskFields } from '../../src/services/generated';
import { createTestId } from '../createTestId';
import { buildTask, buildUser } from '../factories';
import { flushPromises } from '../flushPromises';
import { FakeClock, TEST_NOW } from '../services/FakeClock';
import { buildReminderAlert } from './FakePushBackup';
import { SimulatedPhone, type PhonePlatform } from './SimulatedPhone';
import { UnreliableDevice } from './UnreliableDevice';

export const SIMULATED_TASK_COUNT = 4;
export const SIMULATED_EVENTS = [
  'setOnWeb',
  'setOnPhone',
  'completeOnWeb',
  'renameOnPhone',
  'snooze',
  'dismiss',
  'launch',
  'kill',
  'forceStop',
  'backgroundSync',
  'disconnect',
  'reconnect',
  'loseReports',
  'losePushes',
  'repeatPushes',
] as const;
/** Covers the Android backup delay and the clock skew. */
const MAX_DELAY_MINUTES = 2;

export interface SimulatedStep {
  event: (typeof SIMULATED_EVENTS)[number];
  platform: PhonePlatform;
  taskIndex: number;
  delayMinutes: number;
}

/** One user with an iPhone, an Android phone and the web version. Each step lasts a minute. */
export class ReminderSimulation {
  /** The reminders that a reachable phone did not alert for in time, as `<platform> <key>`. */
  readonly missedAlerts = new Set<string>();
  private readonly clock = new FakeClock();
  private readonly server = new InMemoryServer(this.clock, createTestId);
  private readonly user = buildUser({ summaryTime: '09:20' });
  private readonly tasks = Array.from({ length: SIMULATED_TASK_COUNT }, () =>
    buildTask(),
  );
  private readonly devices: Record<PhonePlatform, UnreliableDevice>;

  constructor(clockSkewMs: number) {
    const createDevice = (platform: PhonePlatform) =>
      new UnreliableDevice(
        new SimulatedPhone(platform, {
          server: this.server,
          clock: new FakeClock(TEST_NOW.getTime() + clockSkewMs),
        }),
      );
    this.devices = {
      ios: createDevice('ios'),
      android: createDevice('android'),
    };
  }

  getPhones(): SimulatedPhone[] {
    return Object.values(this.devices).map(device => device.phone);
  }

  /** After the steps, every phone is reconnected and opened until all reminders are due. */
  async runSteps(steps: SimulatedStep[]): Promise<void> {
    for (const phone of this.getPhones()) {
      await phone.signIn({ user: this.user, tasks: this.tasks });
    }
    for (const step of steps) {
      await this.applyStep(step);
      await this.advanceOneMinute();
    }
    for (const device of Object.values(this.devices)) {
      await device.reconnect();
      await device.launchApp();
    }
    for (let minute = 0; minute < 15; minute += 1) {
      await this.advanceOneMinute();
    }
  }

  private async applyStep({
    event,
    platform,
    taskIndex,
    delayMinutes,
  }: SimulatedStep): Promise<unknown> {
    const device = this.devices[platform];
    const { phone, pushBackup } = device;
    const targetId = this.tasks[taskIndex]!.id;
    const reminderAt = new Date(
      this.clock.now() + delayMinutes * 60_000,
    ).toISOString();
    const editOnWeb = (fields: TaskFields) =>
      this.server.applyRemoteMutation(this.user, {
        type: 'task.update',
        targetId,
        fields,
      });
    const editOnPhone = async (fields: TaskFields) => {
      await device.launchApp();
      await phone.dispatch(editTasks([targetId], () => fields));
    };

    switch (event) {
      case 'setOnWeb':
        return editOnWeb({ status: 'inbox', reminderAt });
      case 'setOnPhone':
        return editOnPhone({ status: 'inbox', reminderAt });
      case 'completeOnWeb':
        return editOnWeb({ status: 'done' });
      case 'renameOnPhone':
        return editOnPhone({ title: `Renamed at ${this.clock.now()}` });
      case 'snooze':
        return (
          phone.scheduler.displayed.has(targetId) &&
          phone.scheduler.pressDisplayed(targetId, 'snooze')
        );
      case 'dismiss':
        return phone.scheduler.displayed.clear();
      case 'launch':
        return device.launchApp();
      case 'kill':
        return phone.killApp();
      case 'forceStop':
        phone.killApp();
        device.isForceStopped = platform === 'android';
        return device.isForceStopped && phone.scheduler.clearAlarms();
      case 'backgroundSync':
        return !device.isForceStopped && phone.receivePayload({ type: 'sync' });
      case 'disconnect':
        return phone.setConnected(false);
      case 'reconnect':
        return device.reconnect();
      case 'loseReports':
        device.losesReports = true;
        return;
      case 'losePushes':
        device.losesPushes = true;
        return;
      case 'repeatPushes':
        for (const alert of device.isForceStopped
          ? []
          : pushBackup.sentAlerts) {
          await phone.receiveAlert(alert);
        }
    }
  }

  private async advanceOneMinute(): Promise<void> {
    await flushPromises();
    [
      this.clock,
      ...this.getPhones().map(phone => phone.services.clock),
    ].forEach(clock => clock.advanceBy(60_000));
    await flushPromises();
    for (const device of Object.values(this.devices)) {
      if (!device.isForceStopped && !device.losesPushes) {
        await device.pushBackup.sendDueAlerts();
      }
      this.recordMissedAlerts(device);
    }
  }

  private recordMissedAlerts(device: UnreliableDevice): void {
    const { phone, reachableMinutesByKey } = device;
    const dueKeys = [...this.server.database.tasks.values()]
      .filter(
        task =>
          isOpenTask(task) &&
          Date.parse(task.reminderAt ?? '') <= this.clock.now(),
      )
      .map(task => buildReminderAlert(task).occurrenceKey);
    device.reachableMinutesByKey = new Map(
      device.isReachable()
        ? dueKeys.map(key => [key, (reachableMinutesByKey.get(key) ?? 0) + 1])
        : [],
    );
    for (const [key, minuteCount] of device.reachableMinutesByKey) {
      const hasAlerted = phone.scheduler.alerts.some(
        alert => alert.occurrenceKey === key,
      );
      if (minuteCount >= MAX_DELAY_MINUTES && !hasAlerted) {
        this.missedAlerts.add(`${phone.platform} ${key}`);
      }
    }
  }
}
