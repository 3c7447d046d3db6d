import { observeStore } from '../redux/observeStore';
import { selectDeviceId, selectSessionStatus } from '../redux/selectors';
import { applyQueuedAction } from '../redux/thunks/applyQueuedAction';
import type { ActionQueue, CaptureServices } from '../services/CaptureServices';
import type { CoreServices, Unsubscribe } from '../services/CoreServices';
import { Mutex } from '../services/Mutex';
import type { CoreRuntime } from './CoreRuntime';
import { subscribeToResume } from './subscribeToResume';

/** An action leaves the queue only once its task is in storage, so a crash replays it. */
async function drainQueue(
  actionQueue: ActionQueue,
  { store, waitUntilPersisted }: CoreRuntime,
): Promise<void> {
  for (const action of await actionQueue.listActions()) {
    if (selectSessionStatus(store.getState()) !== 'signedIn') {
      return;
    }
    const deviceId = selectDeviceId(store.getState());
    store.dispatch(applyQueuedAction(action));
    await waitUntilPersisted();
    // The device id changes with the session, and signing out discards what was just stored.
    if (selectDeviceId(store.getState()) === deviceId) {
      await actionQueue.acknowledgeAction(action.id);
    }
  }
}

/** Applies the actions that Siri and Shortcuts have queued, whenever a user is signed in. */
export function startActionQueue(
  runtime: CoreRuntime,
  services: CoreServices & CaptureServices,
): Unsubscribe {
  const { actionQueue, logError } = services;
  if (!actionQueue) {
    return () => {};
  }
  const mutex = new Mutex();
  const requestDrain = () => {
    mutex
      .runExclusive(() => drainQueue(actionQueue, runtime))
      .catch(error => logError('Draining the action queue failed', error));
  };

  const subscriptions = [
    actionQueue.subscribe(requestDrain),
    observeStore(runtime.store, selectSessionStatus, requestDrain),
    subscribeToResume(services, requestDrain),
  ];
  requestDrain();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
