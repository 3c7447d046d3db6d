import { buildTask, OTHER_USER_ID, TEST_USER_ID } from '../../test/factories';
import { TEST_TODAY } from '../../test/services/FakeClock';
import { getReviewOutcome } from './reviewOutcome';

it.each([
  [{ status: 'inbox' }, null],
  [{ status: 'scheduled', scheduledDate: TEST_TODAY }, 'today'],
  [{ status: 'scheduled', scheduledDate: '2027-02-01' }, 'later'],
  [{ status: 'scheduled', scheduledDate: null }, 'later'],
  [{ status: 'inbox', assigneeId: OTHER_USER_ID }, 'handedOff'],
  [{ status: 'done', assigneeId: OTHER_USER_ID }, 'handedOff'],
  [{ status: 'dropped' }, 'dropped'],
  [{ status: 'done' }, 'done'],
] as const)('the outcome of %j is %s', (fields, expected) => {
  expect(getReviewOutcome(buildTask(fields), TEST_USER_ID, TEST_TODAY)).toBe(
    expected,
  );
});
