import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import {
  type ConfirmedState,
  EMPTY_CONFIRMED_STATE,
} from '../../domain/confirmedState';
import type { PendingMutation } from '../../domain/mutation';
import { compareStrings } from '../../domain/taskOrder';
import type { User } from '../../services/generated';
import { sessionEnded } from './sessionSlice';

/** Selectors derive the visible entities by applying `pendingMutations` to `confirmed`. */
export interface EntitiesState {
  confirmed: ConfirmedState;
  pendingMutations: PendingMutation[];
}

const initialState: EntitiesState = {
  confirmed: EMPTY_CONFIRMED_STATE,
  pendingMutations: [],
};

export const entitiesSlice = createSlice({
  name: 'entities',
  initialState,
  reducers: {
    entitiesReset(state, action: PayloadAction<User>) {
      state.confirmed = { ...EMPTY_CONFIRMED_STATE, user: action.payload };
      state.pendingMutations = [];
    },
    confirmedStateReplaced(state, action: PayloadAction<ConfirmedState>) {
      // Immer would otherwise visit and freeze every task.
      state.confirmed = freeze(action.payload);
    },
    mutationsEnqueued(state, action: PayloadAction<PendingMutation[]>) {
      action.payload.forEach(mutation => state.pendingMutations.push(mutation));
    },
    /** Two tabs can assign the same sequence number, so the id breaks ties. */
    mutationsLoaded(state, action: PayloadAction<PendingMutation[]>) {
      state.pendingMutations = state.pendingMutations
        .concat(action.payload)
        .sort(
          (left, right) =>
            left.sequence - right.sequence || compareStrings(left.id, right.id),
        );
    },
    mutationsRemoved(state, action: PayloadAction<string[]>) {
      const removedIds = new Set(action.payload);
      state.pendingMutations = state.pendingMutations.filter(
        mutation => !removedIds.has(mutation.id),
      );
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  confirmedStateReplaced,
  entitiesReset,
  mutationsEnqueued,
  mutationsLoaded,
  mutationsRemoved,
} = entitiesSlice.actions;
