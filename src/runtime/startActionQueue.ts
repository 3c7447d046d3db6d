import { observeStore } from '../redux/observeStore';
import {
  selectDeviceId,
  selectHasFinishedFirstPull,
  selectSessionStatus,
} from '../redux/selectors';
import type { RootState } from '../redux/store';
import { applyQueuedAction } from '../redux/thunks/applyQueuedAction';
import type { ActionQueue, CaptureServices } from '../services/CaptureServices';
import { combineSubscriptions } from '../services/combineSubscriptions';
import type { CoreServices, Unsubscribe } from '../services/CoreServices';
import { Mutex } from '../services/Mutex';
import type { CoreRuntime } from './CoreRuntime';
import { subscribeToResume } from './subscribeToResume';

/** Before the first pull, a project token would create a private duplicate of a shared project. */
const selectCanApplyActions = (state: RootState) =>
  selectSessionStatus(state) === 'signedIn' &&
  selectHasFinishedFirstPull(state);

/** An action leaves the queue only once its task is in storage, so a crash replays it. */
async function drainQueue(
  actionQueue: ActionQueue,
  { store, waitUntilPersisted }: CoreRuntime,
): Promise<void> {
  for (const action of await actionQueue.listActions()) {
    if (!selectCanApplyActions(store.getState())) {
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
    observeStore(runtime.store, selectCanApplyActions, requestDrain),
    subscribeToResume(services, requestDrain),
  ];
  requestDrain();
  return combineSubscriptions(subscriptions);
}
