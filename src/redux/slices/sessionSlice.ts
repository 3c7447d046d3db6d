import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionCredentials {
  token: string;
  userId: string;
  /** Generated at each sign-in and shared by the tabs of a browser. */
  deviceId: string;
}

export type SessionStatus = 'loading' | 'signedOut' | 'signedIn';

export interface SessionState {
  /** `signedIn` implies that the user's stored data is in the store. */
  status: SessionStatus;
  credentials: SessionCredentials | null;
}

const initialState: SessionState = { status: 'loading', credentials: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<SessionCredentials>) {
      state.status = 'signedIn';
      state.credentials = action.payload;
    },
    sessionEnded(state) {
      state.status = 'signedOut';
      state.credentials = null;
    },
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
