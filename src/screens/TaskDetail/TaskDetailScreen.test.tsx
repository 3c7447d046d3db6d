import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildTag,
  buildTask,
  buildUser,
  OTHER_USER_ID,
} from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { toLocalDate } from '../../domain/calendarDate';
import { selectFocusSessions } from '../../redux/selectors';
import type { Task, TaskFields } from '../../services/generated';

const user = buildUser();
const member = buildOtherUser();
const ownProject = buildProject({ name: 'Work' });
const joinedProject = buildSharedProject(member, [user], { name: 'Home' });
const tag = buildTag({ name: 'phone' });

async function renderDetail(overrides: Partial<Task> = {}) {
  const task = buildTask({
    title: 'Call plumber',
    notes: 'The tap drips',
    ...overrides,
  });
  const path = `tasks/${task.id}`;
  const app = await renderApp({
    users: [member],
    projects: [ownProject, joinedProject],
    tags: [tag],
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
async function enterText(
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

describe('title and notes', () => {
  it.each([
    ['Title', '  Call  the plumber ', { title: 'Call the plumber' }],
    ['Notes', 'Kitchen\nBathroom', { notes: 'Kitchen\nBathroom' }],
    ['Notes', '', { notes: null }],
  ])('saves %s %j on blur', async (label, text, expected) => {
    const { getStoredTask } = await renderDetail();

    await enterText(label, text, 'blur');

    expect(getStoredTask()).toMatchObject(expected);
  });

  it('saves on going back', async () => {
    const { getStoredTask } = await renderDetail();
    await enterText('Notes', 'Ask for a quote');

    await pressButton('Back');

    expect(getStoredTask()?.notes).toBe('Ask for a quote');
  });

  it('saves when the app enters the background', async () => {
    const { services, getStoredTask } = await renderDetail();
    await enterText('Notes', 'Ask for a quote');

    await actAndFlush(() => services.appState.setForeground(false));

    expect(getStoredTask()?.notes).toBe('Ask for a quote');
  });

  it('saves the text that was being typed when the app was killed', async () => {
    const { runtime, services, path, getStoredTask } = await renderDetail();
    await enterText('Notes', 'Ask for a quote');
    runtime.stop();
    await screen.unmount();
    await actAndFlush();
    expect(getStoredTask()?.notes).toBe('The tap drips');

    await renderApp({ services, path, signIn: false });

    expect(getStoredTask()?.notes).toBe('Ask for a quote');
  });

  it('shows a remote edit only in the field that has no draft', async () => {
    const { editElsewhere } = await renderDetail();
    await enterText('Notes', 'Ask for a quote');

    await editElsewhere({ title: 'Email plumber', notes: 'Remote notes' });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Email plumber');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      'Ask for a quote',
    );
  });

  it.each([
    ['A task needs a title', 'Title', ' '],
    ['Titles can have up to 500 characters', 'Title', 'a'.repeat(501)],
    ['Notes can have up to 20,000 characters', 'Notes', 'a'.repeat(20_001)],
  ])(
    'says "%s" and keeps the text after reopening',
    async (message, label, text) => {
      await renderDetail();
      await enterText(label, text, 'blur');

      await pressButton('Back');
      await pressButton(/^Call plumber/);

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(screen.getByLabelText(label)).toHaveProp('value', text);
    },
  );

  it('discards an invalid edit on request', async () => {
    await renderDetail();
    await enterText('Title', '');

    await pressButton('Discard edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call plumber');
  });
});

describe('rows', () => {
  it('schedules an Inbox task for today', async () => {
    const { getStoredTask } = await renderDetail();
    await pressButton(/^When/);

    await pressButton(/^Today/);

    expect(getStoredTask()).toMatchObject({
      status: 'scheduled',
      scheduledDate: TEST_TODAY,
    });
  });

  it('shows the time until the reminder', async () => {
    await renderDetail({
      reminderAt: toLocalDate(TEST_TODAY, '12:00').toISOString(),
    });

    expect(screen.getByText('In 3 hours')).toBeOnTheScreen();
  });

  it('selects an existing project however its name is typed', async () => {
    const { getStoredTask } = await renderDetail();
    await pressButton(/^Project/);

    await enterText('Find or create a project', ' #ｗORK ', 'submitEditing');

    expect(getStoredTask()?.projectId).toBe(ownProject.id);
  });

  it('creates a project by name', async () => {
    await renderDetail();
    await pressButton(/^Project/);
    await enterText('Find or create a project', 'Summer trip');

    await pressButton('Create “Summer trip”');

    expect(screen.getByRole('button', { name: /^Project/ })).toHaveTextContent(
      /Summer trip/,
    );
  });

  it('refuses an over-long tag name', async () => {
    await renderDetail();
    await pressButton(/^Tags/);

    await enterText('Find or create a tag', 'a'.repeat(41), 'submitEditing');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Tag names can have up to 40 characters',
    );
  });

  it('adds a new tag beside the existing ones', async () => {
    await renderDetail({ tagIds: [tag.id] });
    await pressButton(/^Tags/);

    await enterText('Find or create a tag', 'errand', 'submitEditing');

    expect(screen.getByRole('checkbox', { name: 'errand' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'phone' })).toBeChecked();
  });

  it('removes a tag', async () => {
    const { getStoredTask } = await renderDetail({ tagIds: [tag.id] });
    await pressButton(/^Tags/);

    await fireEvent.press(screen.getByRole('checkbox', { name: 'phone' }));
    await actAndFlush();

    expect(getStoredTask()?.tagIds).toEqual([]);
  });

  it('hands a scheduled task to the Inbox of a member', async () => {
    const { getStoredTask } = await renderDetail({
      projectId: joinedProject.id,
      scheduledDate: TEST_TODAY,
    });
    await pressButton(/^Assigned to/);

    await pressButton(/Sam/);

    expect(getStoredTask()).toMatchObject({
      assigneeId: OTHER_USER_ID,
      status: 'inbox',
      scheduledDate: null,
    });
  });
});

describe('status', () => {
  it('starts a focus block on an open task', async () => {
    const { getState, getStoredTask } = await renderDetail();

    await pressButton('Focus on this');

    expect(selectFocusSessions(getState())).toMatchObject([
      { state: 'running', taskId: getStoredTask()?.id },
    ]);
  });

  it('drops the task and closes', async () => {
    const { getStoredTask } = await renderDetail();
    await pressButton('Delete task');

    await pressButton(/^Drop/);

    expect(getStoredTask()?.status).toBe('dropped');
    expect(screen.getByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  });

  it('deletes the task permanently', async () => {
    const { getStoredTask } = await renderDetail();
    await pressButton('Delete task');

    await pressButton(/^Delete permanently/);

    expect(getStoredTask()).toBeUndefined();
  });

  it.each([
    ['Reopen', 'done'],
    ['Restore', 'dropped'],
  ] as const)(
    '%s returns a %s task to its date',
    async (buttonName, status) => {
      const { getStoredTask } = await renderDetail({
        status,
        scheduledDate: TEST_TODAY,
      });

      await pressButton(buttonName);

      expect(getStoredTask()?.status).toBe('scheduled');
    },
  );

  it('says that an unknown task is gone', async () => {
    await renderApp({ path: `tasks/${buildTask().id}` });

    expect(screen.getByText('This task is gone')).toBeOnTheScreen();
  });
});

describe('a task of another member in a joined project', () => {
  const overrides = { ownerId: OTHER_USER_ID, projectId: joinedProject.id };

  it('cannot be moved to another project', async () => {
    await renderDetail(overrides);

    expect(screen.queryByRole('button', { name: /^Project/ })).toBeNull();
    expect(screen.getByText('Only its author can move it')).toBeOnTheScreen();
  });

  it('can be dropped but not deleted', async () => {
    await renderDetail(overrides);

    await pressButton('Delete task');

    expect(screen.getByRole('button', { name: /^Drop/ })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^Delete permanently/ }),
    ).toBeNull();
  });
});
