import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, advanceTimers } from '../../../test/renderApp';
import {
  listRowTitles,
  pressCheckbox,
  renderToday,
  TITLES,
} from '../../../test/screens/renderToday';
import { selectFocusSessions } from '../../redux/selectors';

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

  it('moves a checked row to the Done section after the delay', async () => {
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
