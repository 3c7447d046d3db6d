import { useEffect, useReducer } from 'react';
import { useServices } from '../../hooks/useServices';

/** Returns the seconds until `endMs`, rounded up, and re-renders each second until they reach zero. */
export function useSecondsUntil(endMs: number): number {
  const { clock } = useServices();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = Math.max(0, endMs - clock.now());

  useEffect(() =>
    remainingMs > 0
      ? clock.setTimeout(rerender, remainingMs % 1000 || 1000)
      : undefined,
  );

  return Math.ceil(remainingMs / 1000);
}
