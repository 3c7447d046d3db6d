import type { InMemoryServer } from '../dev/InMemoryServer';
import { buildUser } from './factories';

/** Adds a route that signs in, and returns a mock that records its request bodies. */
export function addSignInRoute(
  server: InMemoryServer,
  method: string,
  path: string,
): jest.Mock {
  const recordBody = jest.fn();
  const user = buildUser();
  server.seedEntities({ users: [user] });
  server.addPublicRoute(method, path, ({ body }) => {
    recordBody(body);
    return { status: 200, body: server.createSession(user) };
  });
  return recordBody;
}
