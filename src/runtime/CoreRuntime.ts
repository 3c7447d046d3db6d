import type { DraftStore } from '../redux/DraftStore';
import type { AppStore } from '../redux/store';
import type { ApiClient } from '../services/api/createApiClient';
import type { ItemStorage } from '../services/CoreServices';
import type { DeviceReportProvider } from '../sync/DeviceReporter';

/** The store with its persistence and sync. It runs without React, so headless tasks use it too. */
export interface CoreRuntime {
  store: AppStore;
  apiClient: ApiClient;
  drafts: DraftStore;
  /** Belongs to the signed-in user and is cleared when the session ends. While signed out it stores nothing. */
  userStorage: ItemStorage;
  /** Resolves when storage has been read. If that failed, the session status is still `loading`. */
  waitUntilLoaded(): Promise<void>;
  /** Resolves when every queued mutation is in storage. Rejects if the write fails. */
  waitUntilPersisted(): Promise<void>;
  /** Runs a sync cycle that starts after this call, and resolves with whether it succeeded. Never rejects. */
  syncNow(): Promise<boolean>;
  /** Every cycle awaits `provider` before it pushes, and sends the report if it has changed. */
  setDeviceReportProvider(provider: DeviceReportProvider): void;
  stop(): void;
}
