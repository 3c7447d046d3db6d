import type { CalendarDate } from '../../domain/calendarDate';
import type { Appearance } from '../slices/preferencesSlice';
import type { RootState } from '../store';

export const selectToday = (state: RootState): CalendarDate =>
  state.calendar.today;

export const selectAppearance = (state: RootState): Appearance =>
  state.preferences.appearance;
