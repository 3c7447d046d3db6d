import { flushPromises } from '../../test/flushPromises';
import { FakeClock } from '../../test/services/FakeClock';
import { createSyncLoop } from './createSyncLoop';

/** Runs a loop for `durationSec` and returns the second at which each cycle started. */
async function recordCycleTimes(
  durationSec: number,
  isSuccessful: (timeSec: number) => boolean,
) {
  const clock = new FakeClock(0);
  const cycleTimesSec: number[] = [];
  const loop = createSyncLoop(clock, async () => {
    cycleTimesSec.push(clock.now() / 1000);
    return isSuccessful(clock.now() / 1000);
  });
  await loop.requestRun();
  for (let second = 0; second < durationSec; second++) {
    clock.advanceBy(1000);
    await flushPromises();
  }
  return cycleTimesSec;
}

it('doubles the retry delay up to 30 s', async () => {
  expect(await recordCycleTimes(100, () => false)).toEqual([
    0, 1, 3, 7, 15, 31, 61, 91,
  ]);
});

it('resets the retry delay after a success', async () => {
  expect(await recordCycleTimes(64, timeSec => timeSec === 3)).toEqual([
    0, 1, 3, 63, 64,
  ]);
});

it('polls every minute', async () => {
  expect(await recordCycleTimes(120, () => true)).toEqual([0, 60, 120]);
});

it('answers all requests made during a cycle with one more cycle', async () => {
  const runCycle = jest.fn(() => flushPromises().then(() => true));
  const loop = createSyncLoop(new FakeClock(), runCycle);
  loop.requestRun();
  await Promise.resolve();

  await Promise.all([loop.requestRun(), loop.requestRun(), loop.requestRun()]);

  expect(runCycle).toHaveBeenCalledTimes(2);
});

it('runs no cycle after it is stopped', async () => {
  const runCycle = jest.fn(async () => true);
  const loop = createSyncLoop(new FakeClock(), runCycle);

  loop.stop();
  await loop.requestRun();

  expect(runCycle).not.toHaveBeenCalled();
});
