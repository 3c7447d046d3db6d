import { uses24HourClock } from './uses24HourClock';

it.each([
  ['de-DE', true],
  ['en-GB', true],
  ['en-US', false],
  ['en-CA', false],
  ['ko-KR', false],
])('reads the 24-hour convention of %s as %s', (languageTag, expected) => {
  expect(uses24HourClock(languageTag)).toBe(expected);
});
