import { buildTask } from '../../test/factories';
import { toLocalDate } from './calendarDate';
import { findNextReminderToday, getReminderDelay } from './upcomingReminder';

const getInstant = (time: string, date = '2027-01-13') =>
  toLocalDate(date, time).toISOString();
const NOW_MS = Date.parse(getInstant('09:00'));

describe('findNextReminderToday', () => {
  it('returns the earliest reminder that is still to come', () => {
    const tasks = ['15:00', '08:00', '10:30'].map(time =>
      buildTask({ reminderAt: getInstant(time) }),
    );

    expect(findNextReminderToday(tasks, NOW_MS)).toBe(getInstant('10:30'));
  });

  it.each([
    ['on a later day', { reminderAt: getInstant('10:30', '2027-01-14') }],
    ['of a done task', { reminderAt: getInstant('10:30'), status: 'done' }],
  ] as const)('ignores a reminder %s', (_description, fields) => {
    expect(findNextReminderToday([buildTask(fields)], NOW_MS)).toBeNull();
  });
});

describe('getReminderDelay', () => {
  it.each([
    ['09:00', '2027-01-13', null],
    ['09:59', '2027-01-13', { unit: 'minute', count: 59 }],
    ['10:00', '2027-01-13', { unit: 'hour', count: 1 }],
    ['11:58', '2027-01-13', { unit: 'hour', count: 3 }],
    ['08:45', '2027-01-14', { unit: 'day', count: 1 }],
  ])('from 09:00 until %s on %s is %j', (time, date, expected) => {
    expect(getReminderDelay(getInstant(time, date), NOW_MS)).toEqual(expected);
  });
});
