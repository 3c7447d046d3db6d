import type {
  NotificationContent,
  Scheduler,
  SchedulerListener,
} from '../../../src/notify/Scheduler';
import { createPageTimers } from './createPageTimers';
import { createPresenter } from './createPresenter';
import { getNotificationPermission } from './createWebPermissions';
import type { NotificationDatabase } from './notificationDatabase';
import {
  DELIVERY_CHANNEL_NAME,
  RESPONSE_QUEUED_MESSAGE,
} from './webNotification';

/** Every tab runs the timers. The tab or worker that claims a key alerts. */
export function createWebScheduler(database: NotificationDatabase): Scheduler {
  let currentListener: SchedulerListener | null = null;
  const deliveryChannel = new BroadcastChannel(DELIVERY_CHANNEL_NAME);
  const presenter = createPresenter(database, notification =>
    currentListener?.onResponse({ action: 'open', notification }),
  );

  async function displayNotification(
    content: NotificationContent,
  ): Promise<void> {
    if (
      getNotificationPermission() === 'granted' &&
      (await database.claimKey(content.occurrenceKey))
    ) {
      // A channel does not receive its own messages.
      deliveryChannel.postMessage(content);
      void currentListener?.onDelivered(content);
      await presenter.show(content);
    }
  }

  async function dispatchResponses(listener: SchedulerListener): Promise<void> {
    const responses = await database.dequeueResponses();
    await Promise.all(responses.map(response => listener.onResponse(response)));
  }

  return {
    isPersistent: false,
    ...createPageTimers(notification =>
      displayNotification(notification).catch(console.error),
    ),
    setLabels: labels => database.setLabels(labels),
    display: displayNotification,

    async listDisplayed() {
      return (await presenter.list()).map(notification => notification.data);
    },

    async removeDisplayed(notificationId) {
      const notifications = await presenter.list();
      notifications
        .filter(({ tag }) => tag === notificationId)
        .forEach(entry => entry.close());
    },

    subscribe(listener) {
      function handleWorkerMessage(event: MessageEvent): void {
        if (event.data === RESPONSE_QUEUED_MESSAGE) {
          dispatchResponses(listener).catch(console.error);
        }
      }

      currentListener = listener;
      deliveryChannel.onmessage = event =>
        currentListener?.onDelivered(event.data);
      navigator.serviceWorker?.addEventListener('message', handleWorkerMessage);
      dispatchResponses(listener).catch(console.error);
      return () => {
        currentListener = null;
        navigator.serviceWorker?.removeEventListener(
          'message',
          handleWorkerMessage,
        );
      };
    },
  };
}
