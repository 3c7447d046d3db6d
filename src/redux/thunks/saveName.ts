import { normalizeLine } from '../../domain/normalizeText';
import { validateName, type ValidationResult } from '../../domain/validation';
import { selectProjects, selectTags, selectUserId } from '../selectors';
import type { AppThunk } from '../store';
import { enqueueMutation } from './mutationThunks';

/** Creates or renames a project or tag, if the name is valid and unique among the user's own. */
export function saveName(
  entityType: 'project' | 'tag',
  operation: 'create' | 'update',
  targetId: string,
  input: string,
): AppThunk<ValidationResult> {
  return (dispatch, getState) => {
    const state = getState();
    const entities =
      entityType === 'project' ? selectProjects(state) : selectTags(state);
    const siblings = entities.filter(
      ({ id, ownerId }) => id !== targetId && ownerId === selectUserId(state),
    );
    const name = normalizeLine(input);
    const errorCode = validateName(`${entityType}Name`, name, siblings);
    if (errorCode) {
      return { ok: false, errorCode };
    }
    const type = `${entityType}.${operation}` as const;
    dispatch(enqueueMutation({ type, targetId, fields: { name } }));
    return { ok: true };
  };
}
