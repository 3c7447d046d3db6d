import { getTypedText, type PendingMutation } from '../domain/mutation';
import { selectMutationTarget } from '../redux/selectors';
import type { SyncProblem } from '../redux/slices/syncSlice';
import type { RootState } from '../redux/store';

function getTargetName(state: RootState, mutation: PendingMutation): string {
  const target = selectMutationTarget(state, mutation);
  if (target && 'title' in target) {
    return target.title;
  }
  return target && 'name' in target ? target.name : '';
}

export function buildSyncProblem(
  state: RootState,
  mutation: PendingMutation,
  errorCode: string,
): SyncProblem {
  const text = getTypedText(mutation) || getTargetName(state, mutation);
  return { id: mutation.id, errorCode, text };
}

/** Returns false if the user lost nothing by the rejection, or did not make the edit. */
export function shouldShowRejection(
  { type, fields }: PendingMutation,
  errorCode: string,
): boolean {
  const isAlreadyDeleted = type.endsWith('.delete') && errorCode === 'notFound';
  const isDeviceLocaleUpdate = 'locale' in fields || 'timezone' in fields;
  return !isAlreadyDeleted && !isDeviceLocaleUpdate;
}
