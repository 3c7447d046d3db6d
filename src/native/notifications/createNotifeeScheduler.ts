import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from 'react-native-notify-kit';
import {
  REMINDER_ACTIONS,
  type Scheduler,
  type SchedulerLabels,
} from '../../notify/Scheduler';
import {
  parseNotifeeNotification,
  toNotifeeNotification,
} from './notifeeNotification';
import { subscribeToNotifee } from './subscribeToNotifee';

/** Each call does nothing on the other platform. */
async function registerChannelsAndCategories(
  labels: SchedulerLabels,
): Promise<void> {
  await notifee.createChannels(
    Object.entries(labels.channels).map(([id, name]) => ({
      id,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
  await notifee.setNotificationCategories([
    {
      id: 'reminder',
      // iOS can suspend a background launch before JavaScript receives the press.
      actions: REMINDER_ACTIONS.map(id => ({
        id,
        title: labels.actions[id],
        foreground: true,
      })),
    },
  ]);
}

export function createNotifeeScheduler(): Scheduler {
  let currentLabels: SchedulerLabels | null = null;

  function getLabels(): SchedulerLabels {
    if (!currentLabels) {
      throw new Error('setLabels must be called before schedule or display');
    }
    return currentLabels;
  }

  return {
    isPersistent: true,

    async setLabels(labels) {
      await registerChannelsAndCategories(labels);
      currentLabels = labels;
    },

    async listScheduled() {
      const entries = await notifee.getTriggerNotifications();
      return entries.flatMap(({ notification, trigger }) => {
        const content = parseNotifeeNotification(notification);
        return content && trigger.type === TriggerType.TIMESTAMP
          ? [{ ...content, fireAtMs: trigger.timestamp }]
          : [];
      });
    },

    async schedule(notification) {
      await notifee.createTriggerNotification(
        toNotifeeNotification(notification, getLabels()),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.fireAtMs,
          // Without the exact alarm permission the library sets an inexact alarm.
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    cancelScheduled: id => notifee.cancelTriggerNotification(id),

    async listDisplayed() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.flatMap(
        entry => parseNotifeeNotification(entry.notification) ?? [],
      );
    },

    async display(notification) {
      await notifee.displayNotification(
        toNotifeeNotification(notification, getLabels()),
      );
    },

    removeDisplayed: id => notifee.cancelDisplayedNotification(id),

    subscribe: subscribeToNotifee,
  };
}
