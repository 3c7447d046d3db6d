import { Emitter } from '../services/Emitter';
import type { PermissionState } from './NotificationPermissions';
import type { PushRegistration } from './PushClient';
import type { NotificationContent, PlannedNotification } from './Scheduler';

export type PermissionReason = 'reminder' | 'focus';
export type PromptTopic = PermissionReason | 'exactAlarms';
export type PushStatus = PushRegistration['status'] | 'registering' | 'failed';

export interface NotifierStatus {
  /** Null until the first reconciliation. */
  permissions: PermissionState | null;
  pushStatus: PushStatus;
  /** The future notifications, earliest first. */
  planned: PlannedNotification[];
  /** The planned notifications that the scheduler accepted. */
  scheduled: PlannedNotification[];
  /** Notifications that fired in the foreground, newest first. */
  banners: NotificationContent[];
  promptTopic: PromptTopic | null;
}

const INITIAL_STATUS: NotifierStatus = {
  permissions: null,
  pushStatus: 'registering',
  planned: [],
  scheduled: [],
  banners: [],
  promptTopic: null,
};

/** What screens show of the notifier. It is outside Redux, so an update wakes no task row. */
export class NotifierStatusStore {
  private status = INITIAL_STATUS;
  private readonly changes = new Emitter();

  readonly subscribe = this.changes.subscribe;

  getStatus(): NotifierStatus {
    return this.status;
  }

  updateStatus(changes: Partial<NotifierStatus>): void {
    this.status = { ...this.status, ...changes };
    this.changes.emit();
  }

  resetStatus(): void {
    this.updateStatus(INITIAL_STATUS);
  }

  addBanner(banner: NotificationContent): void {
    const others = this.status.banners.filter(
      other => other.notificationId !== banner.notificationId,
    );
    this.updateStatus({ banners: [banner, ...others] });
  }

  removeBanner({ occurrenceKey }: NotificationContent): void {
    this.updateStatus({
      banners: this.status.banners.filter(
        banner => banner.occurrenceKey !== occurrenceKey,
      ),
    });
  }
}
