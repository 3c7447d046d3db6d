import { fireEvent, screen } from '@testing-library/react-native';
import { buildFocusSession, buildTask } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, advanceTimers, renderApp } from '../../../test/renderApp';
import type { FakeServices } from '../../../test/services/createFakeServices';
import { TEST_NOW, TEST_TODAY } from '../../../test/services/FakeClock';
import * as tabHeaderModule from '../../components/TabHeader/TabHeader';
import * as countdownModule from './Countdown';
import * as linkedTaskModule from './LinkedTask';
import * as timerControlsModule from './TimerControls';

const task = buildTask({
  title: 'Write report',
  status: 'scheduled',
  scheduledDate: TEST_TODAY,
});

const getButton = (name: string | RegExp) =>
  screen.getByRole('button', { name });
const openTab = (name: string) =>
  fireEvent.press(screen.getByRole('tab', { name }));
const advanceSeconds = ({ clock }: FakeServices, seconds: number) =>
  actAndFlush(() => clock.advanceBy(seconds * 1000));

const renderRunningBlock = () =>
  renderApp({
    path: 'focus',
    tasks: [task],
    focusSessions: [buildFocusSession({ taskId: task.id })],
  });

afterEach(() => jest.restoreAllMocks());

it('acceptance check 8: a block shows on the Lock Screen, survives a restart and notifies, and the break waits', async () => {
  const { services, runtime } = await renderApp({ path: 'focus' });
  const endMs = TEST_NOW.getTime() + 25 * 60_000;
  const expectedActivity = { state: 'running', endEpochSec: endMs / 1000 };

  await pressButton('Start');
  await screen.unmount();
  runtime.stop();
  await advanceSeconds(services, 10 * 60);
  expect(services.liveActivityModule.activity).toMatchObject(expectedActivity);

  await renderApp({ path: 'focus', services, signIn: false });
  expect(screen.getByRole('timer')).toHaveTextContent('15:00');

  await actAndFlush(() => services.appState.setForeground(false));
  expect(services.liveActivityModule.activity).toMatchObject(expectedActivity);
  await advanceSeconds(services, 45 * 60);
  expect(services.scheduler.alerts).toMatchObject([
    { title: 'Focus block done', alertedAtMs: endMs },
  ]);

  await actAndFlush(() => services.appState.setForeground(true));
  expect(screen.getByText('Short break')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('05:00');
  expect(getButton('Start')).toBeEnabled();
});

describe('the controls', () => {
  it('offer only Start while idle', async () => {
    await renderApp({ path: 'focus' });

    expect(getButton('Start')).toBeEnabled();
    expect(getButton('Stop')).toBeDisabled();
    expect(getButton('Skip')).toBeDisabled();
  });

  it.each([
    ['Pause', 'Paused', '23:30'],
    ['Skip', 'Time for a break', '05:00'],
    ['Stop', 'Ready when you are', '25:00'],
  ])('%s leads to "%s" at %s', async (name, statusText, countdown) => {
    const { services } = await renderRunningBlock();
    await advanceSeconds(services, 90);

    await pressButton(name);

    expect(screen.getByText(statusText)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(countdown);
  });

  it('restore the original end when Stop is undone', async () => {
    const { services } = await renderRunningBlock();
    await pressButton('Stop');
    await advanceSeconds(services, 3);

    await pressButton('Undo');

    expect(screen.getByRole('timer')).toHaveTextContent('24:57');
  });
});

describe('the countdown', () => {
  it('is the only component that a tick renders', async () => {
    const components = [
      jest.spyOn(countdownModule, 'Countdown'),
      jest.spyOn(tabHeaderModule, 'TabHeader'),
      jest.spyOn(linkedTaskModule, 'LinkedTask'),
      jest.spyOn(timerControlsModule, 'TimerControls'),
    ];
    const { services } = await renderRunningBlock();
    components.forEach(component => component.mockClear());

    await advanceSeconds(services, 1);
    await advanceSeconds(services, 1);

    expect(components.map(({ mock }) => mock.calls.length)).toEqual([
      2, 0, 0, 0,
    ]);
  });

  it('does not tick while another tab is open', async () => {
    const countdown = jest.spyOn(countdownModule, 'Countdown');
    const { services } = await renderRunningBlock();
    await openTab('Board');
    countdown.mockClear();

    await advanceSeconds(services, 60);

    expect(countdown).not.toHaveBeenCalled();
  });

  it('is current when its tab opens again', async () => {
    const { services } = await renderRunningBlock();
    await openTab('Board');
    await advanceSeconds(services, 60);

    await openTab('Focus');

    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
  });

  it('is current when the app resumes from suspension', async () => {
    const { services } = await renderRunningBlock();
    await actAndFlush(() => services.appState.setForeground(false));
    services.clock.setTime(TEST_NOW.getTime() + 20 * 60_000);

    await actAndFlush(() => services.appState.setForeground(true));

    expect(screen.getByRole('timer')).toHaveAccessibleName('5 minutes left');
  });

  it('adds a block to the minutes in the header when it reaches zero', async () => {
    const { services } = await renderRunningBlock();

    await advanceSeconds(services, 25 * 60);

    expect(screen.getByText('25 min so far today')).toBeOnTheScreen();
  });
});

describe('the linked task', () => {
  it('is picked from the open tasks', async () => {
    await renderApp({ path: 'focus', tasks: [task] });
    await pressButton('Choose a task');

    await pressButton(/Write report/);
    await advanceTimers();

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Write report');
  });

  it('is found whatever the case, accents and spaces of the query', async () => {
    await renderApp({
      path: 'focus',
      tasks: [task, buildTask({ title: 'Book café' })],
    });
    await pressButton('Choose a task');

    await fireEvent.changeText(screen.getByLabelText('Find a task'), ' CAFE ');

    expect(getButton(/Book café/)).toBeOnTheScreen();
    expect(screen.queryByText('Write report')).toBeNull();
  });

  it('is completed without stopping the timer', async () => {
    const { server } = await renderRunningBlock();

    await fireEvent.press(screen.getByRole('checkbox'));
    await advanceTimers();

    expect(server.database.tasks.get(task.id)?.status).toBe('done');
    expect(getButton('Pause')).toBeOnTheScreen();
  });

  it('is unlinked by its remove button', async () => {
    await renderRunningBlock();

    await pressButton('Remove the task from the timer');

    expect(getButton('Choose a task')).toBeOnTheScreen();
  });
});
