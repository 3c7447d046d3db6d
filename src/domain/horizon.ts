import { addDays, type CalendarDate, getIsoWeekday } from './calendarDate';

export type Horizon =
  'today' | 'tomorrow' | 'laterThisWeek' | 'nextWeek' | 'dated' | 'someday';

export interface HorizonBoundaries {
  today: CalendarDate;
  tomorrow: CalendarDate;
  nextWeekStart: CalendarDate;
  nextWeekEnd: CalendarDate;
}

/** Weeks run from Monday to Sunday. */
export function getHorizonBoundaries(today: CalendarDate): HorizonBoundaries {
  const nextWeekStart = addDays(today, 8 - getIsoWeekday(today));
  return {
    today,
    tomorrow: addDays(today, 1),
    nextWeekStart,
    nextWeekEnd: addDays(nextWeekStart, 6),
  };
}

/** Returns the horizon of a scheduled task. On a Sunday, Monday is `tomorrow`. */
export function getHorizon(
  scheduledDate: CalendarDate | null,
  boundaries: HorizonBoundaries,
): Horizon {
  if (scheduledDate === null) {
    return 'someday';
  }
  if (scheduledDate <= boundaries.today) {
    return 'today';
  }
  if (scheduledDate === boundaries.tomorrow) {
    return 'tomorrow';
  }
  if (scheduledDate < boundaries.nextWeekStart) {
    return 'laterThisWeek';
  }
  return scheduledDate <= boundaries.nextWeekEnd ? 'nextWeek' : 'dated';
}

/** Returns the date that choosing Next week sets: the later of next Monday and `today` + 2. */
export function getNextWeekDate(today: CalendarDate): CalendarDate {
  const { tomorrow, nextWeekStart } = getHorizonBoundaries(today);
  return nextWeekStart === tomorrow ? addDays(today, 2) : nextWeekStart;
}
