import { type AxiosAdapter, AxiosError } from 'axios';

import type { HttpRequest, InMemoryServer } from '../../dev/InMemoryServer';
import type {
  NetworkStatus,
  Socket,
  SocketHandlers,
} from '../../src/services/CoreServices';
import { Emitter } from '../../src/services/Emitter';

/** Delays a message by returning a promise, or loses it by throwing. */
type Interceptor = (request: HttpRequest) => unknown;

/** One device's connection to an `InMemoryServer`. */
export class FakeNetwork implements NetworkStatus {
  /** Runs before the server receives a request. */
  beforeRequest: Interceptor | null = null;
  /** Runs after the server has handled a request. */
  beforeResponse: Interceptor | null = null;
  private connected = true;
  private readonly changes = new Emitter<boolean>();

  constructor(private readonly server: InMemoryServer) {}

  readonly subscribe = this.changes.subscribe;
  readonly isConnected = (): boolean => this.connected;

  setConnected(isConnected: boolean): void {
    this.connected = isConnected;
    this.changes.emit(isConnected);
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    const authorization = config.headers.Authorization;
    const request: HttpRequest = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      query: config.params ?? {},
      token: authorization
        ? String(authorization).replace('Bearer ', '')
        : null,
      body: config.data ? JSON.parse(config.data) : undefined,
    };
    await this.beforeRequest?.(request);
    if (!this.connected) {
      loseMessage();
    }
    const { status, body } = this.server.handleRequest(request);
    const data = JSON.stringify(body) ?? '';
    await this.beforeResponse?.(request);

    const response = { status, statusText: '', headers: {}, config, data };
    if (status >= 400) {
      throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    }
    return response;
  };

  readonly openSocket = (_url: string, handlers: SocketHandlers): Socket => {
    const { server } = this;
    let token: string | null = null;
    let isClosed = false;

    const closeSocket = () => {
      isClosed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
    const notifyClient = (notify: () => void) => {
      const isRevoked = token !== null && !server.findUserByToken(token);
      if (isClosed) {
        return;
      }
      if (this.connected && !isRevoked) {
        notify();
      } else {
        closeSocket();
        handlers.onClose();
      }
    };
    const checkConnection = () => notifyClient(() => {});
    const announceChange = () =>
      notifyClient(() => handlers.onMessage('{"type":"changed"}'));

    const subscriptions = [
      this.subscribe(checkConnection),
      server.sessionRevocations.subscribe(checkConnection),
      server.sync.changes.subscribe(userId => {
        if (server.findUserByToken(token)?.id === userId) {
          announceChange();
        }
      }),
    ];
    Promise.resolve().then(() => notifyClient(handlers.onOpen));
    return {
      send(data) {
        token = JSON.parse(data).token;
        announceChange();
      },
      close: closeSocket,
    };
  };
}

/** An interceptor that loses every message. */
export function loseMessage(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
