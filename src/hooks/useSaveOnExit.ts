import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `save` when the component unmounts, and when the app enters the background, where it can be killed. */
export function useSaveOnExit(save: () => void): void {
  const { appState } = useServices();
  const handleExit = useEffectEvent(save);

  useEffect(() => {
    const unsubscribe = appState.subscribe(isForeground => {
      if (!isForeground) {
        handleExit();
      }
    });
    return () => {
      unsubscribe();
      handleExit();
    };
  }, [appState]);
}
