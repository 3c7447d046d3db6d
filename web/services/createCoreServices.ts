import type {
  CoreServices,
  TabCoordinator,
  Unsubscribe,
} from '../../src/services/CoreServices';
import { createCommonServices } from '../../src/services/createCommonServices';
import { uses24HourClock } from './uses24HourClock';

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
}

/** Web Locks require a secure context: HTTPS or localhost. */
function createTabCoordinator(): TabCoordinator {
  const channel = new BroadcastChannel('sunup:storage');
  return {
    runExclusive: (lockName, operation) =>
      navigator.locks.request(`sunup:${lockName}`, operation),
    broadcastStorageChange: () => channel.postMessage(null),
    subscribe: listener => subscribeToEvents(channel, ['message'], listener),
  };
}

export function createCoreServices(apiUrl: string): CoreServices {
  const isForeground = () => document.visibilityState === 'visible';
  const commonServices = createCommonServices();
  return {
    ...commonServices,
    apiUrl,
    deviceLocale: {
      ...commonServices.deviceLocale,
      uses24HourClock: () => uses24HourClock(navigator.language),
    },
    // Browsers have no keychain. The token is readable by scripts of this origin only.
    secureStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    network: {
      isConnected: () => navigator.onLine,
      subscribe: listener =>
        subscribeToEvents(window, ['online', 'offline'], () =>
          listener(navigator.onLine),
        ),
    },
    appState: {
      isForeground,
      subscribe: listener =>
        subscribeToEvents(document, ['visibilitychange'], () =>
          listener(isForeground()),
        ),
    },
    tabs: createTabCoordinator(),
  };
}
