import { buildTask } from '../../test/factories';
import {
  getInitialReminderDate,
  getReminderPresets,
  getTomorrowFields,
} from './reminderTimes';

/** A date-time without an offset is in the local timezone. */
const toDate = (dayAndTime: string) => new Date(`2027-01-${dayAndTime}`);

it.each([
  ['13T07:32:40', null, ['13T08:32', '13T18:00', '14T09:00']],
  ['13T17:00', null, ['13T18:00', '14T09:00', '14T18:00']],
  ['13T23:30', null, ['14T00:30', '14T09:00', '14T18:00']],
  ['13T07:32', '2027-01-20', ['13T08:32', '13T18:00', '20T09:00']],
])(
  'at %s, a task dated %s has the presets %j',
  (now, scheduledDate, expected) => {
    const presets = getReminderPresets(toDate(now).getTime(), scheduledDate);

    expect(presets.map(preset => preset.date)).toEqual(expected.map(toDate));
  },
);

it.each([
  [
    'a future reminder',
    { reminderAt: toDate('15T11:15').toISOString() },
    '15T11:15',
  ],
  [
    'a past reminder',
    { reminderAt: toDate('12T11:15').toISOString() },
    '13T10:00',
  ],
  ['a later day', { scheduledDate: '2027-01-20' }, '20T09:00'],
])(
  'for a task with %s, the initial choice is in the future',
  (_case, fields, expected) => {
    expect(
      getInitialReminderDate(buildTask(fields), toDate('13T09:00').getTime()),
    ).toEqual(toDate(expected));
  },
);

it('leaves an inbox task in the Inbox when its reminder moves to tomorrow', () => {
  const task = buildTask({ reminderAt: toDate('13T10:30').toISOString() });

  expect(getTomorrowFields(task, toDate('13T12:00').getTime())).toEqual({
    reminderAt: toDate('14T10:30').toISOString(),
  });
});
