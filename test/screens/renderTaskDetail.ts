import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildTag,
  buildTask,
  buildUser,
} from '../factories';
import { actAndFlush, renderApp } from '../renderApp';
import type { Task, TaskFields } from '../../src/services/generated';

const user = buildUser();
const member = buildOtherUser();
export const ownProject = buildProject({ name: 'Work' });
export const joinedProject = buildSharedProject(member, [user], {
  name: 'Home',
});
export const phoneTag = buildTag({ name: 'phone' });

export async function renderTaskDetail(overrides: Partial<Task> = {}) {
  const task = buildTask({
    title: 'Call plumber',
    notes: 'The tap drips',
    ...overrides,
  });
  const path = `tasks/${task.id}`;
  const app = await renderApp({
    users: [member],
    projects: [ownProject, joinedProject],
    tags: [phoneTag],
    tasks: [task],
    path,
  });
  return {
    ...app,
    path,
    getStoredTask: () => app.server.database.tasks.get(task.id),
    editElsewhere: (fields: TaskFields) =>
      actAndFlush(() =>
        app.server.applyRemoteMutation(user, {
          type: 'task.update',
          targetId: task.id,
          fields,
        }),
      ),
  };
}

/** Types `text`, then fires `eventName` if one is given. */
export async function enterText(
  label: string,
  text: string,
  eventName?: 'blur' | 'submitEditing',
) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  if (eventName) {
    await fireEvent(screen.getByLabelText(label), eventName);
  }
  await actAndFlush();
}
