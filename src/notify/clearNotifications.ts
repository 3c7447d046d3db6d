import type { NotificationServices } from '../services/NotificationServices';

/** Removes everything that could alert or show task text after the session has ended. */
export async function clearNotifications({
  scheduler,
  pushClient,
}: NotificationServices): Promise<void> {
  const scheduled = await scheduler.listScheduled();
  await Promise.all(
    scheduled.map(entry => scheduler.cancelScheduled(entry.notificationId)),
  );
  const displayed = await scheduler.listDisplayed();
  await Promise.all(
    displayed.map(entry => scheduler.removeDisplayed(entry.notificationId)),
  );
  await pushClient.unregister();
}
