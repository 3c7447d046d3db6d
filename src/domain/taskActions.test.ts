import { buildTask } from '../../test/factories';
import { TEST_NOW, TEST_TODAY } from '../../test/services/FakeClock';
import { toLocalDate } from './calendarDate';
import {
  getProjectChangeFields,
  getReopenFields,
  getScheduleFields,
} from './taskActions';

const NOW_MS = TEST_NOW.getTime();
const YESTERDAY = '2027-01-12';
const FRIDAY = '2027-01-15';
const SUMMER_DAY = '2027-07-01';

const toInstant = (date: string, time: string) =>
  toLocalDate(date, time).toISOString();

describe('getScheduleFields', () => {
  it('sends a null date for Someday although the task has none', () => {
    expect(getScheduleFields(buildTask(), null, NOW_MS)).toEqual({
      status: 'scheduled',
      scheduledDate: null,
    });
  });

  it('sends no status for a task that is already scheduled', () => {
    const task = buildTask({ scheduledDate: TEST_TODAY });

    expect(getScheduleFields(task, FRIDAY, NOW_MS)).toEqual({
      scheduledDate: FRIDAY,
    });
  });

  it.each([
    ['on the previous date', TEST_TODAY],
    ['of today on a carried-over task', YESTERDAY],
  ])(
    'moves a reminder %s to the same wall-clock time',
    (_name, scheduledDate) => {
      const task = buildTask({
        scheduledDate,
        reminderAt: toInstant(TEST_TODAY, '17:45'),
      });

      const { reminderAt } = getScheduleFields(task, SUMMER_DAY, NOW_MS);

      expect(reminderAt).toBe(toInstant(SUMMER_DAY, '17:45'));
    },
  );

  it.each([
    ['is on another date', toInstant(SUMMER_DAY, '17:45'), TEST_TODAY],
    ['would move into the past', toInstant(FRIDAY, '08:00'), TEST_TODAY],
    ['has no date to move to', toInstant(FRIDAY, '17:45'), null],
  ])('leaves a reminder that %s', (_name, reminderAt, date) => {
    const task = buildTask({ scheduledDate: FRIDAY, reminderAt });

    expect(getScheduleFields(task, date, NOW_MS)).toEqual({
      scheduledDate: date,
    });
  });
});

it.each([
  [FRIDAY, 'scheduled'],
  [null, 'inbox'],
])('a done task with date %s reopens as %s', (scheduledDate, status) => {
  const task = buildTask({ status: 'done', scheduledDate });

  expect(getReopenFields(task)).toEqual({ status });
});

it('moving a task out of its project clears the assignee', () => {
  const task = buildTask({ projectId: 'home', assigneeId: 'sam' });

  expect(getProjectChangeFields(task, 'work')).toEqual({
    projectId: 'work',
    assigneeId: null,
  });
});
