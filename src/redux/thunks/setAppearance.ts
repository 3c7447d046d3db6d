import {
  type Appearance,
  preferencesChanged,
} from '../slices/preferencesSlice';
import type { AppThunk } from '../store';

export function setAppearance(appearance: Appearance): AppThunk {
  return dispatch => {
    dispatch(preferencesChanged({ appearance }));
  };
}
