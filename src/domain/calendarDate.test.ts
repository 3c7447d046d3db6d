import {
  addDays,
  getIsoWeekday,
  toCalendarDate,
  toLocalDate,
} from './calendarDate';

it.each([
  [new Date(2027, 0, 13, 0, 0), '2027-01-13'],
  [new Date(2027, 0, 13, 23, 59), '2027-01-13'],
])('toCalendarDate(%s) is the local date %s', (instant, expected) => {
  expect(toCalendarDate(instant.toISOString())).toBe(expected);
});

it('toLocalDate reads the date and time in the local timezone', () => {
  expect(toLocalDate('2027-01-13', '07:30')).toEqual(
    new Date(2027, 0, 13, 7, 30),
  );
});

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-11-01', -1, '2027-10-31'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it.each([
  ['2027-01-11', 1],
  ['2027-01-17', 7],
])('getIsoWeekday(%s) is %i', (date, expected) => {
  expect(getIsoWeekday(date)).toBe(expected);
});
