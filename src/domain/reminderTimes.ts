import dayjs from 'dayjs';
import type { Task, TaskFields } from '../services/generated';
import { addDays, toCalendarDate, toLocalDate } from './calendarDate';
import { isTodayTask } from './taskRules';

const MORNING_TIME = '09:00';
const EVENING_TIME = '18:00';
const SNOOZE_MINUTES = 10;

export interface ReminderPreset {
  id: 'inOneHour' | 'thisEvening' | 'tomorrow' | 'tomorrowEvening' | 'onTheDay';
  date: Date;
}

/** Returns the wall-clock time (`HH:mm`) of `instant` in the device's timezone. */
export function toClockTime(instant: Date | number | string): string {
  return dayjs(instant).format('HH:mm');
}

/** Returns three future times, earliest first. The last follows a later `scheduledDate`. */
export function getReminderPresets(
  nowMs: number,
  scheduledDate: string | null,
): [ReminderPreset, ReminderPreset, ReminderPreset] {
  const today = toCalendarDate(nowMs);
  const nextDay = addDays(today, 1);
  const inOneHour: ReminderPreset = {
    id: 'inOneHour',
    date: new Date(Math.floor(nowMs / 60_000) * 60_000 + 3_600_000),
  };
  const thisEvening: ReminderPreset = {
    id: 'thisEvening',
    date: toLocalDate(today, EVENING_TIME),
  };
  const tomorrow: ReminderPreset = {
    id: 'tomorrow',
    date: toLocalDate(nextDay, MORNING_TIME),
  };
  const tomorrowEvening: ReminderPreset = {
    id: 'tomorrowEvening',
    date: toLocalDate(nextDay, EVENING_TIME),
  };
  const onTheDay: ReminderPreset | null =
    scheduledDate !== null && scheduledDate > nextDay
      ? { id: 'onTheDay', date: toLocalDate(scheduledDate, MORNING_TIME) }
      : null;

  return thisEvening.date > inOneHour.date
    ? [inOneHour, thisEvening, onTheDay ?? tomorrow]
    : [inOneHour, tomorrow, onTheDay ?? tomorrowEvening];
}

/** The task's future reminder, else the morning of its later day, else in one hour. */
export function getInitialReminderDate(
  task: Pick<Task, 'reminderAt' | 'scheduledDate'>,
  nowMs: number,
): Date {
  if (task.reminderAt !== null && Date.parse(task.reminderAt) > nowMs) {
    return new Date(task.reminderAt);
  }
  if (
    task.scheduledDate !== null &&
    task.scheduledDate > toCalendarDate(nowMs)
  ) {
    return toLocalDate(task.scheduledDate, MORNING_TIME);
  }
  return getReminderPresets(nowMs, null)[0].date;
}

export function getSnoozeFields(pressedAtMs: number): TaskFields {
  return {
    reminderAt: dayjs(pressedAtMs).add(SNOOZE_MINUTES, 'minute').toISOString(),
  };
}

/** Keeps the reminder's time of day, and also moves a task that is on Today. */
export function getTomorrowFields(task: Task, pressedAtMs: number): TaskFields {
  const today = toCalendarDate(pressedAtMs);
  const tomorrow = addDays(today, 1);
  const time = toClockTime(task.reminderAt ?? pressedAtMs);
  const reminderAt = toLocalDate(tomorrow, time).toISOString();
  return isTodayTask(task, today)
    ? { reminderAt, scheduledDate: tomorrow }
    : { reminderAt };
}
