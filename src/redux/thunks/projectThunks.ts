import type { ValidationResult } from '../../domain/validation';
import { selectCanonicalId } from '../selectors';
import type { AppThunk } from '../store';
import { enqueueMutation } from './mutationThunks';
import { saveName } from './saveName';

export function createProject(
  name: string,
): AppThunk<ValidationResult<{ projectId: string }>> {
  return (dispatch, _getState, { services }) => {
    const projectId = services.createId();
    const result = dispatch(saveName('project', 'create', projectId, name));
    return result.ok ? { ok: true, projectId } : result;
  };
}

export function renameProject(
  projectId: string,
  name: string,
): AppThunk<ValidationResult> {
  return (dispatch, getState) => {
    const targetId = selectCanonicalId(getState(), projectId);
    return dispatch(saveName('project', 'update', targetId, name));
  };
}

export function deleteProject(projectId: string): AppThunk {
  return (dispatch, getState) => {
    const targetId = selectCanonicalId(getState(), projectId);
    dispatch(enqueueMutation({ type: 'project.delete', targetId, fields: {} }));
  };
}
