import { addDeliveredKeys, type DeliveryLog } from './DeliveryLog';
import { diffSchedule } from './diffSchedule';
import { canNotify } from './NotificationPermissions';
import type { NotificationState } from './NotificationState';
import type { NotifierServices } from './Notifier';
import type { SystemState } from './readSystemState';
import {
  FIRING_GRACE_MS,
  type NotificationContent,
  type PlannedNotification,
} from './Scheduler';

export interface ReconcileContext {
  services: NotifierServices;
  state: NotificationState;
  system: SystemState;
  showBanner(notification: NotificationContent): void;
}

export interface ReconcileResult {
  log: DeliveryLog;
  planned: PlannedNotification[];
  needsSync: boolean;
  /** When the passage of time alone next changes the result. Infinity if it never does. */
  nextRunAtMs: number;
}

const getKeys = (notifications: NotificationContent[]) =>
  notifications.map(entry => entry.occurrenceKey);

/** Without the notification permission, the in-app banner is the only alert. */
export async function presentNotification(
  { services, system, showBanner }: ReconcileContext,
  notification: NotificationContent,
): Promise<void> {
  if (!canNotify(system.permissions)) {
    showBanner(notification);
    return;
  }
  // The scheduled copy can fire before its cancellation takes effect.
  const displayedKeys = getKeys(await services.scheduler.listDisplayed());
  if (!displayedKeys.includes(notification.occurrenceKey)) {
    await services.scheduler.display(notification);
  }
}

/** Returns the notifications for which `operation` succeeded. One failure does not stop the others. */
async function applyToEach(
  { services, system }: ReconcileContext,
  notifications: PlannedNotification[],
  operation: (notification: PlannedNotification) => Promise<void>,
): Promise<PlannedNotification[]> {
  const succeeded = [];
  for (const notification of notifications) {
    try {
      await operation(notification);
      succeeded.push(notification);
    } catch (error) {
      // iOS may refuse every request until notifications are allowed.
      if (canNotify(system.permissions)) {
        services.logError(
          `The scheduler rejected ${notification.occurrenceKey}`,
          error,
        );
      }
    }
  }
  return succeeded;
}

/** Makes the scheduler hold what the state expects. Idempotent; calls must not overlap. */
export async function reconcileSchedule(
  context: ReconcileContext,
  shouldRecreate: boolean,
): Promise<ReconcileResult> {
  const { services, state, system } = context;
  const { scheduler, pushClient } = services;
  const { log, nowMs } = system;
  const diff = diffSchedule(state, system, shouldRecreate);

  await applyToEach(context, diff.toCancel, entry =>
    scheduler.cancelScheduled(entry.notificationId),
  );
  await Promise.all(
    diff.toRemove.map(entry => scheduler.removeDisplayed(entry.notificationId)),
  );
  const added = await applyToEach(context, diff.toSchedule, entry =>
    scheduler.schedule(entry),
  );
  // When a replacement is rejected, the earlier copy stays scheduled.
  const held = diff.toSchedule.filter(
    entry =>
      added.includes(entry) || system.scheduledByKey.has(entry.occurrenceKey),
  );
  const scheduled = [...diff.toKeep, ...held].sort(
    (left, right) => left.fireAtMs - right.fireAtMs,
  );

  // Shared before the late notifications are shown, so a push that arrives meanwhile is silent.
  await pushClient.setKnownKeys([
    ...getKeys([...scheduled, ...diff.toPresent]),
    ...Object.keys(log.deliveredAtMsByKey),
  ]);
  const presented = await applyToEach(context, diff.toPresent, entry =>
    presentNotification(context, entry),
  );

  const runTimesMs = [...diff.toKeep, ...diff.toSchedule]
    .flatMap(({ fireAtMs }) => [fireAtMs, fireAtMs + FIRING_GRACE_MS])
    .filter(timeMs => timeMs > nowMs);
  return {
    log: addDeliveredKeys({ ...log, scheduled }, getKeys(presented), nowMs),
    planned: diff.planned,
    needsSync: diff.needsSync,
    nextRunAtMs: Math.min(...runTimesMs),
  };
}
