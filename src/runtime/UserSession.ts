import type { Draft, DraftStore } from '../redux/DraftStore';
import { observeStore } from '../redux/observeStore';
import { selectRejections, selectUnsentCount } from '../redux/selectors';
import { entitiesReset } from '../redux/slices/entitiesSlice';
import { offlineChanged } from '../redux/slices/syncSlice';
import type { AppStore } from '../redux/store';
import type { ApiClient } from '../services/api/createApiClient';
import type {
  CoreServices,
  ItemStorage,
  Unsubscribe,
} from '../services/CoreServices';
import { Mutex } from '../services/Mutex';
import { createSessionStore } from '../sync/createSessionStore';
import {
  DeviceReporter,
  type DeviceReportProvider,
} from '../sync/DeviceReporter';
import { LiveUpdates } from '../sync/LiveUpdates';
import { runSyncCycle } from '../sync/runSyncCycle';
import {
  getUserNamespaces,
  type UserNamespaces,
} from '../sync/storage/namespaces';
import type { StoredSession } from '../sync/storage/sessionStorage';
import { syncDeviceLocale } from '../sync/syncDeviceLocale';
import { SyncLoop } from '../sync/SyncLoop';
import { SyncPersistence } from '../sync/SyncPersistence';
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
  readonly syncLoop: SyncLoop;
  private readonly liveUpdates: LiveUpdates;
  private readonly namespaces: UserNamespaces;
  private readonly abortController = new AbortController();
  /** Orders the reads and writes of drafts and observers. */
  private readonly mutex = new Mutex();
  private subscriptions: Unsubscribe[] = [];

  readonly userStorage: ItemStorage = {
    getItem: key =>
      this.mutex.runExclusive(() => this.namespaces.observers.getItem(key)),
    setItem: (key, value) =>
      this.mutex.runExclusive(() =>
        this.namespaces.observers.setItem(key, value),
      ),
    removeItem: key =>
      this.mutex.runExclusive(() => this.namespaces.observers.removeItem(key)),
  };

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
    this.persistence = context.persistence;
    this.namespaces = getUserNamespaces(services.storage, stored.user.id);
    this.syncLoop = new SyncLoop(services.clock, () =>
      runSyncCycle(context).catch(error => {
        this.logError(error);
        return false;
      }),
    );
    this.liveUpdates = new LiveUpdates(services, token, () =>
      this.syncLoop.syncNow(),
    );
  }

  async loadUserData(): Promise<void> {
    const { store, drafts } = this.dependencies;
    store.dispatch(entitiesReset(this.stored.user));
    const draftKeys = await this.namespaces.drafts.getAllKeys();
    drafts.replaceAll(await this.namespaces.drafts.getMany(draftKeys));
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
          this.syncLoop.syncNow();
        }
      }),
      observeStore(store, selectRejections, saveQueue),
      drafts.subscribe(draft => this.saveDraft(draft).catch(this.logError)),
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

  /** Resolves when the writes that were requested before this call have finished. */
  async flushWrites(): Promise<void> {
    await this.mutex.runExclusive(() => this.persistence.saveQueue());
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
    this.syncLoop.syncNow();
  }

  private saveDraft({ key, text }: Draft): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (text !== '') {
        await this.namespaces.drafts.setItem(key, text);
      } else if (await this.persistence.saveQueue()) {
        // A submitted draft is removed only after the task made from it is stored.
        await this.namespaces.drafts.removeItem(key);
      }
    });
  }

  /** Operations in progress when the session stops are expected to fail. */
  private readonly logError = (error: unknown): void => {
    if (!this.abortController.signal.aborted) {
      this.dependencies.services.logError('A session operation failed', error);
    }
  };
}
