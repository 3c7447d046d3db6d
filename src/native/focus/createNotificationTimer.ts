import type { TFunction } from 'i18next';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import type { LockScreenContent } from '../../domain/lockScreenContent';
import { formatCountdown, formatPhase } from '../../i18n/formatFocus';
import type { LockScreenTimer } from '../../services/FocusServices';
import { escapeText } from '../notifications/notifeeNotification';

const NOTIFICATION_ID = 'focusCountdown';
const CHANNEL_ID = 'focusCountdown';

/** The system runs the chronometer and removes the notification at zero, without the app. */
function getChronometerOptions(
  content: LockScreenContent,
): NotificationAndroid {
  return {
    ongoing: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: content.endEpochSec * 1000,
    timeoutAfter: content.remainingSec * 1000,
  };
}

function buildNotification(
  content: LockScreenContent,
  t: TFunction,
): Notification {
  const { taskTitle, phase, state, blockNumber, remainingSec } = content;
  const countdown = formatCountdown(remainingSec);
  const isRunning = state === 'running';
  return {
    id: NOTIFICATION_ID,
    title: isRunning
      ? formatPhase(t, phase, blockNumber)
      : t('focus.notification.paused', { countdown }),
    body: escapeText(taskTitle ?? ''),
    // Without `kind` and `occurrenceKey`, the reminder scheduler neither lists nor cancels it.
    data: { url: 'sunup://focus' },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.PROGRESS,
      smallIcon: 'ic_notification',
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...(isRunning && getChronometerOptions(content)),
    },
  };
}

/** The Android countdown. Changes from other devices reach it through sync pushes, so it has no token. */
export function createNotificationTimer(): LockScreenTimer {
  const hideContent = () =>
    notifee.cancelDisplayedNotification(NOTIFICATION_ID);

  return {
    async showContent(content, t) {
      if (content.state === 'finished') {
        await hideContent();
        return;
      }
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: t('focus.notification.channel'),
        // A lock screen may hide any lower importance. A channel without `sound` is silent.
        importance: AndroidImportance.DEFAULT,
        vibration: false,
        lights: false,
        badge: false,
      });
      await notifee.displayNotification(buildNotification(content, t));
    },
    hideContent,
    getPushToken: async () => null,
    subscribeToPushToken: () => () => {},
  };
}
