import type {
  CodeRequest,
  User,
  VerifyRequest,
} from '../../src/services/generated';
import { buildErrorResponse } from './http';
import type { InMemoryServer } from './InMemoryServer';

/** The code that this server "sends" to every address. */
export const SIGN_IN_CODE = '246810';

const CODE_LIFETIME_MS = 10 * 60_000;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const normalizeEmail = (email: string) => email.trim().toLowerCase();

export function findOrCreateUser(
  server: InMemoryServer,
  request: Omit<VerifyRequest, 'code'>,
): User {
  const email = normalizeEmail(request.email);
  const users = [...server.database.users.values()];
  const existingUser = users.find(user => user.email === email);
  if (existingUser) {
    return existingUser;
  }
  const id = server.createId();
  const createdAt = server.getTime();
  const user: User = {
    id,
    email,
    displayName: email.slice(0, email.indexOf('@')),
    locale: request.locale ?? 'en',
    timezone: request.timezone ?? 'UTC',
    inboxAddress: `${id.slice(-10)}@in.sunup.example`,
    summaryTime: '07:30',
    summaryEnabled: true,
    hasPassword: false,
    createdAt,
    updatedAt: createdAt,
  };
  server.seedEntities({ users: [user] });
  return user;
}

export function addAuthRoutes(server: InMemoryServer): void {
  const expiryTimesByEmail = new Map<string, number>();

  server.addPublicRoute<CodeRequest>('POST', '/auth/code', ({ body }) => {
    const email = normalizeEmail(body.email);
    if (!EMAIL_PATTERN.test(email)) {
      return buildErrorResponse(422, 'invalidEmail');
    }
    expiryTimesByEmail.set(email, server.clock.now() + CODE_LIFETIME_MS);
    return { status: 204 };
  });

  server.addPublicRoute<VerifyRequest>('POST', '/auth/verify', ({ body }) => {
    const email = normalizeEmail(body.email);
    const expiryTimeMs = expiryTimesByEmail.get(email);
    if (expiryTimeMs !== undefined && expiryTimeMs <= server.clock.now()) {
      return buildErrorResponse(400, 'codeExpired');
    }
    if (expiryTimeMs === undefined || body.code !== SIGN_IN_CODE) {
      return buildErrorResponse(400, 'wrongCode');
    }
    expiryTimesByEmail.delete(email);
    const user = findOrCreateUser(server, body);
    return { status: 200, body: server.createSession(user) };
  });

  server.addRoute('DELETE', '/auth/session', ({ token }) => {
    server.revokeSessions(session => session.token === token);
    return { status: 204 };
  });
}
