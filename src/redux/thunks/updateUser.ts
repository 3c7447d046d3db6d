import { normalizeLine } from '../../domain/normalizeText';
import { validateName, type ValidationResult } from '../../domain/validation';
import type { UserFields } from '../../services/generated';
import { selectUserId } from '../selectors';
import type { AppThunk } from '../store';
import { enqueueMutation } from './mutationThunks';

export function updateUser(input: UserFields): AppThunk<ValidationResult> {
  return (dispatch, getState) => {
    const fields = { ...input };
    if (fields.displayName !== undefined) {
      fields.displayName = normalizeLine(fields.displayName);
      const errorCode = validateName('displayName', fields.displayName);
      if (errorCode) {
        return { ok: false, errorCode };
      }
    }
    const targetId = selectUserId(getState());
    if (targetId !== null) {
      dispatch(enqueueMutation({ type: 'user.update', targetId, fields }));
    }
    return { ok: true };
  };
}
