import { buildFocusSession, buildTask } from '../../../test/factories';
import { flushPromises } from '../../../test/flushPromises';
import { createFakeCoreServices } from '../../../test/services/createFakeCoreServices';
import { TEST_NOW, TEST_TODAY } from '../../../test/services/FakeClock';
import {
  restartCoreRuntime,
  startCoreRuntime,
  type TestDevice,
} from '../../../test/startCoreRuntime';
import { getFocusTimer, sumFocusedMinutes } from '../../domain/focusTimer';
import { selectDeviceId, selectFocusSessions } from '../selectors';
import {
  selectLatestFocusSession,
  selectLinkedTask,
} from '../selectors/focusSelectors';
import type { AppThunk } from '../store';
import {
  focusOnTask,
  linkFocusTask,
  pauseTimer,
  skipPhase,
  startTimer,
  stopTimer,
} from './focusThunks';

const task = buildTask();

const advanceMinutes = (minutes: number) => (device: TestDevice) =>
  device.services.clock.advanceBy(minutes * 60_000);
const toStep = (thunk: AppThunk<unknown>) => (device: TestDevice) =>
  device.dispatch(thunk);

const START = toStep(startTimer());
const PAUSE = toStep(pauseTimer());
const SKIP = toStep(skipPhase());
const STOP = toStep(stopTimer());
const FOCUS_ON_TASK = toStep(focusOnTask(task.id));
const BLOCK = [START, advanceMinutes(25)];
const BLOCK_AND_BREAK = [...BLOCK, START, advanceMinutes(5)];
const THREE_BLOCKS = [
  ...BLOCK_AND_BREAK,
  ...BLOCK_AND_BREAK,
  ...BLOCK_AND_BREAK,
];

async function runSteps(steps: ((device: TestDevice) => unknown)[]) {
  const device = await startCoreRuntime({ tasks: [task] });
  for (const runStep of steps) {
    runStep(device);
    await flushPromises();
  }
  return device;
}

const getTimer = ({ getState, services }: TestDevice) =>
  getFocusTimer(selectLatestFocusSession(getState()), services.clock.now());

const startSecondDevice = ({ services: { server, clock } }: TestDevice) =>
  startCoreRuntime({}, createFakeCoreServices({ server, clock }));

// The last column is the status, phase, remaining minutes and completed block count.
it.each([
  ['is idle at first', [], ['idle', 'focus', 25, 0]],
  [
    'counts down after Start',
    [START, advanceMinutes(10)],
    ['running', 'focus', 15, 0],
  ],
  [
    'ignores Start while running',
    [START, advanceMinutes(10), START],
    ['running', 'focus', 15, 0],
  ],
  [
    'keeps its time while paused',
    [START, advanceMinutes(10), PAUSE, advanceMinutes(60)],
    ['paused', 'focus', 15, 0],
  ],
  [
    'resumes from the paused time',
    [START, advanceMinutes(10), PAUSE, advanceMinutes(60), START],
    ['running', 'focus', 15, 0],
  ],
  [
    'waits for Start after a block',
    [...BLOCK, advanceMinutes(60)],
    ['waiting', 'shortBreak', 5, 1],
  ],
  [
    'ignores Pause after the end',
    [...BLOCK, PAUSE],
    ['waiting', 'shortBreak', 5, 1],
  ],
  [
    'waits for Start after a break',
    BLOCK_AND_BREAK,
    ['waiting', 'focus', 25, 1],
  ],
  [
    'makes the fourth break long',
    [...THREE_BLOCKS, ...BLOCK],
    ['waiting', 'longBreak', 15, 4],
  ],
  [
    'begins a new cycle after the long break',
    [...THREE_BLOCKS, ...BLOCK, START, advanceMinutes(15)],
    ['waiting', 'focus', 25, 0],
  ],
  [
    'does not count a skipped block',
    [...THREE_BLOCKS, START, SKIP],
    ['waiting', 'shortBreak', 5, 3],
  ],
  [
    'skips a break that has not started',
    [...BLOCK, SKIP],
    ['waiting', 'focus', 25, 1],
  ],
  [
    'resets the cycle on Stop in a block',
    [...BLOCK_AND_BREAK, START, STOP],
    ['idle', 'focus', 25, 0],
  ],
  [
    'resets the cycle on Stop between phases',
    [...BLOCK, STOP, START],
    ['running', 'focus', 25, 0],
  ],
  ['starts a block for a task', [FOCUS_ON_TASK], ['running', 'focus', 25, 0]],
  [
    'continues a running block for a task',
    [START, advanceMinutes(10), FOCUS_ON_TASK],
    ['running', 'focus', 15, 0],
  ],
  [
    'resumes a paused block for a task',
    [START, advanceMinutes(10), PAUSE, FOCUS_ON_TASK],
    ['running', 'focus', 15, 0],
  ],
  [
    'ends a break for a task',
    [...BLOCK, START, FOCUS_ON_TASK],
    ['running', 'focus', 25, 1],
  ],
])('the timer %s', async (_name, steps, expected) => {
  const device = await runSteps(steps);

  const { status, phase, remainingSec, completedFocusCount } = getTimer(device);
  expect([status, phase, remainingSec / 60, completedFocusCount]).toEqual(
    expected,
  );
});

it.each([
  ['include finished blocks and no breaks', [...BLOCK_AND_BREAK, ...BLOCK], 50],
  ['omit the block in progress', [START, advanceMinutes(10)], 0],
  [
    'include a stopped block up to its stop',
    [START, advanceMinutes(10), STOP],
    10,
  ],
  ['include a block that ended before Stop', [...BLOCK, STOP], 25],
  [
    'omit paused time',
    [START, advanceMinutes(4), PAUSE, advanceMinutes(9), SKIP],
    4,
  ],
  ['omit the next day', [advanceMinutes(24 * 60), ...BLOCK], 0],
])('the minutes of a day %s', async (_name, steps, expectedMinutes) => {
  const { getState, services } = await runSteps(steps);

  const sessions = selectFocusSessions(getState());
  expect(sumFocusedMinutes(sessions, TEST_TODAY, services.clock.now())).toBe(
    expectedMinutes,
  );
});

it('keeps a task that was linked before the first block through later phases', async () => {
  const device = await runSteps([
    toStep(linkFocusTask(task.id)),
    ...BLOCK_AND_BREAK,
    START,
  ]);

  expect(selectLinkedTask(device.getState())?.id).toBe(task.id);
});

it('counts a block that ended while the app was killed', async () => {
  const device = await runSteps([START]);
  device.services.clock.setTime(TEST_NOW.getTime() + 40 * 60_000);

  const restartedDevice = await restartCoreRuntime(device);

  expect(getTimer(restartedDevice)).toMatchObject({
    status: 'waiting',
    completedFocusCount: 1,
  });
});

it('starts after a session whose start is in this device’s future', async () => {
  const session = buildFocusSession({
    state: 'stopped',
    startedAt: '2027-01-14T00:00:00.000Z',
  });
  const device = await startCoreRuntime({ focusSessions: [session] });

  device.dispatch(startTimer());

  expect(getTimer(device).status).toBe('running');
});

it('assigns the end notification to the device that resumes', async () => {
  const secondDevice = await startSecondDevice(await runSteps([START, PAUSE]));

  secondDevice.dispatch(startTimer());

  const state = secondDevice.getState();
  expect(selectLatestFocusSession(state)?.deviceId).toBe(selectDeviceId(state));
});

it('keeps the later of two sessions, even if the earlier one syncs last', async () => {
  const firstDevice = await startCoreRuntime();
  const secondDevice = await startSecondDevice(firstDevice);
  firstDevice.services.network.setConnected(false);
  firstDevice.dispatch(startTimer());
  firstDevice.services.clock.advanceBy(10 * 60_000);
  secondDevice.dispatch(startTimer());
  await flushPromises();

  firstDevice.services.network.setConnected(true);
  await flushPromises();

  expect(getTimer(firstDevice).remainingSec).toBe(25 * 60);
  expect(getTimer(secondDevice)).toEqual(getTimer(firstDevice));
});
