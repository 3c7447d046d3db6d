import { useDeferredValue, type ReactNode } from 'react';

/** Updates `children` in an interruptible render that follows the parent's. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
