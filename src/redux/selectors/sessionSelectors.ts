import type { SessionStatus } from '../slices/sessionSlice';
import type { RootState } from '../store';

export const selectSessionStatus = (state: RootState): SessionStatus =>
  state.session.status;

export const selectToken = (state: RootState): string | null =>
  state.session.credentials?.token ?? null;

export const selectUserId = (state: RootState): string | null =>
  state.session.credentials?.userId ?? null;

export const selectDeviceId = (state: RootState): string | null =>
  state.session.credentials?.deviceId ?? null;
