import type { DraftStore } from '../redux/DraftStore';
import { observeStore } from '../redux/observeStore';
import { selectRejections, selectUnsentCount } from '../redux/selectors';
import { entitiesReset } from '../redux/slices/entitiesSlice';
import { offlineChanged } from '../redux/slices/syncSlice';
import type { AppStore } from '../redux/store';
import type { ApiClient } from '../services/api/createApiClient';
import type { CoreServices, Unsubscribe } from '../services/CoreServices';
import type { SerialLoop } from '../services/SerialLoop';
import { createSessionStore } from '../sync/createSessionStore';
import { createSyncLoop } from '../sync/createSyncLoop';
import {
  DeviceReporter,
  type DeviceReportProvider,
} from '../sync/DeviceReporter';
import { LiveUpdates } from '../sync/LiveUpdates';
import { runSyncCycle } from '../sync/runSyncCycle';
import { getUserNamespaces } from '../sync/storage/namespaces';
import { OrderedStorage } from '../sync/storage/OrderedStorage';
import type { StoredSession } from '../sync/storage/sessionStorage';
import { syncDeviceLocale } from '../sync/syncDeviceLocale';
import { SyncPersistence } from '../sync/SyncPersistence';
import { DraftPersistence } from './DraftPersistence';
import { subscribeToResume } from './subscribeToResume';

export interface SessionDependencies {
  services: CoreServices;
  store: AppStore;
  apiClient: ApiClient;
  drafts: DraftStore;
  getDeviceReport: DeviceReportProvider;
}

/** Connects the store to storage and to the server for one signed-in user. */
export class UserSession {
  readonly persistence: SyncPersistence;
  readonly syncLoop: SerialLoop<boolean>;
  readonly userStorage: OrderedStorage;
  private readonly liveUpdates: LiveUpdates;
  private readonly draftPersistence: DraftPersistence;
  private readonly abortController = new AbortController();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly dependencies: SessionDependencies,
    readonly stored: StoredSession,
    readonly token: string,
  ) {
    const { services, apiClient, getDeviceReport } = dependencies;
    const { signal } = this.abortController;
    const store = createSessionStore(dependencies.store, signal);
    const context = {
      services,
      apiClient,
      store,
      signal,
      persistence: new SyncPersistence(services, store, stored),
      deviceReporter: new DeviceReporter(getDeviceReport, services.logError),
    };
    const namespaces = getUserNamespaces(services.storage, stored.user.id);
    this.persistence = context.persistence;
    this.userStorage = new OrderedStorage(namespaces.observers);
    this.draftPersistence = new DraftPersistence(
      namespaces.drafts,
      this.persistence,
    );
    this.syncLoop = createSyncLoop(services.clock, () =>
      runSyncCycle(context).catch(error => {
        this.logError(error);
        return false;
      }),
    );
    this.liveUpdates = new LiveUpdates(services, token, () =>
      this.syncLoop.requestRun(),
    );
  }

  async loadUserData(): Promise<void> {
    const { store, drafts } = this.dependencies;
    store.dispatch(entitiesReset(this.stored.user));
    await this.draftPersistence.loadDrafts(drafts);
    await this.persistence.loadChanges();
  }

  start(): void {
    const { services, store, drafts } = this.dependencies;
    const saveQueue = () => this.persistence.saveQueue().catch(this.logError);
    const showDisconnection = (isConnected: boolean) => {
      if (!isConnected) {
        store.dispatch(offlineChanged(true));
      }
    };
    this.subscriptions = [
      observeStore(store, selectUnsentCount, (count, previousCount) => {
        saveQueue();
        if (count > previousCount) {
          this.syncLoop.requestRun();
        }
      }),
      observeStore(store, selectRejections, saveQueue),
      drafts.subscribe(draft =>
        this.draftPersistence.saveDraft(draft).catch(this.logError),
      ),
      services.network.subscribe(showDisconnection),
      subscribeToResume(services, () => this.resume()),
    ];
    showDisconnection(services.network.isConnected());
    this.resume();
  }

  async waitUntilPersisted(): Promise<void> {
    if (!(await this.persistence.saveQueue())) {
      throw new Error('Writing the mutation queue to storage failed');
    }
  }

  /** Call before `stop`, so that no edit is lost and no write follows the clearing of storage. */
  async finishWrites(): Promise<void> {
    await this.userStorage.close();
    await this.draftPersistence.waitUntilIdle();
    await this.persistence.saveQueue();
  }

  stop(): void {
    this.abortController.abort();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.syncLoop.stop();
    this.liveUpdates.disconnect();
  }

  private resume(): void {
    const { services, store } = this.dependencies;
    syncDeviceLocale(store, services.deviceLocale, this.userStorage).catch(
      this.logError,
    );
    this.liveUpdates.connect();
    this.syncLoop.requestRun();
  }

  /** Operations in progress when the session stops are expected to fail. */
  private readonly logError = (error: unknown): void => {
    if (!this.abortController.signal.aborted) {
      this.dependencies.services.logError('A session operation failed', error);
    }
  };
}
