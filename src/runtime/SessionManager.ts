import { sessionEnded, sessionStarted } from '../redux/slices/sessionSlice';
import type { SessionResponse } from '../services/generated';
import { Mutex } from '../services/Mutex';
import { STORAGE_LOCK_NAME } from '../sync/storage/namespaces';
import {
  clearSession,
  clearUnsentEdits,
  readSession,
  readToken,
  type StoredSession,
  writeSession,
} from '../sync/storage/sessionStorage';
import { revokeToken } from './tokenRevocation';
import { type SessionDependencies, UserSession } from './UserSession';

/** Starts and ends sessions, one transition at a time. */
export class SessionManager {
  private readonly mutex = new Mutex();
  private session: UserSession | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: SessionDependencies) {}

  getSession(): UserSession | null {
    return this.session;
  }

  /** Makes the store match storage: at startup, and after another tab has changed it. */
  restoreSession(): Promise<void> {
    const { services } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const { session } = this;
      const { stored, token } = await this.runWithStorageLock(async () => {
        const stored = await readSession(services);
        const isCurrent = stored?.deviceId === session?.stored.deviceId;
        const token = isCurrent ? session?.token : await readToken(services);
        return { stored, token };
      });
      if (!stored || !token) {
        this.closeSession();
      } else if (stored.deviceId === session?.stored.deviceId) {
        await session.persistence.loadChanges();
      } else {
        await this.openSession(stored, token);
      }
    });
  }

  signIn({ user, token }: SessionResponse): Promise<void> {
    const { services } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const stored = { deviceId: services.createId(), user };
      await this.session?.finishWrites();
      await this.runWithStorageLock(() =>
        writeSession(services, stored, token),
      );
      services.tabs.broadcastStorageChange();
      await this.openSession(stored, token);
    });
  }

  signOut(): Promise<void> {
    const { services, apiClient } = this.dependencies;
    return this.endSession(async ({ stored, token }) => {
      revokeToken(services.secureStorage, apiClient, token).catch(error =>
        services.logError('Revoking the session token failed', error),
      );
      await clearUnsentEdits(services, stored.user.id);
    });
  }

  /** Ends a session that the server refuses. Unsent edits remain for the user's next sign-in. */
  expireSession(): Promise<void> {
    return this.endSession();
  }

  stop(): void {
    this.isStopped = true;
    this.session?.stop();
    this.session = null;
  }

  private endSession(
    onClosed?: (session: UserSession) => Promise<void>,
  ): Promise<void> {
    const { services } = this.dependencies;
    const { session } = this;
    return this.mutex.runExclusive(async () => {
      if (!session || session !== this.session) {
        return;
      }
      await session.finishWrites();
      this.closeSession();
      await this.runWithStorageLock(async () => {
        const stored = await readSession(services);
        // Another tab may have signed in since, and its session is not this tab's to clear.
        if (!stored || stored.deviceId === session.stored.deviceId) {
          await onClosed?.(session);
          await clearSession(services, session.stored.user.id);
        }
      });
      services.tabs.broadcastStorageChange();
    });
  }

  private async openSession(
    stored: StoredSession,
    token: string,
  ): Promise<void> {
    if (this.session) {
      this.closeSession();
    }
    const session = new UserSession(this.dependencies, stored, token);
    await session.loadUserData();
    if (this.isStopped) {
      return;
    }
    this.session = session;
    const { deviceId, user } = stored;
    this.dependencies.store.dispatch(
      sessionStarted({ token, deviceId, userId: user.id }),
    );
    session.start();
  }

  private closeSession(): void {
    this.session?.stop();
    this.session = null;
    this.dependencies.drafts.replaceAll({});
    this.dependencies.store.dispatch(sessionEnded());
  }

  private runWithStorageLock<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const { tabs } = this.dependencies.services;
    return tabs.runExclusive(STORAGE_LOCK_NAME, operation);
  }
}
