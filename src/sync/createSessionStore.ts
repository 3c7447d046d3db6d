import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppStore, RootState } from '../redux/store';

export interface SessionStore {
  getState(): RootState;
  dispatch(action: UnknownAction): void;
}

/**
 * Returns a view of `store` that throws once `signal` is aborted. An operation that
 * outlives its session therefore cannot read or change the next user's state.
 */
export function createSessionStore(
  store: AppStore,
  signal: AbortSignal,
): SessionStore {
  function getActiveStore(): AppStore {
    if (signal.aborted) {
      throw new Error('The session has ended');
    }
    return store;
  }
  return {
    getState: () => getActiveStore().getState(),
    dispatch: action => getActiveStore().dispatch(action),
  };
}
