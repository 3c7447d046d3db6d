import { deleteAccount } from '../../services/api/accountApi';
import { clearUnsentEdits } from '../../sync/storage/sessionStorage';
import { selectUserId } from '../selectors';
import type { AppThunk } from '../store';

/** Deletes the account on the server, then everything that this device stores for it. */
export function deleteCurrentAccount(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { apiClient, services, signOut }) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      return;
    }
    await deleteAccount(apiClient);
    await signOut();
    // A 401 can end the session before the response arrives, and a 401 keeps unsent edits.
    await clearUnsentEdits(services, userId);
  };
}
