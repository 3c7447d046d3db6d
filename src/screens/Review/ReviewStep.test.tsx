import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { OTHER_USER_ID, TEST_USER_ID } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, advanceTimers } from '../../../test/renderApp';
import {
  renderReview,
  sharedProject,
} from '../../../test/screens/renderReview';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { toLocalDate } from '../../domain/calendarDate';
import { selectTodayTaskIds } from '../../redux/selectors';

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
    const { getStoredTask } = await renderReview({
      projectId: sharedProject.id,
    });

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
    const { services } = await renderReview({ projectId: sharedProject.id });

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
      projectId: sharedProject.id,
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
