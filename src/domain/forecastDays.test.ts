import { buildTask } from '../../test/factories';
import { forecastDays } from './forecastDays';

const TODAY = '2027-01-29';

it('covers today and the next six dates', () => {
  expect(forecastDays([], TODAY).map(day => day.date)).toEqual([
    '2027-01-29',
    '2027-01-30',
    '2027-01-31',
    '2027-02-01',
    '2027-02-02',
    '2027-02-03',
    '2027-02-04',
  ]);
});

it('carries a task over from its date to every later day', () => {
  const days = forecastDays(
    [buildTask({ scheduledDate: '2027-01-31' })],
    TODAY,
  );

  expect(days.map(day => day.todayTasks.length)).toEqual([0, 0, 1, 1, 1, 1, 1]);
});

it('counts inbox tasks and leaves out done and Someday tasks', () => {
  const tasks = [
    buildTask({ status: 'inbox' }),
    buildTask({ status: 'done', scheduledDate: TODAY }),
    buildTask({ status: 'scheduled', scheduledDate: null }),
  ];

  expect(forecastDays(tasks, TODAY)[0]).toEqual({
    date: TODAY,
    todayTasks: [],
    inboxCount: 1,
  });
});
