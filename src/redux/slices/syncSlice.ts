import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

/** An edit that the server rejected, or a failure of this device's storage. */
export interface SyncProblem {
  id: string;
  /** The server's error code, or `storageFailed`. */
  errorCode: string;
  /** What the user typed or the name of the edited entity. Empty if neither is known. */
  text: string;
}

export interface SyncState {
  isOffline: boolean;
  /** Persisted until dismissed, because a background sync has no screen to show them on. */
  rejections: SyncProblem[];
  storageFailures: SyncProblem[];
}

/** A storage failure that concerns no particular edit. */
export const GENERAL_STORAGE_FAILURE: SyncProblem = {
  id: 'storage',
  errorCode: 'storageFailed',
  text: '',
};

const initialState: SyncState = {
  isOffline: false,
  rejections: [],
  storageFailures: [],
};

function addProblems(problems: SyncProblem[], added: SyncProblem[]): void {
  const knownIds = new Set(problems.map(problem => problem.id));
  problems.push(...added.filter(problem => !knownIds.has(problem.id)));
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    offlineChanged(state, action: PayloadAction<boolean>) {
      state.isOffline = action.payload;
    },
    rejectionsAdded(state, action: PayloadAction<SyncProblem[]>) {
      addProblems(state.rejections, action.payload);
    },
    storageFailuresAdded(state, action: PayloadAction<SyncProblem[]>) {
      addProblems(state.storageFailures, action.payload);
    },
    problemsRemoved(state, action: PayloadAction<string[]>) {
      const isKept = ({ id }: SyncProblem) => !action.payload.includes(id);
      state.rejections = state.rejections.filter(isKept);
      state.storageFailures = state.storageFailures.filter(isKept);
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  offlineChanged,
  rejectionsAdded,
  storageFailuresAdded,
  problemsRemoved,
} = syncSlice.actions;
