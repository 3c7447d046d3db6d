import type { InMemoryServer } from '../dev/InMemoryServer';
import { selectTasks } from '../src/redux/selectors';
import type { PushRequest } from '../src/services/generated';
import type { TestDevice } from './startCoreRuntime';

export function listVisibleTitles(device: TestDevice): string[] {
  return selectTasks(device.getState())
    .map(task => task.title)
    .sort();
}

export function listServerTitles(server: InMemoryServer): string[] {
  return [...server.database.tasks.values()].map(task => task.title).sort();
}

export function listPushRequests(server: InMemoryServer): PushRequest[] {
  return server.requests
    .filter(({ method, path }) => method === 'POST' && path === '/sync')
    .map(({ body }) => body as PushRequest);
}
