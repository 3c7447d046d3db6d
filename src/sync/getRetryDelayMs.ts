const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns the exponential backoff after `failureCount` (1 or more) consecutive failures. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}
