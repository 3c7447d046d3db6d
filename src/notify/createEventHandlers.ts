import {
  selectInboxCount,
  selectSessionStatus,
  selectTaskById,
} from '../redux/selectors';
import { getNotificationPath } from './getNotificationPath';
import type { NotifierDependencies } from './Notifier';
import type { PushListener, PushPayload } from './PushClient';
import type { ReconcileLoop } from './ReconcileLoop';
import type { ScheduleManager } from './ScheduleManager';
import type {
  NotificationContent,
  NotificationResponse,
  SchedulerListener,
} from './Scheduler';

/** The longest that a tap waits for a sync before its screen opens. */
const OPEN_SYNC_TIMEOUT_MS = 2000;

type EventHandlers = SchedulerListener & Pick<PushListener, 'onPayload'>;

/** An event can start the process, so each handler waits for the store. None rejects. */
export function createEventHandlers(
  { services, store, links, waitUntilLoaded }: NotifierDependencies,
  manager: ScheduleManager,
  loop: ReconcileLoop,
): EventHandlers {
  function runWhenLoaded<Event>(handler: (event: Event) => Promise<void>) {
    return (event: Event) =>
      waitUntilLoaded()
        .then(() => handler(event))
        .catch(error =>
          services.logError('Handling a notification event failed', error),
        );
  }

  async function openNotification(
    notification: NotificationContent,
  ): Promise<void> {
    const { kind, taskId } = notification;
    // A push can be about a task that this device has not pulled.
    const isTargetMissing =
      kind === 'summary'
        ? selectInboxCount(store.getState()) === 0
        : taskId !== null && !selectTaskById(store.getState(), taskId);
    if (isTargetMissing) {
      const timeout = new Promise<void>(resolve =>
        services.clock.setTimeout(resolve, OPEN_SYNC_TIMEOUT_MS),
      );
      await Promise.race([loop.syncSchedule(), timeout]);
    }
    const state = store.getState();
    if (selectSessionStatus(state) === 'signedIn') {
      links.openPath(
        getNotificationPath(notification, selectInboxCount(state)),
      );
    }
  }

  async function handleResponse({
    action,
    notification,
  }: NotificationResponse): Promise<void> {
    const { notificationId, occurrenceKey, taskId } = notification;
    if (action === 'open') {
      await openNotification(notification);
    } else if (taskId !== null) {
      await manager.queueAction({
        action,
        taskId,
        occurrenceKey,
        pressedAtMs: services.clock.now(),
      });
    }
    await services.scheduler.removeDisplayed(notificationId);
    await loop.reconcile();
    await loop.syncSchedule();
  }

  async function handleDelivery(
    notification: NotificationContent,
  ): Promise<void> {
    await manager.recordDelivery(notification);
    await loop.refreshSchedule();
  }

  async function handlePayload(payload: PushPayload): Promise<void> {
    if (payload.type === 'alert') {
      const { type, ...alert } = payload;
      await manager.receiveAlert(alert);
    }
    await loop.reconcile();
    await loop.syncSchedule();
  }

  return {
    onResponse: runWhenLoaded(handleResponse),
    onDelivered: runWhenLoaded(handleDelivery),
    onPayload: runWhenLoaded(handlePayload),
  };
}
