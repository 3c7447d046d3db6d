import type { PushPayload } from '../../src/notify/PushClient';
import { REMINDER_ACTIONS } from '../../src/notify/Scheduler';
import {
  openNotificationDatabase,
  type NotificationDatabase,
} from '../services/notifications/notificationDatabase';
import {
  buildNotificationOptions,
  DELIVERY_CHANNEL_NAME,
  RESPONSE_QUEUED_MESSAGE,
} from '../services/notifications/webNotification';

export function registerNotificationHandlers(
  scope: ServiceWorkerGlobalScope,
  database: NotificationDatabase = openNotificationDatabase(),
): void {
  /** A browser requires a notification for every push, so a repeat is shown silently. */
  async function handlePush(event: PushEvent): Promise<void> {
    const payload: PushPayload | undefined = event.data?.json();
    if (payload?.type !== 'alert') {
      return;
    }
    const { type, ...content } = payload;
    const isNew = await database.claimKey(content.occurrenceKey);
    const options = buildNotificationOptions(
      content,
      isNew,
      await database.getLabels(),
    );
    await scope.registration.showNotification(content.title, options);
    if (isNew) {
      const deliveryChannel = new BroadcastChannel(DELIVERY_CHANNEL_NAME);
      deliveryChannel.postMessage(content);
      deliveryChannel.close();
    }
  }

  /** The worker has no session, so a tab applies the response. */
  async function handleClick(event: NotificationEvent): Promise<void> {
    const action = REMINDER_ACTIONS.find(id => id === event.action) ?? 'open';
    event.notification.close();
    await database.enqueueResponse({
      action,
      notification: event.notification.data,
    });
    // The most recently focused tab is first.
    const [client] = await scope.clients.matchAll({
      type: 'window',
      includeUncontrolled: true,
    });
    if (!client) {
      await scope.clients.openWindow('/');
      return;
    }
    client.postMessage(RESPONSE_QUEUED_MESSAGE);
    if (action === 'open') {
      await client.focus();
    }
  }

  scope.addEventListener('push', event => event.waitUntil(handlePush(event)));
  scope.addEventListener('notificationclick', event =>
    event.waitUntil(handleClick(event)),
  );
}
