import {
  REMINDER_ACTIONS,
  type NotificationContent,
  type SchedulerLabels,
} from '../../../src/notify/Scheduler';

/** Carries the NotificationContent of each alert to every open tab. */
export const DELIVERY_CHANNEL_NAME = 'sunup-deliveries';
/** Sent by the service worker to the tab that should dequeue responses. */
export const RESPONSE_QUEUED_MESSAGE = 'notificationResponseQueued';

/** TypeScript's DOM library omits the options that only some browsers support. */
export interface WebNotificationOptions extends NotificationOptions {
  renotify: boolean;
  actions: { action: string; title: string }[];
}

/**
 * @param isNew False for an occurrence key that has alerted before: the
 * notification then replaces the earlier entry silently.
 * @param labels Undefined for a notification without buttons.
 */
export function buildNotificationOptions(
  content: NotificationContent,
  isNew: boolean,
  labels: SchedulerLabels | undefined,
): WebNotificationOptions {
  const isReminder = content.kind === 'reminder';
  return {
    body: content.body,
    tag: content.notificationId,
    data: content,
    icon: '/icon-192.png',
    renotify: isNew,
    silent: !isNew,
    requireInteraction: isReminder,
    actions:
      isReminder && labels
        ? REMINDER_ACTIONS.map(action => ({
            action,
            title: labels.actions[action],
          }))
        : [],
  };
}
