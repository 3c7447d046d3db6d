import { screen } from '@testing-library/react-native';
import { buildErrorResponse, SIGN_IN_CODE } from '../../../dev/InMemoryServer';
import { addSignInRoute } from '../../../test/addSignInRoute';
import { TEST_TIMEZONE } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { selectSessionStatus } from '../../redux/selectors';

const EMAIL = 'maya@example.com';

async function openPasswordSignIn() {
  const app = await renderApp({ signIn: false });
  await fillField('Email address', EMAIL);
  await pressButton('Use a password');
  return app;
}

async function submitNewPassword(password: string) {
  await pressButton('Create or reset a password');
  await fillField('6-digit code', SIGN_IN_CODE);
  await fillField('New password', password);
  await pressButton('Save password');
}

it('signs in with the password exactly as typed', async () => {
  const { server, getState } = await openPasswordSignIn();
  const recordBody = addSignInRoute(server, 'POST', '/auth/password');
  await fillField('Password', ' Early Bird 42 ');

  await pressButton('Sign in');

  expect(recordBody).toHaveBeenCalledWith({
    email: EMAIL,
    password: ' Early Bird 42 ',
  });
  expect(selectSessionStatus(getState())).toBe('signedIn');
});

it('reveals the password on request', async () => {
  await openPasswordSignIn();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('signs in after saving a new password', async () => {
  const { server, getState } = await openPasswordSignIn();
  const recordBody = addSignInRoute(server, 'PUT', '/auth/password');

  await submitNewPassword('early bird 42');

  expect(recordBody).toHaveBeenCalledWith({
    email: EMAIL,
    code: SIGN_IN_CODE,
    password: 'early bird 42',
    locale: 'en-US',
    timezone: TEST_TIMEZONE,
  });
  expect(selectSessionStatus(getState())).toBe('signedIn');
});

it('keeps the code when the new password is refused', async () => {
  const { server } = await openPasswordSignIn();
  server.addPublicRoute('PUT', '/auth/password', () =>
    buildErrorResponse(422, 'passwordTooShort'),
  );

  await submitNewPassword('short');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at least 10 characters',
  );
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(
    SIGN_IN_CODE,
  );
});
