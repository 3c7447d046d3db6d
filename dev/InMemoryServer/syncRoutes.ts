import type { TypedMutation } from '../../src/domain/mutation';
import type { PushResponse } from '../../src/services/generated';
import { buildErrorResponse } from './http';
import type { InMemoryServer } from './InMemoryServer';

const MAX_MUTATION_COUNT = 500;

export function addSyncRoutes(server: InMemoryServer): void {
  server.addRoute<{ mutations: TypedMutation[] }>(
    'POST',
    '/sync',
    ({ user, body: { mutations } }) => {
      if (mutations.length > MAX_MUTATION_COUNT) {
        return buildErrorResponse(422, 'invalidRequest');
      }
      const results = server.sync.pushMutations(user, mutations);
      return { status: 200, body: { results } satisfies PushResponse };
    },
  );

  server.addRoute('GET', '/sync', ({ user, query }) => {
    const body = server.sync.pullChanges(user, query.since);
    return body
      ? { status: 200, body }
      : buildErrorResponse(410, 'cursorExpired');
  });
}
