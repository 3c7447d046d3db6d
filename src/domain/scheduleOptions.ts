import { addDays, toCalendarDate, type CalendarDate } from './calendarDate';
import { getNextWeekDate } from './horizon';

export interface ScheduleOption {
  id: 'reminderDay' | 'today' | 'tomorrow' | 'nextWeek' | 'someday';
  /** Null means Someday. */
  date: CalendarDate | null;
}

/** Returns the quick scheduling options. The day of `reminderAt` is first when it is after `today`. */
export function listScheduleOptions(
  today: CalendarDate,
  reminderAt: string | null,
): ScheduleOption[] {
  const options: ScheduleOption[] = [
    { id: 'today', date: today },
    { id: 'tomorrow', date: addDays(today, 1) },
    { id: 'nextWeek', date: getNextWeekDate(today) },
    { id: 'someday', date: null },
  ];
  const reminderDate = reminderAt && toCalendarDate(reminderAt);
  return reminderDate && reminderDate > today
    ? [{ id: 'reminderDay', date: reminderDate }, ...options]
    : options;
}
