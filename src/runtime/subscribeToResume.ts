import { combineSubscriptions } from '../services/combineSubscriptions';
import type { CoreServices, Unsubscribe } from '../services/CoreServices';

/** Calls `listener` when the app returns to the foreground or the network reconnects. */
export function subscribeToResume(
  { appState, network }: CoreServices,
  listener: () => void,
): Unsubscribe {
  const subscriptions = [appState, network].map(source =>
    source.subscribe(isAvailable => {
      if (isAvailable) {
        listener();
      }
    }),
  );
  return combineSubscriptions(subscriptions);
}
