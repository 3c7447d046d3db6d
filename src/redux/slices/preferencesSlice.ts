import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Appearance = 'automatic' | 'light' | 'dark';

/** Settings of this device. They are not synced and remain after sign-out. */
export interface Preferences {
  appearance: Appearance;
}

const initialState: Preferences = { appearance: 'automatic' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
