import { buildTask } from '../../test/factories';
import { getSectionName, groupIntoSections } from './taskSections';

const TODAY = '2027-01-13';

it.each([
  [{ status: 'inbox' }, 'inbox'],
  [{ scheduledDate: '2027-01-12' }, 'today'],
  [{ scheduledDate: TODAY }, 'today'],
  [{ scheduledDate: '2027-01-14' }, 'upcoming'],
  [{ status: 'scheduled' }, 'someday'],
  [{ status: 'done', scheduledDate: TODAY }, 'done'],
  [{ status: 'dropped' }, 'dropped'],
] as const)('a task with %j is in the section %s', (fields, expectedName) => {
  expect(getSectionName(buildTask(fields), TODAY)).toBe(expectedName);
});

it('sorts upcoming tasks by date', () => {
  const later = buildTask({ scheduledDate: '2027-03-01' });
  const sooner = buildTask({ scheduledDate: '2027-02-01' });

  expect(groupIntoSections([later, sooner], TODAY)).toEqual([
    { name: 'upcoming', tasks: [sooner, later] },
  ]);
});

it('sorts done tasks by latest completion', () => {
  const earlier = buildTask({
    status: 'done',
    completedAt: '2027-01-10T08:00:00.000Z',
  });
  const latest = buildTask({
    status: 'done',
    completedAt: '2027-01-12T08:00:00.000Z',
  });

  expect(groupIntoSections([earlier, latest], TODAY)).toEqual([
    { name: 'done', tasks: [latest, earlier] },
  ]);
});
