import { screen } from '@testing-library/react-native';
import {
  buildErrorResponse,
  findOrCreateUser,
  SIGN_IN_CODE,
  type InMemoryServer,
} from '../../../dev/InMemoryServer';
import { TEST_TIMEZONE } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { selectCurrentUser, selectSessionStatus } from '../../redux/selectors';
import type { IdentityServices } from '../../services/IdentityServices';

const EMAIL = 'maya@example.com';
const LOCALE_FIELDS = { locale: 'en-US', timezone: TEST_TIMEZONE };

const renderSignIn = (identityServices: Partial<IdentityServices> = {}) =>
  renderApp({
    signIn: false,
    services: { ...createFakeServices(), ...identityServices },
  });

/** Adds a route that signs in, and returns a mock that records its request bodies. */
function addSignInRoute(server: InMemoryServer, method: string, path: string) {
  const recordBody = jest.fn();
  server.addPublicRoute(method, path, ({ body }) => {
    recordBody(body);
    return {
      status: 200,
      body: server.createSession(findOrCreateUser(server, { email: EMAIL })),
    };
  });
  return recordBody;
}

describe('email code', () => {
  async function requestCode(email = EMAIL) {
    const app = await renderSignIn();
    await fillField('Email address', email);
    await pressButton('Email me a code');
    return app;
  }

  it('signs in when the sixth digit is entered', async () => {
    const { getState } = await requestCode();

    await fillField('6-digit code', SIGN_IN_CODE);

    expect(selectCurrentUser(getState())?.email).toBe(EMAIL);
  });

  it('normalises spaces, case and full-width characters in the address', async () => {
    await requestCode(' Maya＠Example.com ');

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('keeps an invalid address and names the cause', async () => {
    await requestCode('maya@');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a valid email address',
    );
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('maya@');
  });

  it('reports a wrong code', async () => {
    await requestCode();

    await fillField('6-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong code');
  });

  it('reports an expired code', async () => {
    const { services } = await requestCode();
    await actAndFlush(() => services.clock.advanceBy(10 * 60_000));

    await fillField('6-digit code', SIGN_IN_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent('Code expired');
  });

  it('submits the same code again after a connection failure', async () => {
    const { services, getState } = await requestCode();
    await actAndFlush(() => services.network.setConnected(false));
    await fillField('6-digit code', SIGN_IN_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
    await actAndFlush(() => services.network.setConnected(true));

    await pressButton('Try again');

    expect(selectSessionStatus(getState())).toBe('signedIn');
  });

  it('counts down to the next code', async () => {
    const { services } = await requestCode();

    await actAndFlush(() => services.clock.advanceBy(6_000));

    expect(screen.getByText('Send a new code in 0:24')).toBeOnTheScreen();
  });

  it('restarts the countdown after sending a new code', async () => {
    const { services, server } = await requestCode();
    await actAndFlush(() => services.clock.advanceBy(30_000));

    await pressButton('Send a new code');

    expect(server.requests.map(({ path }) => path)).toEqual([
      '/auth/code',
      '/auth/code',
    ]);
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  it('reuses the sent code when the user goes back and resubmits the address', async () => {
    const { server } = await requestCode();
    await pressButton('Back');

    await pressButton('Email me a code');

    expect(server.requests).toHaveLength(1);
    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('password', () => {
  async function openPasswordSignIn() {
    const app = await renderSignIn();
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
      ...LOCALE_FIELDS,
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
});

describe('identity providers', () => {
  it('shows a button only for a configured provider', async () => {
    await renderSignIn({ requestGoogleCredential: jest.fn() });

    expect(
      screen.getByRole('button', { name: /^Continue with/ }),
    ).toHaveAccessibleName('Continue with Google');
  });

  it('signs in with the credential and the device locale', async () => {
    const credential = {
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
    };
    const { server, getState } = await renderSignIn({
      requestAppleCredential: async () => credential,
    });
    const recordBody = addSignInRoute(server, 'POST', '/auth/apple');

    await pressButton('Continue with Apple');

    expect(recordBody).toHaveBeenCalledWith({
      ...credential,
      ...LOCALE_FIELDS,
    });
    expect(selectSessionStatus(getState())).toBe('signedIn');
  });

  it('shows no error when the user cancels', async () => {
    await renderSignIn({ requestGoogleCredential: async () => null });

    await pressButton('Continue with Google');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not open the provider while offline', async () => {
    const requestGoogleCredential = jest.fn();
    const { services } = await renderSignIn({ requestGoogleCredential });
    await actAndFlush(() => services.network.setConnected(false));

    await pressButton('Continue with Google');

    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
    expect(requestGoogleCredential).not.toHaveBeenCalled();
  });
});
