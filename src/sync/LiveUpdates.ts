import type { CoreServices, Socket } from '../services/CoreServices';
import { getRetryDelayMs } from './getRetryDelayMs';

/** Keeps a WebSocket open and requests a sync whenever the server announces a change. */
export class LiveUpdates {
  private socket: Socket | null = null;
  private cancelReconnect: (() => void) | null = null;
  private failureCount = 0;

  constructor(
    private readonly services: CoreServices,
    private readonly token: string,
    private readonly requestSync: () => void,
  ) {}

  /** Replaces the current connection, which can be half-open after a suspension or a network change. */
  connect(): void {
    this.disconnect();
    const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/sync/live`;
    this.socket = this.services.openSocket(url, {
      // The token is not in the URL, because proxies log URLs.
      onOpen: () => this.socket?.send(JSON.stringify({ token: this.token })),
      onMessage: () => {
        this.failureCount = 0;
        this.requestSync();
      },
      onClose: () => this.handleClose(),
    });
  }

  disconnect(): void {
    this.cancelReconnect?.();
    this.socket?.close();
    this.socket = null;
  }

  private handleClose(): void {
    this.failureCount += 1;
    this.cancelReconnect = this.services.clock.setTimeout(
      () => this.connect(),
      getRetryDelayMs(this.failureCount),
    );
    // The sync request finds the cause: no connection, or a revoked session.
    if (this.failureCount === 1) {
      this.requestSync();
    }
  }
}
