import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

function getDayPeriod(hour: number): DayPeriod {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Updates on the hour and when the app returns to the foreground. */
export function useDayPeriod(): DayPeriod {
  const { clock, appState } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    const updateTime = () => setNowMs(clock.now());
    const delayMs = dayjs(nowMs).endOf('hour').diff(nowMs) + 1;
    const cancelTimeout = clock.setTimeout(updateTime, delayMs);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }, [nowMs, clock, appState]);

  return getDayPeriod(dayjs(nowMs).hour());
}
