import type { PendingMutation } from '../domain/mutation';
import { selectConfirmedState, selectRejections } from '../redux/selectors';
import {
  confirmedStateReplaced,
  mutationsLoaded,
  mutationsRemoved,
} from '../redux/slices/entitiesSlice';
import {
  GENERAL_STORAGE_FAILURE,
  problemsRemoved,
  rejectionsAdded,
  storageFailuresAdded,
  type SyncProblem,
} from '../redux/slices/syncSlice';
import type { CoreServices } from '../services/CoreServices';
import type { SessionStore } from './createSessionStore';
import { ConfirmedStateStorage } from './storage/ConfirmedStateStorage';
import { getUserNamespaces, STORAGE_LOCK_NAME } from './storage/namespaces';
import { PersistedList } from './storage/PersistedList';
import { readSession, type StoredSession } from './storage/sessionStorage';
import { buildSyncProblem } from './syncProblems';

/** Moves one session's confirmed state, mutation queue and rejections between the store and storage. */
export class SyncPersistence {
  private readonly confirmed: ConfirmedStateStorage;
  private readonly mutations: PersistedList<PendingMutation>;
  private readonly rejections: PersistedList<SyncProblem>;
  /** A failure is shown once, however often the write is retried. */
  private readonly reportedFailureIds = new Set<string>();

  constructor(
    private readonly services: CoreServices,
    private readonly store: SessionStore,
    private readonly session: StoredSession,
  ) {
    const namespaces = getUserNamespaces(services.storage, session.user.id);
    this.confirmed = new ConfirmedStateStorage(namespaces.confirmed);
    this.mutations = new PersistedList(namespaces.mutations, {
      getItems: () => store.getState().entities.pendingMutations,
      addItems: mutations => store.dispatch(mutationsLoaded(mutations)),
      removeItems: ids => store.dispatch(mutationsRemoved(ids)),
    });
    this.rejections = new PersistedList(namespaces.rejections, {
      getItems: () => selectRejections(store.getState()),
      addItems: rejections => store.dispatch(rejectionsAdded(rejections)),
      removeItems: ids => store.dispatch(problemsRemoved(ids)),
    });
  }

  /** Updates the store with what an earlier run or another tab has stored. */
  loadChanges(): Promise<void> {
    return this.runIfSessionIsStored(async () => {
      const confirmedState = await this.confirmed.loadChangedState();
      if (confirmedState) {
        this.store.dispatch(confirmedStateReplaced(confirmedState));
      }
      await this.mutations.loadChanges();
      await this.rejections.loadChanges();
    });
  }

  /** Resolves with whether the write succeeded. A failure is shown to the user. */
  saveConfirmedState(): Promise<boolean> {
    return this.awaitWrites([
      this.runIfSessionIsStored(() =>
        this.confirmed.saveState(selectConfirmedState(this.store.getState())),
      ),
    ]);
  }

  /** Resolves with whether the write succeeded. A failure is shown to the user. */
  saveQueue(): Promise<boolean> {
    return this.awaitWrites([
      this.mutations.saveChanges(),
      this.rejections.saveChanges(),
    ]);
  }

  /** Each of `writes` resolves with whether it changed storage. */
  private async awaitWrites(
    writes: Promise<boolean | undefined>[],
  ): Promise<boolean> {
    try {
      if ((await Promise.all(writes)).includes(true)) {
        this.services.tabs.broadcastStorageChange();
      }
      return true;
    } catch (error) {
      this.reportStorageFailure();
      this.services.logError('Writing to storage failed', error);
      return false;
    }
  }

  private reportStorageFailure(): void {
    const state = this.store.getState();
    const editFailures = this.mutations
      .getUnsavedItems()
      .map(mutation => buildSyncProblem(state, mutation, 'storageFailed'));
    const failures = [...editFailures, GENERAL_STORAGE_FAILURE].filter(
      ({ id }) => !this.reportedFailureIds.has(id),
    );
    failures.forEach(({ id }) => this.reportedFailureIds.add(id));
    this.store.dispatch(storageFailuresAdded(failures));
  }

  /** Skips `operation` if another tab has signed out, so that cleared data is not written again. */
  private runIfSessionIsStored<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | undefined> {
    return this.services.tabs.runExclusive(STORAGE_LOCK_NAME, async () => {
      const storedSession = await readSession(this.services);
      const isStored = storedSession?.deviceId === this.session.deviceId;
      return isStored ? operation() : undefined;
    });
  }
}
