import { toCalendarDate } from '../domain/calendarDate';
import { useDateFormat } from './useDateFormat';

/** Returns a function that formats an instant of today as "06:58" and an earlier one as "Wednesday". */
export function usePastTimeFormat(): (instant: string) => string {
  const { today, formatTime, formatPastDay } = useDateFormat();

  return instant => {
    const date = toCalendarDate(instant);
    return date === today ? formatTime(instant) : formatPastDay(date);
  };
}
