import { isOpenTask } from '../../src/domain/taskRules';
import type { NotificationContent } from '../../src/notify/Scheduler';
import type { Task } from '../../src/services/generated';
import type { SimulatedPhone } from './SimulatedPhone';

const ANDROID_BACKUP_DELAY_MS = 60 * 1000;
const PUSH_EXPIRY_MS = 60 * 60 * 1000;

export function buildReminderAlert(task: Task): NotificationContent {
  const epochSec = Math.floor(Date.parse(task.reminderAt ?? '') / 1000);
  return {
    kind: 'reminder',
    notificationId: task.id,
    occurrenceKey: `${task.id}:${epochSec}`,
    title: task.title,
    body: '',
    taskId: task.id,
  };
}

/** The server's push decisions for one phone, as the table in docs/push.md gives them. */
export class FakePushBackup {
  readonly sentAlerts: NotificationContent[] = [];

  constructor(private readonly phone: SimulatedPhone) {}

  /** An offline phone receives its unexpired pushes after it reconnects. */
  async sendDueAlerts(): Promise<void> {
    const { server, network } = this.phone.services;
    const dueTasks = [...server.database.tasks.values()].filter(
      task => network.isConnected() && this.isPushDue(task),
    );
    for (const alert of dueTasks.map(buildReminderAlert)) {
      this.sentAlerts.push(alert);
      await this.phone.receiveAlert(alert);
    }
  }

  private isPushDue(task: Task): boolean {
    const { report, services } = this.phone;
    if (!report || !task.reminderAt || !isOpenTask(task)) {
      return false;
    }
    const key = buildReminderAlert(task).occurrenceKey;
    const ageMs = services.clock.now() - Date.parse(task.reminderAt);
    const isHandled =
      report.deliveredKeys.includes(key) ||
      this.sentAlerts.some(alert => alert.occurrenceKey === key);
    if (isHandled || ageMs < 0 || ageMs >= PUSH_EXPIRY_MS) {
      return false;
    }
    const isScheduledExactly =
      report.scheduledKeys.includes(key) && report.exactAlarmsAllowed;
    return (
      !isScheduledExactly ||
      (report.platform === 'android' && ageMs >= ANDROID_BACKUP_DELAY_MS)
    );
  }
}
