import type { Unsubscribe } from '../services/CoreServices';
import type { AppStore, RootState } from './store';

/** Calls `listener` whenever the identity of the selected value changes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      listener(value, previousValue);
    }
  });
}
