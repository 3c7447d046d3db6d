import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Maps a `KeyboardEvent.key` to its handler while the calling screen has focus. */
export function useKeyboardShortcuts(
  handlersByKey: Record<string, (() => void) | undefined>,
): void {
  const { subscribeToKeys } = useServices();
  const isFocused = useIsFocused();

  const handleKey = useEffectEvent((key: string) => {
    const handler = handlersByKey[key] ?? handlersByKey[key.toLowerCase()];
    handler?.();
    return handler !== undefined;
  });

  useEffect(
    () => (isFocused ? subscribeToKeys(key => handleKey(key)) : undefined),
    [isFocused, subscribeToKeys],
  );
}
