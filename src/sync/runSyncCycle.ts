import { mutationsRemoved } from '../redux/slices/entitiesSlice';
import { offlineChanged, rejectionsAdded } from '../redux/slices/syncSlice';
import { ApiError } from '../services/api/ApiError';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';
import type { SyncContext } from './SyncContext';

const SYNC_LOCK_NAME = 'sync';

/** A mutation leaves the queue only after its effect or its rejection is in storage. */
async function exchangeChanges(context: SyncContext): Promise<boolean> {
  const { services, store, persistence } = context;
  await persistence.saveQueue();
  await persistence.loadChanges();

  const { acknowledgedIds, rejections } = await pushMutations(context);
  const isPersisted = await pullChanges(context);
  // The connection can drop while the response is being stored.
  store.dispatch(offlineChanged(!services.network.isConnected()));
  if (!isPersisted || acknowledgedIds.length === 0) {
    return isPersisted;
  }

  store.dispatch(rejectionsAdded(rejections));
  if (!(await persistence.saveQueue())) {
    return false;
  }
  store.dispatch(mutationsRemoved(acknowledgedIds));
  return persistence.saveQueue();
}

/** Pushes, then pulls. Resolves with false if a request or a storage write failed. */
export async function runSyncCycle(context: SyncContext): Promise<boolean> {
  try {
    return await context.services.tabs.runExclusive(SYNC_LOCK_NAME, () =>
      exchangeChanges(context),
    );
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    // A failing server counts as offline too: in both cases edits stay on this device.
    context.store.dispatch(offlineChanged(true));
    return false;
  }
}
