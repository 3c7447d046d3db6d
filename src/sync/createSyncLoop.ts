import type { Clock } from '../services/CoreServices';
import { SerialLoop } from '../services/SerialLoop';
import { getRetryDelayMs } from './getRetryDelayMs';

/** Bounds the delay of a change whose WebSocket notification is lost. */
const POLL_INTERVAL_MS = 60_000;

/**
 * Runs sync cycles on request, after a failure and periodically.
 * `runCycle` resolves with whether it succeeded, and never rejects.
 */
export function createSyncLoop(
  clock: Clock,
  runCycle: () => Promise<boolean>,
): SerialLoop<boolean> {
  let failureCount = 0;
  return new SerialLoop(clock, {
    runOnce: runCycle,
    stoppedResult: false,
    getDelayMs(hasSucceeded) {
      failureCount = hasSucceeded ? 0 : failureCount + 1;
      return hasSucceeded ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount);
    },
  });
}
