import { startCoreRuntime } from '../../../test/startCoreRuntime';
import { selectCurrentUser } from '../selectors';
import { updateUser } from './updateUser';

it('shows a trimmed display name at once', async () => {
  const { dispatch, getState } = await startCoreRuntime();

  dispatch(updateUser({ displayName: ' Maya  Lind ' }));

  expect(selectCurrentUser(getState())?.displayName).toBe('Maya Lind');
});

it.each([
  ['nameRequired', ' '],
  ['displayNameTooLong', 'a'.repeat(81)],
])('refuses a display name with %s', async (errorCode, displayName) => {
  const { dispatch } = await startCoreRuntime();

  expect(dispatch(updateUser({ displayName }))).toEqual({
    ok: false,
    errorCode,
  });
});
