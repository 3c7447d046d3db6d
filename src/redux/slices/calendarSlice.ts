import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '../../domain/calendarDate';

export interface CalendarState {
  today: CalendarDate;
}

// `createStore` preloads the actual date.
const initialState: CalendarState = { today: '1970-01-01' };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    dateChanged(state, action: PayloadAction<CalendarDate>) {
      state.today = action.payload;
    },
  },
});

export const { dateChanged } = calendarSlice.actions;
