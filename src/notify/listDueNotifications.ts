import { isDelivered } from './DeliveryLog';
import { isApplicable } from './isApplicable';
import { canNotify } from './NotificationPermissions';
import type { NotificationState } from './NotificationState';
import { listReminders } from './planNotifications';
import type { SystemState } from './readSystemState';
import { FIRING_GRACE_MS, type PlannedNotification } from './Scheduler';

const MAX_REMINDER_LATENESS_MS = 24 * 60 * 60 * 1000;
/** For a summary or a focus end; the same as a push's expiry. */
const MAX_OTHER_LATENESS_MS = 60 * 60 * 1000;
/** Beyond this, the task may have been completed elsewhere, so the app syncs first. */
const MAX_UNSYNCED_LATENESS_MS = 60 * 1000;

/** Returns the notifications whose time has passed and that this device has not delivered. */
export function listDueNotifications(
  state: NotificationState,
  { log, nowMs }: SystemState,
): PlannedNotification[] {
  const reminders = listReminders(state, {
    afterMs: Math.max(log.signedInAtMs, nowMs - MAX_REMINDER_LATENESS_MS),
    untilMs: nowMs,
  });
  const others = log.scheduled.filter(
    entry =>
      entry.kind !== 'reminder' &&
      entry.fireAtMs <= nowMs &&
      entry.fireAtMs > nowMs - MAX_OTHER_LATENESS_MS &&
      isApplicable(entry, state, nowMs),
  );
  return [...reminders, ...others].filter(entry => !isDelivered(log, entry));
}

/** Whether a due notification is so late that `state` must be synced before it is shown. */
export function requiresSync(
  { fireAtMs }: PlannedNotification,
  state: NotificationState,
  nowMs: number,
): boolean {
  return (
    nowMs - fireAtMs > MAX_UNSYNCED_LATENESS_MS &&
    state.lastSyncedAtMs < fireAtMs &&
    !state.isOffline
  );
}

/** Whether the app should present a due notification now, in place of the scheduler. */
export function shouldPresentNow(
  notification: PlannedNotification,
  state: NotificationState,
  { permissions, scheduledByKey, nowMs }: SystemState,
): boolean {
  const latenessMs = nowMs - notification.fireAtMs;
  if (requiresSync(notification, state, nowMs)) {
    return false;
  }
  if (!canNotify(permissions)) {
    // Only the in-app banner can show it.
    return state.isForeground;
  }
  return (
    !scheduledByKey.has(notification.occurrenceKey) ||
    latenessMs >= FIRING_GRACE_MS
  );
}
