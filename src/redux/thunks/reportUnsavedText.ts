import { selectSessionStatus } from '../selectors';
import { rejectionsAdded } from '../slices/syncSlice';
import type { AppThunk } from '../store';

/** Stores `text` as a rejected edit, so that the user can still copy it. */
export function reportUnsavedText(text: string, errorCode: string): AppThunk {
  return (dispatch, getState, { services }) => {
    if (text !== '' && selectSessionStatus(getState()) === 'signedIn') {
      dispatch(rejectionsAdded([{ id: services.createId(), errorCode, text }]));
    }
  };
}
