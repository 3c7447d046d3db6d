import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  buildOtherUser,
  buildSharedProject,
  buildTask,
  buildUser,
  OTHER_USER_ID,
  TEST_USER_ID,
} from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, advanceTimers, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import * as taskCardModule from '../../components/TaskCard/TaskCard';
import { toLocalDate } from '../../domain/calendarDate';
import { selectTodayTaskIds } from '../../redux/selectors';
import { createTask } from '../../redux/thunks';
import type { Task } from '../../services/generated';
import * as reviewCardModule from './ReviewCard';

const user = buildUser();
const member = buildOtherUser();
const project = buildSharedProject(user, [member], { name: 'Home' });

/** Opens the review of two tasks. `overrides` apply to the first card. */
async function renderReview(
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
    projects: [project],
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

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

async function swipeCard(translationX: number, state: State = State.END) {
  await actAndFlush(() =>
    fireGestureHandler(getByGestureTestId('reviewCardSwipe'), [
      { state: State.ACTIVE, translationX },
      { state, translationX, velocityX: 0 },
    ]),
  );
  await advanceTimers();
}

describe('choices', () => {
  it('starts with the oldest task', async () => {
    await renderReview();

    expect(queryHeading('Call plumber')).toBeOnTheScreen();
    expect(queryHeading('1 of 2')).toBeOnTheScreen();
  });

  it.each([
    [['Today'], { status: 'scheduled', scheduledDate: TEST_TODAY }],
    [
      ['Later', 'Tomorrow'],
      { status: 'scheduled', scheduledDate: '2027-01-14' },
    ],
    [
      ['Later', 'Next week'],
      { status: 'scheduled', scheduledDate: '2027-01-18' },
    ],
    [['Later', 'Someday'], { status: 'scheduled', scheduledDate: null }],
    [['Hand off', 'Sam'], { status: 'inbox', assigneeId: OTHER_USER_ID }],
    [['Drop'], { status: 'dropped' }],
    [['Done'], { status: 'done' }],
  ])('%j saves %j', async (buttonNames, expected) => {
    const { getStoredTask } = await renderReview({ projectId: project.id });

    for (const name of buttonNames) {
      await pressButton(new RegExp(name));
    }

    expect(getStoredTask()).toMatchObject(expected);
  });

  it('schedules a day from the calendar', async () => {
    const { getStoredTask } = await renderReview();
    await pressButton('Later');

    await fireEvent.changeText(
      screen.getByLabelText('Pick a date'),
      '2027-02-01',
    );
    await actAndFlush();

    expect(getStoredTask()?.scheduledDate).toBe('2027-02-01');
  });

  it('offers the day of a later reminder', async () => {
    const { getStoredTask } = await renderReview({
      reminderAt: toLocalDate('2027-01-22', '09:00').toISOString(),
    });
    await pressButton('Later');

    await pressButton(/^Day of the reminder/);

    expect(getStoredTask()?.scheduledDate).toBe('2027-01-22');
  });

  it('disables Hand off outside a shared project and says why', async () => {
    await renderReview();

    expect(screen.getByRole('button', { name: 'Hand off' })).toBeDisabled();
    expect(screen.getByText('Hand off needs a shared project')).toBeVisible();
  });

  it('accepts the next choice while the previous card is still leaving', async () => {
    const { getState } = await renderReview();
    const todayButton = screen.getByRole('button', { name: 'Today' });

    await fireEvent.press(todayButton);
    await fireEvent.press(todayButton);

    expect(selectTodayTaskIds(getState())).toHaveLength(2);
  });

  it('announces the next card', async () => {
    await renderReview();

    await pressButton('Today');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '2 of 2: Buy paint',
    );
  });

  it('undoes every choice, also from the summary', async () => {
    const { getStoredTask } = await renderReview();
    await pressButton('Today');
    await pressButton('Drop');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(queryHeading('Call plumber')).toBeOnTheScreen();
    expect(getStoredTask()).toMatchObject({
      status: 'inbox',
      scheduledDate: null,
    });
  });
});

describe('swipes', () => {
  it('chooses Today to the right', async () => {
    const { getStoredTask } = await renderReview();

    await swipeCard(150);

    expect(getStoredTask()?.scheduledDate).toBe(TEST_TODAY);
  });

  it('asks for a date to the left', async () => {
    await renderReview();

    await swipeCard(-150);

    expect(queryHeading('When?')).toBeOnTheScreen();
  });

  it.each([
    ['short', 40, State.END],
    ['cancelled', 150, State.CANCELLED],
  ])('ignores a %s swipe', async (_description, translationX, state) => {
    const { getStoredTask } = await renderReview();

    await swipeCard(translationX, state);

    expect(getStoredTask()?.status).toBe('inbox');
  });
});

describe('keyboard shortcuts', () => {
  it.each([
    [['t'], 'scheduled'],
    [['d'], 'dropped'],
    [['d', 'u'], 'inbox'],
  ])('%j leaves the task with status %s', async (keys, status) => {
    const { services, getStoredTask } = await renderReview();

    for (const key of keys) {
      await actAndFlush(() => services.pressKey(key));
    }

    expect(getStoredTask()?.status).toBe(status);
  });

  it.each([
    ['l', 'When?'],
    ['h', 'Hand off to'],
    ['Escape', 'Inbox'],
  ])('%s shows "%s"', async (key, heading) => {
    const { services } = await renderReview({ projectId: project.id });

    await actAndFlush(() => services.pressKey(key));

    expect(queryHeading(heading)).toBeOnTheScreen();
  });
});

describe('the card', () => {
  it('stays when its project is set', async () => {
    await renderReview();
    await pressButton('Project');

    await fireEvent.press(screen.getByRole('radio', { name: /^Home/ }));
    await advanceTimers();

    expect(
      screen.getByRole('button', { name: 'Project: Home' }),
    ).toBeOnTheScreen();
  });

  it('opens Task detail', async () => {
    await renderReview();

    await pressButton('Edit task');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call plumber');
  });

  it('names the member who handed the task off', async () => {
    await renderReview({
      projectId: project.id,
      assigneeId: TEST_USER_ID,
      assignedById: OTHER_USER_ID,
    });

    expect(screen.getByText('From Sam')).toBeOnTheScreen();
  });

  it('is skipped when another device resolves it', async () => {
    const { completeElsewhere } = await renderReview();

    await completeElsewhere();

    expect(queryHeading('Buy paint')).toBeOnTheScreen();
  });

  it('closes its sheet when another device resolves it', async () => {
    const { completeElsewhere } = await renderReview();
    await pressButton('Later');

    await completeElsewhere();

    expect(queryHeading('When?')).toBeNull();
  });
});

describe('start and end', () => {
  async function finishReview() {
    await pressButton('Today');
    await pressButton('Drop');
  }

  it('counts the choices', async () => {
    await renderReview();

    await finishReview();

    expect(
      screen.getAllByRole('img').map(count => count.props['aria-label']),
    ).toEqual(['Today, 1', 'Later, 0', 'Handed off, 0', 'Dropped, 1']);
  });

  it('leads to Today', async () => {
    await renderReview();
    await finishReview();

    await pressButton('Go to Today');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Call plumber');
  });

  it('leaves a task that arrives during the review for a second pass', async () => {
    const { dispatch } = await renderReview();
    await actAndFlush(() => dispatch(createTask({ title: 'Post letter' })));
    await finishReview();

    await pressButton('Keep reviewing');

    expect(queryHeading('Post letter')).toBeOnTheScreen();
    expect(queryHeading('1 of 1')).toBeOnTheScreen();
  });

  it('has nothing to review with an empty Inbox', async () => {
    await renderApp({ path: 'review' });

    expect(queryHeading('Nothing to review')).toBeOnTheScreen();
  });

  it('starts when the first pull arrives', async () => {
    const services = createFakeServices();
    services.network.setConnected(false);
    await renderReview({}, services);
    expect(queryHeading('Your tasks haven’t loaded yet')).toBeOnTheScreen();

    await actAndFlush(() => services.network.setConnected(true));

    expect(queryHeading('Call plumber')).toBeOnTheScreen();
  });
});

describe('a choice with 10,000 tasks and no server response', () => {
  /** Half of the tasks are in the Inbox and half on Today. Both lists stay mounted beneath the review. */
  async function renderLargeReview() {
    const tasks = Array.from({ length: 10_000 }, (_, index) =>
      buildTask({
        title: `Task ${index}`,
        scheduledDate: index % 2 === 0 ? TEST_TODAY : null,
      }),
    );
    const { runtime, services } = await renderApp({ tasks, path: 'today' });
    await actAndFlush(() => runtime.links.openPath('review'));
    services.network.beforeRequest = () => new Promise(() => {});
  }

  it('shows the next card', async () => {
    await renderLargeReview();

    await fireEvent.press(screen.getByRole('button', { name: 'Today' }));

    expect(queryHeading('Task 3')).toBeOnTheScreen();
  });

  it('renders the two cards and the new Today row once each', async () => {
    const rowSpy = jest.spyOn(taskCardModule, 'TaskCard');
    const cardSpy = jest.spyOn(reviewCardModule, 'ReviewCard');
    await renderLargeReview();
    rowSpy.mockClear();
    cardSpy.mockClear();

    await fireEvent.press(screen.getByRole('button', { name: 'Today' }));
    await actAndFlush();

    expect(cardSpy.mock.calls.map(([{ task }]) => task.title)).toEqual([
      'Task 3',
      'Task 1',
    ]);
    expect(rowSpy.mock.calls.map(([{ task }]) => task.title)).toEqual([
      'Task 1',
    ]);
  });
});
