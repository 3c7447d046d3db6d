import type { TabCoordinator } from './CoreServices';
import { Mutex } from './Mutex';

/** Creates the coordinator for a process that shares its storage with no other. */
export function createSingleTabCoordinator(): TabCoordinator {
  const mutexes = new Map<string, Mutex>();
  return {
    runExclusive(lockName, operation) {
      const mutex = mutexes.get(lockName) ?? new Mutex();
      mutexes.set(lockName, mutex);
      return mutex.runExclusive(operation);
    },
    broadcastStorageChange: () => {},
    subscribe: () => () => {},
  };
}
