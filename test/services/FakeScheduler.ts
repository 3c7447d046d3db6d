import type {
  NotificationContent,
  NotificationResponse,
  PlannedNotification,
  Scheduler,
  SchedulerLabels,
  SchedulerListener,
} from '../../src/notify/Scheduler';
import type { Clock } from '../../src/services/CoreServices';

export interface Alert extends NotificationContent {
  alertedAtMs: number;
}

/** An operating system's notification center. Like the real one, it outlives the app's process. */
export class FakeScheduler implements Scheduler {
  isPersistent = true;
  labels: SchedulerLabels | null = null;
  /** Every audible alert, oldest first. */
  readonly alerts: Alert[] = [];
  /** Every call that changed something, as `<method> <notificationId>`. */
  readonly calls: string[] = [];
  readonly scheduled = new Map<string, PlannedNotification>();
  readonly displayed = new Map<string, NotificationContent>();
  private readonly cancelFunctions = new Map<string, () => void>();
  private readonly launchResponses: NotificationResponse[] = [];
  private listener: SchedulerListener | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly isAllowed: () => boolean = () => true,
  ) {}

  async setLabels(labels: SchedulerLabels): Promise<void> {
    this.labels = labels;
  }

  async listScheduled(): Promise<PlannedNotification[]> {
    return [...this.scheduled.values()];
  }

  async schedule(notification: PlannedNotification): Promise<void> {
    const { notificationId, fireAtMs } = notification;
    this.calls.push(`schedule ${notificationId}`);
    const delayMs = fireAtMs - this.clock.now();
    if (delayMs <= 0) {
      throw new Error(`fireAtMs ${fireAtMs} is not in the future`);
    }
    this.removeTrigger(notificationId);
    this.scheduled.set(notificationId, notification);
    this.cancelFunctions.set(
      notificationId,
      this.clock.setTimeout(() => this.fireScheduled(notificationId), delayMs),
    );
  }

  async cancelScheduled(notificationId: string): Promise<void> {
    this.calls.push(`cancelScheduled ${notificationId}`);
    this.removeTrigger(notificationId);
  }

  async listDisplayed(): Promise<NotificationContent[]> {
    return [...this.displayed.values()];
  }

  async display(notification: NotificationContent): Promise<void> {
    this.calls.push(`display ${notification.notificationId}`);
    this.deliverNotification(notification);
  }

  async removeDisplayed(notificationId: string): Promise<void> {
    this.calls.push(`removeDisplayed ${notificationId}`);
    this.displayed.delete(notificationId);
  }

  subscribe(listener: SchedulerListener): () => void {
    this.listener = listener;
    this.launchResponses.splice(0).forEach(listener.onResponse);
    return () => {
      this.listener = null;
    };
  }

  /** Fires a scheduled notification now. The clock also fires it at its time. */
  fireScheduled(notificationId: string): void {
    const notification = this.scheduled.get(notificationId);
    if (!notification) {
      throw new Error(`Notification ${notificationId} is not scheduled`);
    }
    this.removeTrigger(notificationId);
    this.deliverNotification(notification);
  }

  /** Shows a notification without telling the app, as iOS does for a push. */
  showEntry(notification: NotificationContent, isAudible: boolean): void {
    if (!this.isAllowed()) {
      return;
    }
    this.displayed.set(notification.notificationId, notification);
    if (isAudible) {
      this.alerts.push({ ...notification, alertedAtMs: this.clock.now() });
    }
  }

  /** While the app is not running, the response waits for its next start. */
  pressDisplayed(
    notificationId: string,
    action: NotificationResponse['action'],
  ): void {
    const notification = this.displayed.get(notificationId);
    if (!notification) {
      throw new Error(`Notification ${notificationId} is not displayed`);
    }
    this.displayed.delete(notificationId);
    if (this.listener) {
      this.listener.onResponse({ action, notification });
    } else {
      this.launchResponses.push({ action, notification });
    }
  }

  /** Stops the alarms but keeps them in `listScheduled`, as a force-stop on Android does. */
  clearAlarms(): void {
    this.cancelFunctions.forEach(cancel => cancel());
  }

  private removeTrigger(notificationId: string): void {
    this.cancelFunctions.get(notificationId)?.();
    this.scheduled.delete(notificationId);
  }

  private deliverNotification(notification: NotificationContent): void {
    this.showEntry(notification, true);
    this.listener?.onDelivered(notification);
  }
}
