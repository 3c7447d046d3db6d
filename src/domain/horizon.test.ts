import { getHorizon, getHorizonBoundaries, getNextWeekDate } from './horizon';

const MONDAY = '2027-01-11';
const WEDNESDAY = '2027-01-13';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';

it.each([
  [null, 'someday'],
  ['2027-01-12', 'today'],
  ['2027-01-13', 'today'],
  ['2027-01-14', 'tomorrow'],
  ['2027-01-17', 'laterThisWeek'],
  ['2027-01-18', 'nextWeek'],
  ['2027-01-24', 'nextWeek'],
  ['2027-01-25', 'dated'],
])('on a Wednesday, the horizon of %s is %s', (date, expected) => {
  expect(getHorizon(date, getHorizonBoundaries(WEDNESDAY))).toBe(expected);
});

it('on a Sunday, Monday is tomorrow rather than next week', () => {
  expect(getHorizon('2027-01-18', getHorizonBoundaries(SUNDAY))).toBe(
    'tomorrow',
  );
});

it.each([
  [MONDAY, '2027-01-18'],
  [SATURDAY, '2027-01-18'],
  [SUNDAY, '2027-01-19'],
])('on %s, Next week sets %s', (today, expected) => {
  expect(getNextWeekDate(today)).toBe(expected);
});
