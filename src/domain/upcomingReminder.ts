import type { Task } from '../services/generated';
import { toCalendarDate } from './calendarDate';
import { isOpenTask } from './taskRules';

const MINUTE_MS = 60_000;

export interface ReminderDelay {
  unit: 'minute' | 'hour' | 'day';
  count: number;
}

/** Returns the earliest `reminderAt` of an open task that is still to come on the day of `nowMs`. */
export function findNextReminderToday(
  tasks: readonly Task[],
  nowMs: number,
): string | null {
  const now = new Date(nowMs).toISOString();
  const [earliest] = tasks
    .flatMap(task =>
      task.reminderAt && task.reminderAt > now && isOpenTask(task)
        ? task.reminderAt
        : [],
    )
    .sort();
  return earliest && toCalendarDate(earliest) === toCalendarDate(nowMs)
    ? earliest
    : null;
}

/** Returns the time until `reminderAt` in its largest whole unit, or null once it has passed. */
export function getReminderDelay(
  reminderAt: string,
  nowMs: number,
): ReminderDelay | null {
  const minuteCount = Math.ceil((Date.parse(reminderAt) - nowMs) / MINUTE_MS);
  const hourCount = Math.round(minuteCount / 60);
  if (minuteCount <= 0) {
    return null;
  }
  if (minuteCount < 60) {
    return { unit: 'minute', count: minuteCount };
  }
  return hourCount < 24
    ? { unit: 'hour', count: hourCount }
    : { unit: 'day', count: Math.round(hourCount / 24) };
}
