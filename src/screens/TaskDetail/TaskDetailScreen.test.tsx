import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask, OTHER_USER_ID } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import {
  enterText,
  joinedProject,
  ownProject,
  phoneTag,
  renderTaskDetail,
} from '../../../test/screens/renderTaskDetail';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { toLocalDate } from '../../domain/calendarDate';
import { selectFocusSessions } from '../../redux/selectors';

describe('rows', () => {
  it('schedules an Inbox task for today', async () => {
    const { getStoredTask } = await renderTaskDetail();
    await pressButton(/^When/);

    await pressButton(/^Today/);

    expect(getStoredTask()).toMatchObject({
      status: 'scheduled',
      scheduledDate: TEST_TODAY,
    });
  });

  it('shows the time until the reminder', async () => {
    await renderTaskDetail({
      reminderAt: toLocalDate(TEST_TODAY, '12:00').toISOString(),
    });

    expect(screen.getByText('In 3 hours')).toBeOnTheScreen();
  });

  it('selects an existing project however its name is typed', async () => {
    const { getStoredTask } = await renderTaskDetail();
    await pressButton(/^Project/);

    await enterText('Find or create a project', ' #ｗORK ', 'submitEditing');

    expect(getStoredTask()?.projectId).toBe(ownProject.id);
  });

  it('creates a project by name', async () => {
    await renderTaskDetail();
    await pressButton(/^Project/);
    await enterText('Find or create a project', 'Summer trip');

    await pressButton('Create “Summer trip”');

    expect(screen.getByRole('button', { name: /^Project/ })).toHaveTextContent(
      /Summer trip/,
    );
  });

  it('refuses an over-long tag name', async () => {
    await renderTaskDetail();
    await pressButton(/^Tags/);

    await enterText('Find or create a tag', 'a'.repeat(41), 'submitEditing');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Tag names can have up to 40 characters',
    );
  });

  it('adds a new tag beside the existing ones', async () => {
    await renderTaskDetail({ tagIds: [phoneTag.id] });
    await pressButton(/^Tags/);

    await enterText('Find or create a tag', 'errand', 'submitEditing');

    expect(screen.getByRole('checkbox', { name: 'errand' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'phone' })).toBeChecked();
  });

  it('removes a tag', async () => {
    const { getStoredTask } = await renderTaskDetail({ tagIds: [phoneTag.id] });
    await pressButton(/^Tags/);

    await fireEvent.press(screen.getByRole('checkbox', { name: 'phone' }));
    await actAndFlush();

    expect(getStoredTask()?.tagIds).toEqual([]);
  });

  it('hands a scheduled task to the Inbox of a member', async () => {
    const { getStoredTask } = await renderTaskDetail({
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
    const { getState, getStoredTask } = await renderTaskDetail();

    await pressButton('Focus on this');

    expect(selectFocusSessions(getState())).toMatchObject([
      { state: 'running', taskId: getStoredTask()?.id },
    ]);
  });

  it('drops the task and closes', async () => {
    const { getStoredTask } = await renderTaskDetail();
    await pressButton('Delete task');

    await pressButton(/^Drop/);

    expect(getStoredTask()?.status).toBe('dropped');
    expect(screen.getByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  });

  it('deletes the task permanently', async () => {
    const { getStoredTask } = await renderTaskDetail();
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
      const { getStoredTask } = await renderTaskDetail({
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
    await renderTaskDetail(overrides);

    expect(screen.queryByRole('button', { name: /^Project/ })).toBeNull();
    expect(screen.getByText('Only its author can move it')).toBeOnTheScreen();
  });

  it('can be dropped but not deleted', async () => {
    await renderTaskDetail(overrides);

    await pressButton('Delete task');

    expect(screen.getByRole('button', { name: /^Drop/ })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^Delete permanently/ }),
    ).toBeNull();
  });
});
