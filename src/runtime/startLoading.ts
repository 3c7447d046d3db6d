import {
  GENERAL_STORAGE_FAILURE,
  problemsRemoved,
  storageFailuresAdded,
} from '../redux/slices/syncSlice';
import type { AppStore } from '../redux/store';
import type { CoreServices } from '../services/CoreServices';
import { getRetryDelayMs } from '../sync/getRetryDelayMs';
import { subscribeToResume } from './subscribeToResume';

interface Loader {
  /** Resolves after the first attempt, even if it failed. */
  firstAttempt: Promise<void>;
  stop(): void;
}

/**
 * Calls `loadStorage` now, on resume and when another tab writes. A failure, such as a
 * keychain that is unreadable before the first unlock, is retried and never signs out.
 */
export function startLoading(
  services: CoreServices,
  store: AppStore,
  loadStorage: () => Promise<void>,
): Loader {
  let cancelRetry: (() => void) | undefined;
  let failureCount = 0;
  let isStopped = false;

  function handleFailure(error: unknown): void {
    failureCount += 1;
    cancelRetry?.();
    cancelRetry = services.clock.setTimeout(
      attemptLoad,
      getRetryDelayMs(failureCount),
    );
    if (failureCount === 1) {
      services.logError('Reading from storage failed', error);
      store.dispatch(storageFailuresAdded([GENERAL_STORAGE_FAILURE]));
    }
  }

  async function attemptLoad(): Promise<void> {
    try {
      await loadStorage();
      if (failureCount > 0) {
        failureCount = 0;
        store.dispatch(problemsRemoved([GENERAL_STORAGE_FAILURE.id]));
      }
    } catch (error) {
      if (!isStopped) {
        handleFailure(error);
      }
    }
  }

  const subscriptions = [
    services.tabs.subscribe(attemptLoad),
    subscribeToResume(services, attemptLoad),
  ];
  return {
    firstAttempt: attemptLoad(),
    stop() {
      isStopped = true;
      cancelRetry?.();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
