import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { toCalendarDate } from '../domain/calendarDate';
import type { ApiClient } from '../services/api/createApiClient';
import type { CoreServices } from '../services/CoreServices';
import type { SessionResponse } from '../services/generated';
import { calendarSlice } from './slices/calendarSlice';
import { entitiesSlice } from './slices/entitiesSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

export interface ThunkExtra {
  services: CoreServices;
  apiClient: ApiClient;
  signIn(response: SessionResponse): Promise<void>;
  signOut(): Promise<void>;
  syncNow(): Promise<boolean>;
}

const rootReducer = combineSlices(
  calendarSlice,
  entitiesSlice,
  preferencesSlice,
  sessionSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export function createStore(extraArgument: ThunkExtra): AppStore {
  const today = toCalendarDate(extraArgument.services.clock.now());
  return configureStore({
    reducer: rootReducer,
    preloadedState: { calendar: { today } },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks visit every task after every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The state holds the session token, which a browser extension must not receive.
    devTools: false,
  });
}
