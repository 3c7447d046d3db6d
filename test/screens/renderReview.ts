import {
  buildOtherUser,
  buildSharedProject,
  buildTask,
  buildUser,
} from '../factories';
import { actAndFlush, renderApp } from '../renderApp';
import { createFakeServices } from '../services/createFakeServices';
import type { Task } from '../../src/services/generated';

const user = buildUser();
const member = buildOtherUser();
export const sharedProject = buildSharedProject(user, [member], {
  name: 'Home',
});

/** Opens the review of two tasks. `overrides` apply to the first card. */
export async function renderReview(
  overrides: Partial<Task> = {},
  services = createFakeServices(),
) {
  const task = buildTask({
    title: 'Call plumber',
    createdAt: '2027-01-11T12:00:00.000Z',
    ...overrides,
  });
  const newerTask = buildTask({
    title: 'Buy paint',
    createdAt: '2027-01-12T12:00:00.000Z',
  });
  const app = await renderApp({
    services,
    users: [member],
    projects: [sharedProject],
    tasks: [newerTask, task],
    path: 'review',
  });
  return {
    ...app,
    getStoredTask: () => app.server.database.tasks.get(task.id),
    completeElsewhere: () =>
      actAndFlush(() =>
        app.server.applyRemoteMutation(user, {
          type: 'task.update',
          targetId: task.id,
          fields: { status: 'done' },
        }),
      ),
  };
}
