import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Returns the time in epoch ms, and renders again at each full minute and on return to the foreground. */
export function useCurrentTime(): number {
  const { appState, clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    const updateTime = () => setNowMs(clock.now());
    const cancelTimeout = clock.setTimeout(
      updateTime,
      MINUTE_MS - (nowMs % MINUTE_MS),
    );
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }, [appState, clock, nowMs]);

  return nowMs;
}
