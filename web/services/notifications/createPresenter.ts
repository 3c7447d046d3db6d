import type { NotificationContent } from '../../../src/notify/Scheduler';
import type { NotificationDatabase } from './notificationDatabase';
import { buildNotificationOptions } from './webNotification';

export interface Presenter {
  show(content: NotificationContent): Promise<void>;
  list(): Promise<Notification[]>;
}

/** `navigator.serviceWorker.ready` never settles on a page without a worker. */
export async function getWorkerRegistration(): Promise<ServiceWorkerRegistration | null> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : null;
}

/**
 * Shows notifications through the service worker, where they have buttons and
 * outlive the tab. Without a worker, the page shows them.
 */
export function createPresenter(
  database: NotificationDatabase,
  onPageNotificationClick: (content: NotificationContent) => void,
): Presenter {
  const pageNotifications = new Set<Notification>();

  function showFromPage(content: NotificationContent): void {
    // The constructor throws if it is given actions.
    const options = buildNotificationOptions(content, true, undefined);
    const notification = new Notification(content.title, options);
    pageNotifications.add(notification);
    notification.onclose = () => pageNotifications.delete(notification);
    notification.onclick = () => {
      notification.close();
      window.focus();
      onPageNotificationClick(content);
    };
  }

  return {
    async show(content) {
      const registration = await getWorkerRegistration();
      if (registration) {
        const options = buildNotificationOptions(
          content,
          true,
          await database.getLabels(),
        );
        await registration.showNotification(content.title, options);
      } else {
        showFromPage(content);
      }
    },

    async list() {
      // Safari on iOS has the Notifications API only in a Home Screen app.
      const registration =
        'Notification' in globalThis ? await getWorkerRegistration() : null;
      return [
        ...pageNotifications,
        ...((await registration?.getNotifications()) ?? []),
      ];
    },
  };
}
