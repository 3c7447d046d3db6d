import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns the device time in epoch milliseconds. */
  now(): number;
  /** Returns a function that cancels the timeout. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}

export interface ItemStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends ItemStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection cannot be opened. */
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface NetworkStatus {
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ForegroundState {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** Returns BCP 47 tags in order of preference. */
  getLanguageTags(): string[];
  /** Returns an IANA name. */
  getTimezone(): string;
  uses24HourClock(): boolean;
}

/** Coordinates the app instances that share one storage: browser tabs. A phone has one instance. */
export interface TabCoordinator {
  /** Runs `operation` while holding the lock `lockName`. Locks are not reentrant. */
  runExclusive<Result>(
    lockName: string,
    operation: () => Promise<Result>,
  ): Promise<Result>;
  /** Calls the listeners of every other tab. */
  broadcastStorageChange(): void;
  subscribe(listener: () => void): Unsubscribe;
}

export interface CoreServices {
  apiUrl: string;
  /** Replaces the default transport of axios. */
  httpAdapter?: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  clock: Clock;
  /** Returns a UUID that sorts after the ones returned earlier. */
  createId(): string;
  storage: KeyValueStorage;
  secureStorage: ItemStorage;
  network: NetworkStatus;
  appState: ForegroundState;
  deviceLocale: DeviceLocale;
  tabs: TabCoordinator;
  /** Records an error of a background operation, which has no caller to throw to. */
  logError(message: string, error: unknown): void;
}
