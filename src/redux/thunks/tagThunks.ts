import type { ValidationResult } from '../../domain/validation';
import { selectCanonicalId } from '../selectors';
import type { AppThunk } from '../store';
import { enqueueMutation } from './mutationThunks';
import { saveName } from './saveName';

export function createTag(
  name: string,
): AppThunk<ValidationResult<{ tagId: string }>> {
  return (dispatch, _getState, { services }) => {
    const tagId = services.createId();
    const result = dispatch(saveName('tag', 'create', tagId, name));
    return result.ok ? { ok: true, tagId } : result;
  };
}

export function renameTag(
  tagId: string,
  name: string,
): AppThunk<ValidationResult> {
  return (dispatch, getState) => {
    const targetId = selectCanonicalId(getState(), tagId);
    return dispatch(saveName('tag', 'update', targetId, name));
  };
}

export function deleteTag(tagId: string): AppThunk {
  return (dispatch, getState) => {
    const targetId = selectCanonicalId(getState(), tagId);
    dispatch(enqueueMutation({ type: 'tag.delete', targetId, fields: {} }));
  };
}
