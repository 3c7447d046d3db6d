import type { MutationInput } from '../../src/domain/mutation';
import type { Clock } from '../../src/services/CoreServices';
import { Emitter } from '../../src/services/Emitter';
import type { SessionResponse, User } from '../../src/services/generated';
import { addAuthRoutes } from './authRoutes';
import { Database, type SeedEntities } from './Database';
import { addDeviceRoutes } from './deviceRoutes';
import {
  buildErrorResponse,
  type HttpRequest,
  type HttpResponse,
  type PublicRouteHandler,
  type RouteHandler,
} from './http';
import { addSyncRoutes } from './syncRoutes';
import { SyncService } from './SyncService';

interface Route {
  method: string;
  pattern: RegExp;
  handler: PublicRouteHandler<unknown>;
}

interface Session {
  token: string;
  userId: string;
}

/** A fake of the API for app tests. test/contract/ checks it against the real server. */
export class InMemoryServer {
  readonly database = new Database();
  readonly sync: SyncService;
  /** Every request received, oldest first. */
  readonly requests: HttpRequest[] = [];
  readonly sessionRevocations = new Emitter();
  private readonly routes: Route[] = [];
  private sessions: Session[] = [];

  constructor(
    readonly clock: Pick<Clock, 'now'>,
    readonly createId: () => string,
  ) {
    this.sync = new SyncService(this.database, clock);
    addAuthRoutes(this);
    addDeviceRoutes(this);
    addSyncRoutes(this);
  }

  /** `path` may contain `:name` segments. A later route takes precedence over an earlier one. */
  addPublicRoute<Body>(
    method: string,
    path: string,
    handler: PublicRouteHandler<Body>,
  ): void {
    this.routes.unshift({
      method,
      pattern: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
      // Bodies are not validated: the generated types constrain what the app sends.
      handler: handler as PublicRouteHandler<unknown>,
    });
  }

  /** Adds a route that answers 401 without a valid session. */
  addRoute<Body>(
    method: string,
    path: string,
    handler: RouteHandler<Body>,
  ): void {
    this.addPublicRoute<Body>(method, path, request => {
      const user = this.findUserByToken(request.token);
      return user
        ? handler({ ...request, user })
        : buildErrorResponse(401, 'unauthorized');
    });
  }

  handleRequest(request: HttpRequest): HttpResponse {
    this.requests.push(request);
    for (const { method, pattern, handler } of this.routes) {
      const match = pattern.exec(request.path);
      if (match && method === request.method) {
        const response = handler({ ...request, params: match.groups ?? {} });
        this.sync.recordChanges();
        return response;
      }
    }
    return buildErrorResponse(404, 'notFound');
  }

  /** Inserts or replaces rows and notifies the connected devices. */
  seedEntities(entities: SeedEntities): void {
    this.database.upsertEntities(entities);
    this.sync.recordChanges();
  }

  /** Applies an edit as if `user` had made it now on another device. */
  applyRemoteMutation(user: User, input: MutationInput): void {
    const id = this.createId();
    this.sync.pushMutations(user, [
      { ...input, id, updatedAt: this.getTime() },
    ]);
  }

  createSession(user: User): SessionResponse {
    const token = `token-${this.createId()}`;
    this.sessions.push({ token, userId: user.id });
    return { token, user };
  }

  /** Revokes the sessions that match, or all of them. */
  revokeSessions(isMatch: (session: Session) => boolean = () => true): void {
    this.sessions = this.sessions.filter(session => !isMatch(session));
    this.sessionRevocations.emit();
  }

  findUserByToken(token: string | null): User | undefined {
    const session = this.sessions.find(candidate => candidate.token === token);
    return session && this.database.users.get(session.userId);
  }

  /** Returns the server time in ISO 8601. */
  getTime(): string {
    return new Date(this.clock.now()).toISOString();
  }
}
