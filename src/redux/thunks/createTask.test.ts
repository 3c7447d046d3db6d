import { createTestId } from '../../../test/createTestId';
import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildTag,
  buildUser,
} from '../../../test/factories';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { startCoreRuntime } from '../../../test/startCoreRuntime';
import {
  selectInboxTasks,
  selectProjects,
  selectTags,
  selectTasks,
  selectTodayTasks,
  selectUnsentCount,
} from '../selectors';
import { createTask } from './createTask';

it('shows the task in the Inbox before any request', async () => {
  const { dispatch, getState } = await startCoreRuntime();

  dispatch(createTask({ title: 'Buy paint' }));

  expect(selectInboxTasks(getState())).toMatchObject([
    { title: 'Buy paint', source: 'typed' },
  ]);
});

it('schedules a task that has a date', async () => {
  const { dispatch, getState } = await startCoreRuntime();

  dispatch(createTask({ title: 'Buy paint', scheduledDate: TEST_TODAY }));

  expect(selectTodayTasks(getState())).toHaveLength(1);
});

it('creates a project that does not exist', async () => {
  const { dispatch, getState } = await startCoreRuntime();

  dispatch(createTask({ title: 'Buy paint', projectName: 'Home' }));

  expect(selectProjects(getState())).toMatchObject([
    { id: selectTasks(getState())[0]?.projectId, name: 'Home' },
  ]);
});

describe('with a joined project of the same name', () => {
  const joinedProject = buildSharedProject(buildOtherUser(), [buildUser()]);

  it('uses it', async () => {
    const { dispatch, getState } = await startCoreRuntime({
      projects: [joinedProject],
    });

    dispatch(createTask({ title: 'Buy paint', projectName: 'HOME' }));

    expect(selectTasks(getState())[0]?.projectId).toBe(joinedProject.id);
  });

  it("prefers the user's own project", async () => {
    const ownProject = buildProject();
    const { dispatch, getState } = await startCoreRuntime({
      projects: [joinedProject, ownProject],
    });

    dispatch(createTask({ title: 'Buy paint', projectName: 'home' }));

    expect(selectTasks(getState())[0]?.projectId).toBe(ownProject.id);
  });
});

it('creates each missing tag once', async () => {
  const { dispatch, getState } = await startCoreRuntime({
    tags: [buildTag({ name: 'errand' })],
  });

  dispatch(
    createTask({ title: 'Buy paint', tagNames: ['Errand', 'shop', 'SHOP'] }),
  );

  const tags = selectTags(getState());
  expect(tags.map(tag => tag.name)).toEqual(['errand', 'shop']);
  expect(selectTasks(getState())[0]?.tagIds).toEqual(tags.map(tag => tag.id));
});

it('queues nothing when an id is replayed', async () => {
  const { dispatch, getState } = await startCoreRuntime();
  const input = { id: createTestId(), title: 'Buy paint' };
  dispatch(createTask(input));

  dispatch(createTask(input));

  expect(selectUnsentCount(getState())).toBe(1);
});

it('normalises a pasted title', async () => {
  const { dispatch, getState } = await startCoreRuntime();

  dispatch(createTask({ title: ' Cafe\u0301\n\t🌞\0 list\uD800 ' }));

  expect(selectTasks(getState())[0]?.title).toBe('Café 🌞 list');
});

it.each([
  ['titleRequired', { title: '  ', projectName: 'Home' }],
  ['titleTooLong', { title: 'a'.repeat(501) }],
  ['notesTooLong', { title: 'Paint', notes: 'a'.repeat(20_001) }],
  ['projectNameTooLong', { title: 'Paint', projectName: 'a'.repeat(61) }],
  [
    'tagNameTooLong',
    { title: 'Paint', projectName: 'Home', tagNames: ['a'.repeat(41)] },
  ],
])('refuses with %s and queues nothing', async (errorCode, input) => {
  const { dispatch, getState } = await startCoreRuntime();

  expect(dispatch(createTask(input))).toEqual({ ok: false, errorCode });
  expect(selectUnsentCount(getState())).toBe(0);
});
