import type { SessionResponse } from '../../services/generated';
import type { AppThunk } from '../store';

/** Signs in with the response of any sign-in method. Rejects if the session cannot be stored. */
export function startSession(
  response: SessionResponse,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, extra) => extra.signIn(response);
}

/** Revokes the session and deletes the user's local data, unsent edits included. Works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, extra) => extra.signOut();
}

/** Runs a sync cycle and resolves with whether it succeeded. Never rejects. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, extra) => extra.syncNow();
}
