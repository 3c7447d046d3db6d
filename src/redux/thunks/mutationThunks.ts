import {
  getMutationTimestamp,
  type MutationInput,
} from '../../domain/mutation';
import {
  selectClockOffsetMs,
  selectMutationTarget,
  selectPendingMutations,
  selectSessionStatus,
} from '../selectors';
import { mutationsEnqueued } from '../slices/entitiesSlice';
import type { AppThunk } from '../store';

/** The mutations that revert an action. */
export type Undo = MutationInput[];

/**
 * Shows the edits at once and queues them for the server. They are persisted in one write.
 * Does nothing while signed out, as when an input saves its text on unmount.
 */
export function enqueueMutations(inputs: MutationInput[]): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    if (inputs.length === 0 || selectSessionStatus(state) !== 'signedIn') {
      return;
    }
    const serverNowMs = services.clock.now() + selectClockOffsetMs(state);
    const lastSequence = selectPendingMutations(state).at(-1)?.sequence ?? 0;
    const mutations = inputs.map((input, index) => ({
      ...input,
      id: services.createId(),
      sequence: lastSequence + index + 1,
      updatedAt: getMutationTimestamp(
        serverNowMs,
        selectMutationTarget(state, input)?.updatedAt,
      ),
    }));
    dispatch(mutationsEnqueued(mutations));
  };
}

export function enqueueMutation(input: MutationInput): AppThunk {
  return enqueueMutations([input]);
}

export function applyUndo(undo: Undo): AppThunk {
  return enqueueMutations(undo);
}
