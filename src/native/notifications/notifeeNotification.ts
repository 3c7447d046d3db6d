import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidImportance,
  type Notification,
} from 'react-native-notify-kit';
import {
  NOTIFICATION_KINDS,
  REMINDER_ACTIONS,
  type NotificationChannel,
  type NotificationContent,
  type NotificationKind,
  type SchedulerLabels,
} from '../../notify/Scheduler';

const CHANNEL_BY_KIND: Record<NotificationKind, NotificationChannel> = {
  reminder: 'reminders',
  test: 'reminders',
  summary: 'summary',
  focusEnd: 'focus',
  handOff: 'sharing',
  projectDeleted: 'sharing',
};

/** These kinds break through an iOS Focus mode and the scheduled summary. */
const TIME_SENSITIVE_KINDS: NotificationKind[] = [
  'reminder',
  'test',
  'focusEnd',
];

/** Android parses the title and the body as HTML. */
export function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
    : text;
}

export function toNotifeeNotification(
  content: NotificationContent,
  labels: SchedulerLabels,
): Notification {
  const { kind, notificationId, occurrenceKey, title, body, taskId } = content;
  const actions = kind === 'reminder' ? REMINDER_ACTIONS : [];
  return {
    id: notificationId,
    title: escapeText(title),
    body: escapeText(body),
    data: { kind, occurrenceKey, title, body, ...(taskId && { taskId }) },
    ios: {
      categoryId: kind,
      sound: 'default',
      interruptionLevel: TIME_SENSITIVE_KINDS.includes(kind)
        ? 'timeSensitive'
        : 'active',
      // In the foreground the app shows its own banner.
      foregroundPresentationOptions: { banner: false, list: true, sound: true },
    },
    android: {
      channelId: CHANNEL_BY_KIND[kind],
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      pressAction: { id: 'default', launchActivity: 'default' },
      // An action without launchActivity runs as a headless task.
      actions: actions.map(id => ({
        title: labels.actions[id],
        pressAction: { id },
      })),
    },
  };
}

/**
 * Reads a local notification or a decrypted APNs alert. Returns null for any
 * other notification, such as the Android focus countdown.
 */
export function parseNotifeeNotification(
  notification: Notification | undefined,
): NotificationContent | null {
  const getString = (key: string) => {
    const value = notification?.data?.[key];
    return typeof value === 'string' ? value : null;
  };
  const kind = NOTIFICATION_KINDS.find(value => value === getString('kind'));
  const occurrenceKey = getString('occurrenceKey');
  if (!notification?.id || !kind || !occurrenceKey) {
    return null;
  }
  return {
    kind,
    notificationId: notification.id,
    occurrenceKey,
    // `data` has the unescaped text of a local notification.
    title: getString('title') ?? notification.title ?? '',
    body: getString('body') ?? notification.body ?? '',
    taskId: getString('taskId'),
  };
}
