import { addDeliveredKeys, isDelivered, type DeliveryLog } from './DeliveryLog';
import { isSuperseded } from './isApplicable';
import { canNotify } from './NotificationPermissions';
import {
  presentNotification,
  type ReconcileContext,
} from './reconcileSchedule';
import type { NotificationContent } from './Scheduler';

/** Shows a pushed alert unless this device has delivered its occurrence key. */
export async function receiveAlert(
  context: ReconcileContext,
  alert: NotificationContent,
): Promise<DeliveryLog> {
  const { services, state, system } = context;
  const { log, permissions, scheduledByKey, nowMs } = system;
  const canPresent = canNotify(permissions) || state.isForeground;
  const localCopy = scheduledByKey.get(alert.occurrenceKey);
  // The server uses the timezone that any of the user's devices wrote last.
  const isEarlySummary =
    localCopy?.kind === 'summary' && localCopy.fireAtMs > nowMs;
  if (
    !canPresent ||
    isEarlySummary ||
    isDelivered(log, alert) ||
    isSuperseded(alert, state, system)
  ) {
    return log;
  }

  if (localCopy) {
    await services.scheduler.cancelScheduled(alert.notificationId);
  }
  await presentNotification(context, alert);
  return addDeliveredKeys(log, [alert.occurrenceKey], nowMs);
}
