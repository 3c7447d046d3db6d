import { getDaysUntilPurge } from './getDaysUntilPurge';

it.each([
  ['2027-01-01T07:59:00Z', 30],
  ['2027-01-02T07:59:00Z', 30],
  ['2027-01-02T08:00:00Z', 29],
  ['2027-01-30T09:00:00Z', 1],
  ['2027-02-05T08:00:00Z', 1],
])(
  'at %s a task dropped on 1 January at 08:00 has %i days left',
  (now, expectedDays) => {
    expect(getDaysUntilPurge('2027-01-01T08:00:00Z', Date.parse(now))).toBe(
      expectedDays,
    );
  },
);
