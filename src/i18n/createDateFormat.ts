import type { TFunction } from 'i18next';
import {
  addDays,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../domain/calendarDate';

/** Within this many days of today a weekday name is unambiguous. */
const WEEKDAY_RANGE_DAYS = 6;

type Instant = Date | number | string;

export type DateFormat = {
  today: CalendarDate;
  /** "06:58" or "6:58 AM", as the device is set. */
  formatTime: (instant: Instant) => string;
  formatDate: (
    date: CalendarDate,
    options: Intl.DateTimeFormatOptions,
  ) => string;
  /** "Friday 8 January" */
  formatLongDate: (date: CalendarDate) => string;
  /** "Today", "Tomorrow", "Yesterday", "Mon 11 Jan", or "11 Jan 2028" in another year. */
  formatDay: (date: CalendarDate) => string;
  /** As `formatDay`, but "Wednesday" for the past week. */
  formatPastDay: (date: CalendarDate) => string;
  /** "10:30" today, otherwise the day and the time. */
  formatDayAndTime: (instant: Instant) => string;
};

type Options = {
  t: TFunction;
  formatLocale: string;
  uses24HourClock: boolean;
  today: CalendarDate;
};

// Constructing an Intl.DateTimeFormat costs about a hundred times as much as using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** A cached formatter keeps the timezone of its construction, so it gets wall-clock time as UTC. */
const toWallClockMs = (date: Date) =>
  date.getTime() - date.getTimezoneOffset() * 60_000;

export function createDateFormat({
  t,
  formatLocale,
  uses24HourClock,
  today,
}: Options): DateFormat {
  const format = (date: Date, options: Intl.DateTimeFormatOptions) =>
    getFormatter(formatLocale, options).format(toWallClockMs(date));

  const formatDate: DateFormat['formatDate'] = (date, options) =>
    format(toLocalDate(date), options);

  const formatTime: DateFormat['formatTime'] = instant =>
    format(
      new Date(instant),
      uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    );

  const formatDay: DateFormat['formatDay'] = date => {
    switch (date) {
      case today:
        return t('common.today');
      case addDays(today, 1):
        return t('common.tomorrow');
      case addDays(today, -1):
        return t('common.yesterday');
    }
    const isThisYear =
      toLocalDate(date).getFullYear() === toLocalDate(today).getFullYear();
    return formatDate(
      date,
      isThisYear
        ? { weekday: 'short', day: 'numeric', month: 'short' }
        : { day: 'numeric', month: 'short', year: 'numeric' },
    );
  };

  return {
    today,
    formatTime,
    formatDate,
    formatDay,
    formatLongDate: date =>
      formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' }),
    formatPastDay: date =>
      date >= addDays(today, -WEEKDAY_RANGE_DAYS) && date < addDays(today, -1)
        ? formatDate(date, { weekday: 'long' })
        : formatDay(date),
    formatDayAndTime: instant => {
      const date = toCalendarDate(instant);
      const time = formatTime(instant);
      return date === today
        ? time
        : t('common.dayAndTime', { day: formatDay(date), time });
    },
  };
}
