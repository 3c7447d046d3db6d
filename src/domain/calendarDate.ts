import dayjs from 'dayjs';

/** A `YYYY-MM-DD` date without a timezone. String order is chronological order. */
export type CalendarDate = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `instant` (a Date, epoch ms or ISO 8601) in the device's timezone. */
export function toCalendarDate(instant: Date | number | string): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns the instant of the wall-clock `time` (`HH:mm`) on `date` in the device's timezone. */
export function toLocalDate(date: CalendarDate, time = '00:00'): Date {
  return dayjs(`${date}T${time}`).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns the ISO 8601 instants at which `date` and the next day start in the device's timezone. */
export function getDayRange(date: CalendarDate): [start: string, end: string] {
  return [
    toLocalDate(date).toISOString(),
    toLocalDate(addDays(date, 1)).toISOString(),
  ];
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return dayjs(date).day() || 7;
}
