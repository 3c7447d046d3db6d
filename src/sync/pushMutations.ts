import type { PendingMutation } from '../domain/mutation';
import {
  selectConfirmedState,
  selectPendingMutations,
} from '../redux/selectors';
import { confirmedStateReplaced } from '../redux/slices/entitiesSlice';
import type { SyncProblem } from '../redux/slices/syncSlice';
import { postMutations } from '../services/api/syncApi';
import type { MutationResult } from '../services/generated';
import type { SessionStore } from './createSessionStore';
import { splitIntoBatches } from './splitIntoBatches';
import type { SyncContext } from './SyncContext';
import { buildSyncProblem, shouldShowRejection } from './syncProblems';

export interface PushOutcome {
  /** The ids of the mutations that the server accepted or rejected. */
  acknowledgedIds: string[];
  rejections: SyncProblem[];
}

const MAX_MUTATIONS_PER_REQUEST = 500;

function recordAlias(store: SessionStore, id: string, canonicalId: string) {
  const state = selectConfirmedState(store.getState());
  const canonicalIds = { ...state.canonicalIds, [id]: canonicalId };
  store.dispatch(confirmedStateReplaced({ ...state, canonicalIds }));
}

/** Records the aliases in `results` and returns the rejections to show. */
function applyResults(
  store: SessionStore,
  batch: PendingMutation[],
  results: MutationResult[],
): SyncProblem[] {
  const resultsById = new Map(results.map(result => [result.id, result]));
  return batch.flatMap(mutation => {
    const result = resultsById.get(mutation.id);
    if (result?.canonicalId && result.canonicalId !== mutation.targetId) {
      recordAlias(store, mutation.targetId, result.canonicalId);
    }
    const errorCode = result?.errorCode ?? 'unknown';
    return result?.status === 'rejected' &&
      shouldShowRejection(mutation, errorCode)
      ? [buildSyncProblem(store.getState(), mutation, errorCode)]
      : [];
  });
}

/** Sends the queue and a changed device report. The mutations stay queued. */
export async function pushMutations({
  apiClient,
  store,
  deviceReporter,
  signal,
}: SyncContext): Promise<PushOutcome> {
  const batches = splitIntoBatches(
    selectPendingMutations(store.getState()),
    MAX_MUTATIONS_PER_REQUEST,
  );
  // The report is read after the queue, so it covers every mutation that is sent.
  const deviceReport = await deviceReporter.getUnsentReport();
  if (deviceReport && batches.length === 0) {
    batches.push([]);
  }

  const outcome: PushOutcome = { acknowledgedIds: [], rejections: [] };
  for (const batch of batches) {
    const mutations = batch.map(({ sequence, ...mutation }) => mutation);
    const request = { mutations, deviceReport };
    const { results } = await postMutations(apiClient, request, signal);
    outcome.acknowledgedIds.push(...results.map(result => result.id));
    outcome.rejections.push(...applyResults(store, batch, results));
  }
  if (deviceReport) {
    deviceReporter.markAccepted(deviceReport);
  }
  return outcome;
}
