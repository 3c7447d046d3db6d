import { useEffect, useReducer } from 'react';
import { getFocusTimer, type FocusTimer } from '../../domain/focusTimer';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectLatestFocusSession } from '../../redux/selectors/focusSelectors';

/** Returns the timer at the current time. While it runs, `updateAt` sets when the caller renders again. */
export function useFocusTimer(updateAt: 'eachSecond' | 'phaseEnd'): FocusTimer {
  const { appState, clock } = useServices();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const session = useAppSelector(selectLatestFocusSession);
  const timer = getFocusTimer(session, clock.now());

  useEffect(() => {
    if (timer.endMs === null) {
      return undefined;
    }
    const nextRemainingSec =
      updateAt === 'eachSecond' ? timer.remainingSec - 1 : 0;
    const delayMs = timer.endMs - nextRemainingSec * 1000 - clock.now();
    return clock.setTimeout(rerender, delayMs);
  });
  // Timeouts pause while the app is suspended.
  useEffect(() => appState.subscribe(() => rerender()), [appState]);

  return timer;
}
