import dayjs from 'dayjs';
import { useCurrentTime } from '../../hooks/useCurrentTime';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

function getDayPeriod(hour: number): DayPeriod {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function useDayPeriod(): DayPeriod {
  return getDayPeriod(dayjs(useCurrentTime()).hour());
}
