import { MAX_MUTATIONS_PER_REQUEST } from '../domain/limits';
import type { PendingMutation } from '../domain/mutation';
import {
  selectConfirmedState,
  selectPendingMutations,
} from '../redux/selectors';
import { confirmedStateReplaced } from '../redux/slices/entitiesSlice';
import type { SyncProblem } from '../redux/slices/syncSlice';
import { getErrorCode } from '../services/api/ApiError';
import { postMutations } from '../services/api/syncApi';
import type { DeviceReport, MutationResult } from '../services/generated';
import type { SessionStore } from './createSessionStore';
import { splitIntoBatches } from './splitIntoBatches';
import type { SyncContext } from './SyncContext';
import { buildSyncProblem, isUserEdit } from './syncProblems';

export interface PushOutcome {
  /** The ids of the mutations that the server accepted or rejected. */
  acknowledgedIds: string[];
  rejections: SyncProblem[];
}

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
    return result?.status === 'rejected' && isUserEdit(mutation)
      ? [buildSyncProblem(store.getState(), mutation, errorCode)]
      : [];
  });
}

/** A report that the server finds invalid fails the whole request, so the batch is sent again alone. */
async function postBatch(
  context: SyncContext,
  batch: PendingMutation[],
  deviceReport: DeviceReport | null,
): Promise<MutationResult[]> {
  const { services, apiClient, signal } = context;
  const mutations = batch.map(({ sequence, ...mutation }) => mutation);
  try {
    const request = { mutations, deviceReport };
    return (await postMutations(apiClient, request, signal)).results;
  } catch (error) {
    if (!deviceReport || getErrorCode(error) !== 'invalidRequest') {
      throw error;
    }
    services.logError('The server refused the device report', error);
    return postBatch(context, batch, null);
  }
}

/** Sends the queue and a changed device report. The mutations stay queued. */
export async function pushMutations(
  context: SyncContext,
): Promise<PushOutcome> {
  const { store, deviceReporter } = context;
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
    const results = await postBatch(context, batch, deviceReport);
    outcome.acknowledgedIds.push(...results.map(result => result.id));
    outcome.rejections.push(...applyResults(store, batch, results));
  }
  if (deviceReport) {
    deviceReporter.markSent(deviceReport);
  }
  return outcome;
}
