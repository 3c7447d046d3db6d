import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

/** Like `useState('')`, but the text is stored under `key` and survives an app restart. */
export function useDraft(key: string): [string, (text: string) => void] {
  const { drafts } = useRuntime();
  const text = useSyncExternalStore(drafts.subscribe, () =>
    drafts.getText(key),
  );
  const setText = useCallback(
    (newText: string) => drafts.setText(key, newText),
    [drafts, key],
  );
  return [text, setText];
}
