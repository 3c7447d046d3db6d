import dayjs from 'dayjs';
import {
  addDays,
  getIsoWeekday,
  toCalendarDate,
  type CalendarDate,
} from '../../src/domain/calendarDate';

const DAYS_PER_WEEK = 7;

/** Returns the Monday-to-Sunday weeks from the one that contains `firstDate` to the end of its month. */
export function listCalendarWeeks(firstDate: CalendarDate): CalendarDate[][] {
  const lastDate = toCalendarDate(dayjs(firstDate).endOf('month').toDate());
  const weeks: CalendarDate[][] = [];

  for (
    let monday = addDays(firstDate, 1 - getIsoWeekday(firstDate));
    monday <= lastDate;
    monday = addDays(monday, DAYS_PER_WEEK)
  ) {
    weeks.push(
      Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
        addDays(monday, index),
      ),
    );
  }
  return weeks;
}
