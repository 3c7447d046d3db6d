import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { ConfirmedState } from '../../domain/confirmedState';
import { resolveAliases, resolveId } from '../../domain/resolveAliases';
import type { SyncProblem } from '../slices/syncSlice';
import type { RootState } from '../store';
import { createListSelector } from './createListSelector';

export const selectConfirmedState = (state: RootState): ConfirmedState =>
  state.entities.confirmed;

const selectCanonicalIds = (state: RootState) =>
  state.entities.confirmed.canonicalIds;

/** Returns the id of the project or tag that `id` was merged into, or `id` itself. */
export const selectCanonicalId = (state: RootState, id: string): string =>
  resolveId(id, selectCanonicalIds(state));

/** Server time minus device time. */
export const selectClockOffsetMs = (state: RootState): number =>
  state.entities.confirmed.clockOffsetMs;

/** While false, an empty list means "not downloaded yet". */
export const selectHasFinishedFirstPull = (state: RootState): boolean =>
  state.entities.confirmed.hasFinishedFirstPull;

const resolveAliasesMemoized = weakMapMemoize(resolveAliases);

export const selectPendingMutations = createListSelector(
  [(state: RootState) => state.entities.pendingMutations, selectCanonicalIds],
  (mutations, canonicalIds) =>
    mutations.map(mutation => resolveAliasesMemoized(mutation, canonicalIds)),
);

export const selectUnsentCount = (state: RootState): number =>
  state.entities.pendingMutations.length;

export const selectIsOffline = (state: RootState): boolean =>
  state.sync.isOffline;

export const selectRejections = (state: RootState): SyncProblem[] =>
  state.sync.rejections;

export const selectSyncProblems = createSelector(
  [selectRejections, (state: RootState) => state.sync.storageFailures],
  (rejections, storageFailures) => [...rejections, ...storageFailures],
);
