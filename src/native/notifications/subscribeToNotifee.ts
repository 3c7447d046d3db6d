import { Linking, Platform } from 'react-native';
import notifee, { EventType, type Event } from 'react-native-notify-kit';
import {
  REMINDER_ACTIONS,
  type SchedulerListener,
} from '../../notify/Scheduler';
import { parseNotifeeNotification } from './notifeeNotification';

export function subscribeToNotifee(listener: SchedulerListener): () => void {
  let lastOpenedKey: string | null = null;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    // The Android focus countdown is not the scheduler's, and carries a link instead.
    const url = detail.notification?.data?.url;
    if (type === EventType.PRESS && typeof url === 'string') {
      await Linking.openURL(url);
    }
    const notification = parseNotifeeNotification(detail.notification);
    if (!notification) {
      return;
    }
    const action = REMINDER_ACTIONS.find(id => id === detail.pressAction?.id);
    if (type === EventType.DELIVERED) {
      await listener.onDelivered(notification);
    } else if (type === EventType.ACTION_PRESS && action) {
      await listener.onResponse({ action, notification });
    } else if (
      type === EventType.PRESS &&
      notification.occurrenceKey !== lastOpenedKey
    ) {
      lastOpenedKey = notification.occurrenceKey;
      await listener.onResponse({ action: 'open', notification });
    }
  }

  /** Android reports the tap that launched the app here, as an event, or both. */
  async function handleInitialPress(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    // A relaunch from the recent apps list repeats the notification without a pressAction.
    if (detail?.pressAction?.id === 'default') {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  // iOS buffers all events, background ones too, until this subscription exists.
  const unsubscribe = notifee.onForegroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    handleInitialPress().catch(console.error);
  }
  return unsubscribe;
}
