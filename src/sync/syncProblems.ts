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

/** The app writes the locale and the timezone by itself, so their rejection is not shown. */
export function isUserEdit({ fields }: PendingMutation): boolean {
  return !('locale' in fields || 'timezone' in fields);
}
