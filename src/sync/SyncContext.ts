import type { ApiClient } from '../services/api/createApiClient';
import type { CoreServices } from '../services/CoreServices';
import type { SessionStore } from './createSessionStore';
import type { DeviceReporter } from './DeviceReporter';
import type { SyncPersistence } from './SyncPersistence';

/** The dependencies of one session's sync cycles. */
export interface SyncContext {
  services: CoreServices;
  apiClient: ApiClient;
  store: SessionStore;
  persistence: SyncPersistence;
  deviceReporter: DeviceReporter;
  /** Aborted when the session ends. */
  signal: AbortSignal;
}
