import { observeStore } from '../redux/observeStore';
import { selectSessionStatus } from '../redux/selectors';
import { selectWidgetSnapshot } from '../redux/selectors/widgetSelectors';
import type { AppStore } from '../redux/store';
import type { CaptureServices } from '../services/CaptureServices';
import { combineSubscriptions } from '../services/combineSubscriptions';
import type { CoreServices, Unsubscribe } from '../services/CoreServices';

/** Keeps the home-screen widget equal to the store. Writes at once: the process may be suspended next. */
export function startWidgetUpdates(
  store: AppStore,
  { widget, logError }: CoreServices & CaptureServices,
): Unsubscribe {
  if (!widget) {
    return () => {};
  }
  let writtenJson: string | undefined;

  const updateWidget = () => {
    const state = store.getState();
    const status = selectSessionStatus(state);
    const snapshot = status === 'signedIn' ? selectWidgetSnapshot(state) : null;
    const json = JSON.stringify(snapshot);
    // iOS limits how often a widget is redrawn, so an unchanged snapshot is not written.
    if (status === 'loading' || json === writtenJson) {
      return;
    }
    writtenJson = json;
    const write = snapshot
      ? widget.setSnapshot(snapshot)
      : widget.clearSnapshot();
    write.catch(error => {
      writtenJson = undefined;
      logError('Writing the widget snapshot failed', error);
    });
  };

  const subscriptions = [
    observeStore(store, selectSessionStatus, updateWidget),
    observeStore(store, selectWidgetSnapshot, updateWidget),
  ];
  updateWidget();
  return combineSubscriptions(subscriptions);
}
