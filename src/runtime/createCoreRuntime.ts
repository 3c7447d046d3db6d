import { DraftStore } from '../redux/DraftStore';
import { observeStore } from '../redux/observeStore';
import { selectToken } from '../redux/selectors';
import { type AppStore, createStore } from '../redux/store';
import { createApiClient } from '../services/api/createApiClient';
import { combineSubscriptions } from '../services/combineSubscriptions';
import type { CoreServices, ItemStorage } from '../services/CoreServices';
import type { DeviceReportProvider } from '../sync/DeviceReporter';
import type { CoreRuntime } from './CoreRuntime';
import { PreferencesPersistence } from './PreferencesPersistence';
import { SessionManager } from './SessionManager';
import { startDateUpdates } from './startDateUpdates';
import { startLoading } from './startLoading';
import { startRevocationRetries } from './tokenRevocation';

export type { CoreRuntime };

function createUserStorage(sessions: SessionManager): ItemStorage {
  const getStorage = () => sessions.getSession()?.userStorage;
  return {
    getItem: async key => (await getStorage()?.getItem(key)) ?? null,
    setItem: async (key, value) => getStorage()?.setItem(key, value),
    removeItem: async key => getStorage()?.removeItem(key),
  };
}

export function createCoreRuntime(services: CoreServices): CoreRuntime {
  let deviceReportProvider: DeviceReportProvider = async () => null;
  const logStorageError = (error: unknown) =>
    services.logError('Writing to storage failed', error);
  async function syncNow(): Promise<boolean> {
    await loader.firstAttempt;
    return sessions.getSession()?.syncLoop.requestRun() ?? false;
  }

  const drafts = new DraftStore();
  const apiClient = createApiClient(services, {
    getToken: () => selectToken(store.getState()),
    onUnauthorized: () => sessions.expireSession().catch(logStorageError),
  });
  const store: AppStore = createStore({
    services,
    apiClient,
    signIn: response => sessions.signIn(response),
    signOut: () => sessions.signOut().catch(logStorageError),
    syncNow,
  });
  const sessions: SessionManager = new SessionManager({
    services,
    store,
    apiClient,
    drafts,
    getDeviceReport: () => deviceReportProvider(),
  });

  const preferences = new PreferencesPersistence(services, store);
  const loader = startLoading(services, store, async () => {
    await preferences.loadPreferences();
    await sessions.restoreSession();
  });
  const subscriptions = [
    loader.stop,
    () => sessions.stop(),
    startDateUpdates(services, store),
    startRevocationRetries(services, apiClient),
    observeStore(
      store,
      state => state.preferences,
      value => preferences.savePreferences(value).catch(logStorageError),
    ),
  ];

  return {
    store,
    apiClient,
    drafts,
    syncNow,
    userStorage: createUserStorage(sessions),
    waitUntilLoaded: () => loader.firstAttempt,
    waitUntilPersisted: async () => sessions.getSession()?.waitUntilPersisted(),
    setDeviceReportProvider(provider) {
      deviceReportProvider = provider;
    },
    stop: combineSubscriptions(subscriptions),
  };
}
