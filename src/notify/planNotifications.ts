import type { TFunction } from 'i18next';
import { toCalendarDate, toLocalDate } from '../domain/calendarDate';
import { forecastDays } from '../domain/forecastDays';
import type { NotificationState } from './NotificationState';
import {
  getFocusEndId,
  getOccurrenceKey,
  getSummaryKey,
  toFireAtMs,
} from './occurrenceKey';
import type { PlannedNotification } from './Scheduler';

/** iOS keeps 64 requests: these, 7 summaries, the focus end and a test reminder. */
const MAX_LOCAL_REMINDERS = 50;
/** Long enough to lock the phone. */
export const TEST_REMINDER_DELAY_SEC = 5;

/** Returns the earliest reminders with `afterMs < fireAtMs <= untilMs`. */
export function listReminders(
  state: NotificationState,
  range: { afterMs: number; untilMs?: number; limit?: number },
): PlannedNotification[] {
  const { afterMs, untilMs = Infinity, limit } = range;
  return state.reminders
    .filter(({ fireAtMs }) => fireAtMs > afterMs && fireAtMs <= untilMs)
    .slice(0, limit)
    .map(({ task, reminderAt, fireAtMs }) => ({
      kind: 'reminder',
      notificationId: task.id,
      occurrenceKey: getOccurrenceKey(task.id, reminderAt),
      title: task.title,
      body:
        state.getProject(task.projectId)?.name ??
        state.t('reminders.notification.reminder'),
      taskId: task.id,
      fireAtMs,
    }));
}

function listSummaries(
  state: NotificationState,
  nowMs: number,
): PlannedNotification[] {
  const { user, openTasks, t } = state;
  if (!user.summaryEnabled) {
    return [];
  }
  return forecastDays(openTasks, toCalendarDate(nowMs))
    .filter(day => day.todayTasks.length > 0 || day.inboxCount > 0)
    .map(({ date, todayTasks, inboxCount }) => ({
      kind: 'summary',
      notificationId: getSummaryKey(date),
      occurrenceKey: getSummaryKey(date),
      title: t('reminders.notification.summaryTitle'),
      // i18next selects a plural form for one count per string.
      body: t('reminders.notification.summaryBody', {
        today: t('reminders.notification.summaryToday', {
          count: todayTasks.length,
        }),
        inbox: t('reminders.notification.summaryInbox', { count: inboxCount }),
      }),
      taskId: null,
      fireAtMs: toLocalDate(date, user.summaryTime).getTime(),
    }));
}

function listFocusEnds(state: NotificationState): PlannedNotification[] {
  const { focusSession: session, t } = state;
  if (
    session?.state !== 'running' ||
    !session.endsAt ||
    session.deviceId !== state.deviceId
  ) {
    return [];
  }
  const notificationId = getFocusEndId(session.id);
  const phase = session.phase === 'focus' ? 'focus' : 'break';
  return [
    {
      kind: 'focusEnd',
      notificationId,
      occurrenceKey: getOccurrenceKey(notificationId, session.endsAt),
      title: t(`reminders.notification.${phase}EndTitle`),
      body: t(`reminders.notification.${phase}EndBody`),
      taskId: null,
      fireAtMs: toFireAtMs(session.endsAt),
    },
  ];
}

/** Returns the future notifications that this device should hold, earliest first. */
export function planNotifications(
  state: NotificationState,
  nowMs: number,
): PlannedNotification[] {
  return [
    ...listReminders(state, { afterMs: nowMs, limit: MAX_LOCAL_REMINDERS }),
    ...listSummaries(state, nowMs),
    ...listFocusEnds(state),
  ]
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .sort((first, second) => first.fireAtMs - second.fireAtMs);
}

export function planTestReminder(
  t: TFunction,
  nowMs: number,
): PlannedNotification {
  const fireAt = new Date(nowMs + TEST_REMINDER_DELAY_SEC * 1000).toISOString();
  return {
    kind: 'test',
    notificationId: 'test',
    occurrenceKey: getOccurrenceKey('test', fireAt),
    title: t('reminders.notification.testTitle'),
    body: t('reminders.notification.testBody'),
    taskId: null,
    fireAtMs: toFireAtMs(fireAt),
  };
}
