import type {
  PlannedNotification,
  Scheduler,
} from '../../../src/notify/Scheduler';

/** `setTimeout` fires at once for a delay over 24.8 days. */
const MAX_TIMER_DELAY_MS = 60 * 60 * 1000;
/** A hidden tab's timers are throttled to one run a minute. */
const MAX_TIMER_LATENESS_MS = 2 * 60 * 1000;

type PageTimers = Pick<
  Scheduler,
  'listScheduled' | 'schedule' | 'cancelScheduled'
>;

/**
 * Calls `onDue` at each notification's time while the page is open. A timer
 * that system sleep delayed is dropped: the late reminder follows a sync.
 */
export function createPageTimers(
  onDue: (notification: PlannedNotification) => void,
): PageTimers {
  const timers = new Map<
    string,
    {
      notification: PlannedNotification;
      timerId: ReturnType<typeof setTimeout>;
    }
  >();

  function stopTimer(notificationId: string): void {
    clearTimeout(timers.get(notificationId)?.timerId);
    timers.delete(notificationId);
  }

  function startTimer(notification: PlannedNotification): void {
    stopTimer(notification.notificationId);
    const delayMs = Math.min(
      notification.fireAtMs - Date.now(),
      MAX_TIMER_DELAY_MS,
    );
    const timerId = setTimeout(() => handleTimeout(notification), delayMs);
    timers.set(notification.notificationId, { notification, timerId });
  }

  function handleTimeout(notification: PlannedNotification): void {
    const latenessMs = Date.now() - notification.fireAtMs;
    if (latenessMs < 0) {
      startTimer(notification);
      return;
    }
    timers.delete(notification.notificationId);
    if (latenessMs <= MAX_TIMER_LATENESS_MS) {
      onDue(notification);
    }
  }

  return {
    listScheduled: async () =>
      Array.from(timers.values(), timer => timer.notification),
    schedule: async notification => startTimer(notification),
    cancelScheduled: async notificationId => stopTimer(notificationId),
  };
}
