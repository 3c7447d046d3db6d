import type {
  ApnsRegistration,
  PushConfig,
  WebPushRegistration,
} from '../services/generated';
import type { NotificationContent } from './Scheduler';

export type PushPayload =
  { type: 'sync' } | ({ type: 'alert' } & NotificationContent);

export type PushRegistration =
  | { status: 'ready'; subscription: ApnsRegistration | WebPushRegistration }
  /** Android without a UnifiedPush distributor. */
  | { status: 'noDistributor' }
  /** The browser has no push service, or the server has no key for the transport. */
  | { status: 'unavailable' };

export interface PushListener {
  /** Periodic background refresh arrives as a `sync` payload. */
  onPayload(payload: PushPayload): Promise<void>;
  /** The subscription, or a permission that it depends on, has changed. */
  onRegistrationChanged(): void;
}

/** The device's end of the push backup. */
export interface PushClient {
  register(config: PushConfig, deviceId: string): Promise<PushRegistration>;
  unregister(): Promise<void>;
  /**
   * Returns the occurrence keys that alerted outside this process: in the iOS
   * Notification Service Extension, the service worker or another browser tab.
   */
  listAlertedKeys(): Promise<string[]>;
  /** Replaces the occurrence keys for which the iOS extension silences a push. */
  setKnownKeys(occurrenceKeys: string[]): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribe(listener: PushListener): () => void;
}
