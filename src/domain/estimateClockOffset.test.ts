import { estimateClockOffset } from './estimateClockOffset';

const ROUND_TRIP = { requestTimeMs: 1_000, responseTimeMs: 1_400 };

it('keeps an offset that fits the round trip', () => {
  expect(estimateClockOffset(0, { ...ROUND_TRIP, serverTimeMs: 1_050 })).toBe(
    0,
  );
});

it('otherwise measures from the middle of the round trip', () => {
  expect(estimateClockOffset(0, { ...ROUND_TRIP, serverTimeMs: 61_200 })).toBe(
    60_000,
  );
});
