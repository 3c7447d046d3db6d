import {
  applyPullResponse,
  type ConfirmedState,
  EMPTY_COLLECTIONS,
} from '../domain/confirmedState';
import { estimateClockOffset } from '../domain/estimateClockOffset';
import { reuseIfEqual } from '../domain/reuseIfEqual';
import {
  selectConfirmedState,
  selectIsOffline,
  selectTaskById,
} from '../redux/selectors';
import { confirmedStateReplaced } from '../redux/slices/entitiesSlice';
import { getErrorCode } from '../services/api/ApiError';
import { fetchChanges } from '../services/api/syncApi';
import type { SyncContext } from './SyncContext';

/** A full page can exceed the request timeout on a slow link, so a retry asks for small pages. */
const RETRY_PAGE_SIZE = 200;

/** Applies every page after the cursor of `initialState`. `onPartialState` follows each page but the last. */
async function fetchAllPages(
  { services: { clock }, apiClient, store, signal }: SyncContext,
  initialState: ConfirmedState,
  onPartialState?: (state: ConfirmedState) => Promise<unknown>,
): Promise<ConfirmedState> {
  const limit = selectIsOffline(store.getState()) ? RETRY_PAGE_SIZE : undefined;
  let state = initialState;
  while (true) {
    const requestTimeMs = clock.now();
    const page = await fetchChanges(
      apiClient,
      { cursor: state.cursor, limit },
      signal,
    );
    const clockOffsetMs = estimateClockOffset(state.clockOffsetMs, {
      serverTimeMs: Date.parse(page.serverTime),
      requestTimeMs,
      responseTimeMs: clock.now(),
    });
    // The server's copy of this device's own edit is already on screen.
    const tasks = page.tasks.map(task =>
      reuseIfEqual(selectTaskById(store.getState(), task.id), task),
    );
    state = { ...applyPullResponse(state, { ...page, tasks }), clockOffsetMs };
    if (!page.hasMore) {
      return state;
    }
    await onPartialState?.(state);
  }
}

/** Brings the confirmed state up to date. Resolves with whether the result is persisted. */
export async function pullChanges(context: SyncContext): Promise<boolean> {
  const { store, persistence } = context;
  const state = selectConfirmedState(store.getState());

  function commitState(newState: ConfirmedState): Promise<boolean> {
    store.dispatch(confirmedStateReplaced(newState));
    return persistence.saveConfirmedState();
  }

  try {
    return commitState(await fetchAllPages(context, state, commitState));
  } catch (error) {
    if (getErrorCode(error) !== 'cursorExpired') {
      throw error;
    }
    // The current entities stay visible until their replacement is complete.
    const emptyState = { ...state, ...EMPTY_COLLECTIONS, cursor: null };
    return commitState(await fetchAllPages(context, emptyState));
  }
}
