import * as fc from 'fast-check';
import { buildTask } from '../../test/factories';
import { restoreTimezone, setTimezone } from '../../test/timezone';
import type { Task } from '../services/generated';
import {
  COLUMN_IDS,
  getColumnDate,
  getColumnId,
  listRowKeys,
} from './boardColumns';
import { toCalendarDate } from './calendarDate';
import { getHorizonBoundaries } from './horizon';

const DAY_MS = 86_400_000;
const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 10 };

/** UTC arithmetic, independent of the local-time code under test. */
const addUtcDays = (date: string, dayCount: number) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

const buildScheduledTask = (
  id: string,
  scheduledDate: string | null,
  sortIndex = 0,
) => buildTask({ id, status: 'scheduled', scheduledDate, sortIndex });

/** Returns the row keys of each column that has any. */
function buildBoard(tasks: Task[], today: string) {
  const boundaries = getHorizonBoundaries(today);
  const columns = COLUMN_IDS.map(columnId => {
    const columnTasks = tasks.filter(
      task => getColumnId(task, boundaries) === columnId,
    );
    return [columnId, listRowKeys(columnId, columnTasks, boundaries)] as const;
  });
  return Object.fromEntries(
    columns.filter(([, rowKeys]) => rowKeys.length > 0),
  );
}

function getExpectedBoard(today: string, dayOffset: number | null) {
  if (dayOffset === null) {
    return { someday: ['task'] };
  }
  if (dayOffset <= 1) {
    return dayOffset === 1 ? { tomorrow: ['task'] } : { today: ['task'] };
  }
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const weekOffset = Math.floor((daysSinceMonday + dayOffset) / 7);
  const heading = ['laterThisWeek', 'nextWeek'][weekOffset] ?? 'dated';
  return { nextWeek: [heading, 'task'] };
}

describe.each([
  { timezone: 'Pacific/Pago_Pago', date: '2027-01-01', utcOffsets: [-11, -11] },
  { timezone: 'Pacific/Kiritimati', date: '2028-02-29', utcOffsets: [14, 14] },
  { timezone: 'Europe/Berlin', date: '2027-03-28', utcOffsets: [1, 2] },
  { timezone: 'America/New_York', date: '2027-11-07', utcOffsets: [-4, -5] },
  // Santiago changes its clocks at midnight.
  { timezone: 'America/Santiago', date: '2027-04-04', utcOffsets: [-3, -4] },
  { timezone: 'America/Santiago', date: '2027-09-05', utcOffsets: [-4, -3] },
  {
    timezone: 'Australia/Lord_Howe',
    date: '2027-10-03',
    utcOffsets: [10.5, 11],
  },
])(
  'in $timezone, on each day within a week of $date',
  ({ timezone, date, utcOffsets }) => {
    const days = Array.from({ length: 15 }, (_, index) =>
      addUtcDays(date, index - 7),
    );

    beforeAll(() => setTimezone(timezone));
    afterAll(restoreTimezone);

    it('runs at the expected UTC offsets', () => {
      const offsets = [days[0]!, days.at(-1)!].map(
        day => -new Date(day).getTimezoneOffset() / 60,
      );

      expect(offsets).toEqual(utcOffsets);
    });

    it('puts a scheduled task in exactly one column, under the heading of its week', () => {
      const boundaryOffsets = [
        null,
        ...Array.from({ length: 17 }, (_, index) => index - 1),
      ];
      const property = fc.property(
        fc.integer({ min: 0, max: 23 }),
        fc.integer({ min: -800, max: 800 }),
        (hour, randomOffset) => {
          for (const day of days) {
            const nowMs = new Date(`${day}T12:30`).setHours(hour);
            for (const offset of [...boundaryOffsets, randomOffset]) {
              const scheduledDate =
                offset === null ? null : addUtcDays(day, offset);
              const task = buildScheduledTask('task', scheduledDate);

              expect(buildBoard([task], toCalendarDate(nowMs))).toEqual(
                getExpectedBoard(day, offset),
              );
            }
          }
        },
      );

      fc.assert(property, {
        ...PROPERTY_OPTIONS,
        examples: [
          [0, 365],
          [23, -365],
        ],
      });
    });

    it.each(COLUMN_IDS)(
      'keeps a task that was moved to %s in that column',
      columnId => {
        const columnIds = days.map(day =>
          getColumnId(
            buildScheduledTask('task', getColumnDate(columnId, day)),
            getHorizonBoundaries(day),
          ),
        );

        expect(new Set(columnIds)).toEqual(new Set([columnId]));
      },
    );
  },
);

it.each(['inbox', 'done', 'dropped'] as const)(
  'puts a task with status %s in no column',
  status => {
    const task = buildTask({ status, scheduledDate: '2027-01-13' });

    expect(buildBoard([task], '2027-01-13')).toEqual({});
  },
);

it('orders Today by sort index, whatever the date', () => {
  const tasks = [
    buildScheduledTask('carriedOver', '2027-01-11', 2),
    buildScheduledTask('first', '2027-01-13', 1),
  ];

  expect(buildBoard(tasks, '2027-01-13').today).toEqual([
    'first',
    'carriedOver',
  ]);
});

it('orders Next week by date, then sort index, and omits an empty section', () => {
  const tasks = [
    buildScheduledTask('march', '2027-03-01', 1),
    buildScheduledTask('fridaySecond', '2027-01-15', 3),
    buildScheduledTask('fridayFirst', '2027-01-15', 2),
  ];

  expect(buildBoard(tasks, '2027-01-13').nextWeek).toEqual([
    'laterThisWeek',
    'fridayFirst',
    'fridaySecond',
    'dated',
    'march',
  ]);
});
