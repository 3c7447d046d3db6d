export const NOTIFICATION_KINDS = [
  'reminder',
  'summary',
  'focusEnd',
  'handOff',
  'projectDeleted',
  'test',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The buttons of a reminder, in display order. */
export const REMINDER_ACTIONS = ['done', 'snooze', 'tomorrow'] as const;
export type ReminderAction = (typeof REMINDER_ACTIONS)[number];

export interface NotificationContent {
  kind: NotificationKind;
  /** The operating system replaces a notification that has the same id. */
  notificationId: string;
  /** The deduplication key: a device alerts at most once for each. */
  occurrenceKey: string;
  title: string;
  body: string;
  taskId: string | null;
}

export interface PlannedNotification extends NotificationContent {
  /** Epoch milliseconds, on a whole second. */
  fireAtMs: number;
}

export interface NotificationResponse {
  /** `open` is a tap on the notification itself. */
  action: ReminderAction | 'open';
  notification: NotificationContent;
}

export interface SchedulerListener {
  onDelivered(notification: NotificationContent): Promise<void>;
  onResponse(response: NotificationResponse): Promise<void>;
}

export type NotificationChannel = 'reminders' | 'summary' | 'focus' | 'sharing';

/** Localised text that the operating system shows beside notifications. */
export interface SchedulerLabels {
  actions: Record<ReminderAction, string>;
  channels: Record<NotificationChannel, string>;
}

/** The time that the scheduler gets to fire a due notification itself. */
export const FIRING_GRACE_MS = 10 * 1000;

/** The platform's local notifications. It makes no decisions. */
export interface Scheduler {
  /** True if a scheduled notification fires while the app is not running. */
  readonly isPersistent: boolean;
  /** Must complete before `schedule` or `display` is called. */
  setLabels(labels: SchedulerLabels): Promise<void>;
  listScheduled(): Promise<PlannedNotification[]>;
  /** Rejects if `fireAtMs` has passed. */
  schedule(notification: PlannedNotification): Promise<void>;
  cancelScheduled(notificationId: string): Promise<void>;
  listDisplayed(): Promise<NotificationContent[]>;
  display(notification: NotificationContent): Promise<void>;
  removeDisplayed(notificationId: string): Promise<void>;
  /**
   * Includes the response that launched the app. A background process stays
   * alive until the listener's promise settles. Returns the unsubscribe function.
   */
  subscribe(listener: SchedulerListener): () => void;
}
