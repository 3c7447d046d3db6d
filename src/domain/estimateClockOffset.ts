interface ClockSample {
  serverTimeMs: number;
  /** Device times between which the server read its clock. */
  requestTimeMs: number;
  responseTimeMs: number;
}

/** Returns server time minus device time. An offset that fits the sample is kept, so latency adds no jitter. */
export function estimateClockOffset(
  currentOffsetMs: number,
  { serverTimeMs, requestTimeMs, responseTimeMs }: ClockSample,
): number {
  const minOffsetMs = serverTimeMs - responseTimeMs;
  const maxOffsetMs = serverTimeMs - requestTimeMs;
  return minOffsetMs <= currentOffsetMs && currentOffsetMs <= maxOffsetMs
    ? currentOffsetMs
    : Math.round((minOffsetMs + maxOffsetMs) / 2);
}
