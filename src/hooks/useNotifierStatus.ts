import { useSyncExternalStore } from 'react';
import type { NotifierStatus } from '../notify/NotifierStatusStore';
import { useRuntime } from './useRuntime';

export function useNotifierStatus<Field extends keyof NotifierStatus>(
  field: Field,
): NotifierStatus[Field] {
  const { status } = useRuntime().notifier;
  return useSyncExternalStore(
    status.subscribe,
    () => status.getStatus()[field],
  );
}
