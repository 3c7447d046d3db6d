import type { PushClient } from '../../../src/notify/PushClient';
import { getWorkerRegistration } from './createPresenter';
import { getNotificationPermission } from './createWebPermissions';
import type { NotificationDatabase } from './notificationDatabase';

async function subscribeToPush(
  pushManager: PushManager,
  vapidPublicKey: string,
): Promise<PushSubscription> {
  const options = {
    userVisibleOnly: true,
    applicationServerKey: vapidPublicKey,
  };
  try {
    return await pushManager.subscribe(options);
  } catch (error) {
    if (!(
      error instanceof DOMException && error.name === 'InvalidStateError'
    )) {
      throw error;
    }
    // The existing subscription was made with a previous server key.
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  }
}

/** The service worker handles payloads, so none reaches the page. */
export function createWebPushClient(
  database: NotificationDatabase,
): PushClient {
  return {
    async register({ vapidPublicKey }) {
      const pushManager = (await getWorkerRegistration())?.pushManager;
      // Without the permission, subscribing would show the browser's prompt.
      if (
        !pushManager ||
        !vapidPublicKey ||
        getNotificationPermission() !== 'granted'
      ) {
        return { status: 'unavailable' };
      }
      const subscription = await subscribeToPush(pushManager, vapidPublicKey);
      const { p256dh, auth } = subscription.toJSON().keys ?? {};
      if (!p256dh || !auth) {
        return { status: 'unavailable' };
      }
      const { endpoint } = subscription;
      return {
        status: 'ready',
        subscription: { transport: 'webPush', endpoint, p256dh, auth },
      };
    },

    async unregister() {
      await database.clear();
      const pushManager = (await getWorkerRegistration())?.pushManager;
      await (await pushManager?.getSubscription())?.unsubscribe();
    },

    listAlertedKeys: () => database.listClaimedKeys(),
    // The service worker reads the claims.
    setKnownKeys: () => Promise.resolve(),

    subscribe(listener) {
      let isSubscribed = true;
      const reportChange = () =>
        isSubscribed && listener.onRegistrationChanged();
      // On the first visit the worker activates after the app has started.
      void navigator.serviceWorker?.ready.then(reportChange);
      // The site settings open over the page, which therefore gets no foreground event.
      navigator.permissions
        ?.query({ name: 'notifications' })
        .then(status => status.addEventListener('change', reportChange))
        .catch(console.error);
      return () => {
        isSubscribed = false;
      };
    },
  };
}
