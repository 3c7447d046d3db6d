import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, advanceTimers, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { toLocalDate } from '../../domain/calendarDate';
import { selectFocusSessions } from '../../redux/selectors';
import type { Task } from '../../services/generated';

const TITLES = ['Call plumber', 'Buy paint', 'Post letter'];

/** Opens Today with three tasks. Each of `overrides` applies to the task at the same index. */
async function renderToday(...overrides: Partial<Task>[]) {
  const tasks = TITLES.map((title, index) =>
    buildTask({
      title,
      scheduledDate: TEST_TODAY,
      sortIndex: index,
      ...overrides[index],
    }),
  );
  const app = await renderApp({ tasks, path: 'today' });
  const getStoredTask = (title: string) =>
    [...app.server.database.tasks.values()].find(task => task.title === title);
  return { ...app, getStoredTask };
}

const listRowTitles = () =>
  screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);

async function pressCheckbox(name: string) {
  await fireEvent.press(screen.getByRole('checkbox', { name }));
  await actAndFlush();
}

async function performRowAction(name: string, actionName: string) {
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await actAndFlush();
}

describe('checkbox', () => {
  it('keeps a checked row in place for a moment', async () => {
    await renderToday();

    await pressCheckbox('Call plumber');

    expect(
      screen.getByRole('checkbox', { name: 'Call plumber' }),
    ).toBeChecked();
    expect(listRowTitles()).toEqual(TITLES);
  });

  it('then moves the row to the Done section', async () => {
    await renderToday();

    await pressCheckbox('Call plumber');
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Done · 1' })).toBeOnTheScreen();
    expect(listRowTitles()).toEqual([
      'Buy paint',
      'Post letter',
      'Call plumber',
    ]);
  });

  it('cancels on a second tap', async () => {
    const { getStoredTask } = await renderToday();
    await pressCheckbox('Call plumber');

    await pressCheckbox('Call plumber');
    await advanceTimers();

    expect(getStoredTask('Call plumber')?.status).toBe('scheduled');
  });

  it('completes at once when the row unmounts', async () => {
    const { getStoredTask } = await renderToday();
    await pressCheckbox('Call plumber');

    await screen.unmount();
    await actAndFlush();

    expect(getStoredTask('Call plumber')?.status).toBe('done');
  });

  it('completes at once when the app enters the background', async () => {
    const { services, getStoredTask } = await renderToday();
    await pressCheckbox('Call plumber');

    await actAndFlush(() => services.appState.setForeground(false));

    expect(getStoredTask('Call plumber')?.status).toBe('done');
  });

  it.each([
    ['Undo', () => pressButton('Undo')],
    ['its checkbox', () => pressCheckbox('Call plumber')],
  ])(
    'returns a done task to its position through %s',
    async (_description, reopenTask) => {
      await renderToday();
      await pressCheckbox('Call plumber');
      await advanceTimers();

      await reopenTask();

      expect(listRowTitles()).toEqual(TITLES);
    },
  );
});

describe('row actions', () => {
  it.each([
    ['moveUp', ['Buy paint', 'Call plumber', 'Post letter']],
    ['moveDown', ['Call plumber', 'Post letter', 'Buy paint']],
  ])('%s moves the row by one position', async (actionName, expected) => {
    await renderToday();

    await performRowAction('Buy paint', actionName);

    expect(listRowTitles()).toEqual(expected);
  });

  it('does not offer Move up on the first row', async () => {
    await renderToday();

    expect(
      screen.getByRole('button', { name: 'Call plumber' }).props
        .accessibilityActions,
    ).toEqual([
      { name: 'reschedule', label: 'Reschedule' },
      { name: 'remind', label: 'Remind' },
      { name: 'focus', label: 'Focus' },
      { name: 'moveDown', label: 'Move down' },
    ]);
  });

  it('reschedules a task', async () => {
    const { getStoredTask } = await renderToday();
    await performRowAction('Buy paint', 'reschedule');

    await pressButton(/^Tomorrow/);

    expect(getStoredTask('Buy paint')?.scheduledDate).toBe('2027-01-14');
  });

  it('starts a focus block on the task', async () => {
    const { getState, getStoredTask } = await renderToday();

    await performRowAction('Buy paint', 'focus');

    expect(selectFocusSessions(getState())).toMatchObject([
      { state: 'running', taskId: getStoredTask('Buy paint')?.id },
    ]);
  });

  it('opens the reminder sheet', async () => {
    await renderToday();

    await performRowAction('Buy paint', 'remind');

    expect(
      screen.getByRole('heading', { name: 'Remind me' }),
    ).toBeOnTheScreen();
  });
});

describe('carried-over tasks', () => {
  it('are marked at midnight', async () => {
    const { services } = await renderToday();

    await actAndFlush(() =>
      services.clock.advanceTo(toLocalDate('2027-01-14', '00:01')),
    );

    expect(screen.getAllByText('Carried over')).toHaveLength(3);
  });

  it('are rescheduled together', async () => {
    await renderToday(
      { scheduledDate: '2027-01-11' },
      { scheduledDate: '2027-01-12' },
    );
    await pressButton('Reschedule all');

    await pressButton(/^Tomorrow/);

    expect(listRowTitles()).toEqual(['Post letter']);
    expect(screen.getByText('2 tasks moved to Tomorrow')).toBeOnTheScreen();
  });
});

describe('header', () => {
  it('counts the open and done tasks', async () => {
    await renderToday();

    await pressCheckbox('Call plumber');
    await advanceTimers();

    expect(screen.getByText('2 to go')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '1 of 3 done' })).toBeOnTheScreen();
  });

  it('shows the following reminder once one has passed', async () => {
    const { services } = await renderToday(
      { reminderAt: toLocalDate(TEST_TODAY, '09:01').toISOString() },
      { reminderAt: toLocalDate(TEST_TODAY, '10:30').toISOString() },
    );

    await actAndFlush(() => services.clock.advanceBy(60_000));

    expect(screen.getByText(/^Next reminder at 10:30/)).toBeOnTheScreen();
  });
});

it('adds a captured task at the end', async () => {
  await renderToday();
  await fireEvent.changeText(screen.getByLabelText('New task'), 'Water plants');

  await fireEvent(screen.getByLabelText('New task'), 'submitEditing');
  await advanceTimers();

  expect(listRowTitles()).toEqual([...TITLES, 'Water plants']);
});

describe('without open tasks', () => {
  it('leads to the review', async () => {
    await renderApp({ tasks: [buildTask()], path: 'today' });
    expect(
      screen.getByText('Nothing planned — review your inbox'),
    ).toBeOnTheScreen();

    await pressButton('Review 1 task');

    expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
  });

  it('says that everything is done', async () => {
    await renderToday();

    for (const title of TITLES) {
      await pressCheckbox(title);
    }
    await advanceTimers();

    expect(screen.getByText('That’s everything for today')).toBeOnTheScreen();
  });

  it('shows a skeleton until the first pull', async () => {
    const services = createFakeServices();
    services.network.beforeRequest = () => new Promise(() => {});

    await renderApp({ services, path: 'today' });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });
});
