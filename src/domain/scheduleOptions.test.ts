import { toLocalDate } from './calendarDate';
import { listScheduleOptions } from './scheduleOptions';

const WEDNESDAY = '2027-01-13';
const getMorning = (date: string) => toLocalDate(date, '09:00').toISOString();

it('gives each quick option its date', () => {
  expect(listScheduleOptions(WEDNESDAY, null)).toEqual([
    { id: 'today', date: '2027-01-13' },
    { id: 'tomorrow', date: '2027-01-14' },
    { id: 'nextWeek', date: '2027-01-18' },
    { id: 'someday', date: null },
  ]);
});

it('lists the day of a later reminder first', () => {
  expect(listScheduleOptions(WEDNESDAY, getMorning('2027-01-22'))[0]).toEqual({
    id: 'reminderDay',
    date: '2027-01-22',
  });
});

it.each(['2027-01-12', WEDNESDAY])('ignores a reminder on %s', date => {
  expect(listScheduleOptions(WEDNESDAY, getMorning(date))).toEqual(
    listScheduleOptions(WEDNESDAY, null),
  );
});
