import { toCalendarDate } from '../domain/calendarDate';
import type { NotificationState } from './NotificationState';
import {
  getFocusEndId,
  getOccurrenceKey,
  getSummaryKey,
} from './occurrenceKey';
import type { SystemState } from './readSystemState';
import type { NotificationContent } from './Scheduler';

function isFocusEndApplicable(
  { notificationId, occurrenceKey }: NotificationContent,
  { focusSession: session }: NotificationState,
): boolean {
  if (!session || getFocusEndId(session.id) !== notificationId) {
    return false;
  }
  return session.state === 'running' && session.endsAt
    ? getOccurrenceKey(notificationId, session.endsAt) === occurrenceKey
    : session.state === 'finished';
}

/** Whether a notification whose time has come still agrees with `state`. */
export function isApplicable(
  notification: NotificationContent,
  state: NotificationState,
  nowMs: number,
): boolean {
  const { kind, notificationId, occurrenceKey, taskId } = notification;
  const task = state.getOpenTask(taskId);
  switch (kind) {
    case 'reminder':
      return (
        !!task?.reminderAt &&
        getOccurrenceKey(notificationId, task.reminderAt) === occurrenceKey
      );
    case 'summary':
      return (
        state.user.summaryEnabled &&
        occurrenceKey === getSummaryKey(toCalendarDate(nowMs))
      );
    case 'focusEnd':
      return isFocusEndApplicable(notification, state);
    case 'handOff':
      return task?.status === 'inbox';
    case 'projectDeleted':
    case 'test':
      return true;
  }
}

/**
 * Whether `state` proves that a notification no longer applies. A push can
 * announce a change that this device has not pulled, so a mismatch counts only
 * after a local edit, or a sync that follows the delivery.
 */
export function isSuperseded(
  notification: NotificationContent,
  state: NotificationState,
  { log, nowMs }: Pick<SystemState, 'log' | 'nowMs'>,
): boolean {
  const deliveredAtMs =
    log.deliveredAtMsByKey[notification.occurrenceKey] ?? Infinity;
  return (
    !isApplicable(notification, state, nowMs) &&
    (notification.kind === 'focusEnd' ||
      state.lastSyncedAtMs >= deliveredAtMs ||
      state.hasUnsentEdit(notification.taskId ?? state.user.id))
  );
}
