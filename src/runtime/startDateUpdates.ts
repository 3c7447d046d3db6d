import { addDays, toCalendarDate, toLocalDate } from '../domain/calendarDate';
import { dateChanged } from '../redux/slices/calendarSlice';
import type { AppStore } from '../redux/store';
import type { CoreServices, Unsubscribe } from '../services/CoreServices';
import { subscribeToResume } from './subscribeToResume';

/** Updates the store's date at local midnight, and on resume because timers pause while suspended. */
export function startDateUpdates(
  services: CoreServices,
  store: AppStore,
): Unsubscribe {
  const { clock } = services;
  let cancelTimeout: (() => void) | undefined;

  function updateDate(): void {
    const nowMs = clock.now();
    const today = toCalendarDate(nowMs);
    const midnightMs = toLocalDate(addDays(today, 1)).getTime();
    cancelTimeout?.();
    cancelTimeout = clock.setTimeout(updateDate, midnightMs - nowMs);
    store.dispatch(dateChanged(today));
  }

  updateDate();
  const unsubscribe = subscribeToResume(services, updateDate);
  return () => {
    unsubscribe();
    cancelTimeout?.();
  };
}
