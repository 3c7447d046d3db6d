import { screen } from '@testing-library/react-native';
import { buildErrorResponse, SIGN_IN_CODE } from '../../../dev/InMemoryServer';
import { addSignInRoute } from '../../../test/addSignInRoute';
import { TEST_TIMEZONE } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { selectCurrentUser, selectSessionStatus } from '../../redux/selectors';
import type { IdentityServices } from '../../services/IdentityServices';

const EMAIL = 'maya@example.com';

const renderSignIn = (identityServices: Partial<IdentityServices> = {}) =>
  renderApp({
    signIn: false,
    services: { ...createFakeServices(), ...identityServices },
  });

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

  it('opens the code screen when the server has just sent a code', async () => {
    const { server } = await renderSignIn();
    server.addPublicRoute('POST', '/auth/code', () =>
      buildErrorResponse(429, 'codeAlreadySent'),
    );
    await fillField('Email address', EMAIL);

    await pressButton('Email me a code');

    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  it('reuses the sent code when the user goes back and resubmits the address', async () => {
    const { server } = await requestCode();
    await pressButton('Back');

    await pressButton('Email me a code');

    expect(server.requests).toHaveLength(1);
    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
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
      locale: 'en-US',
      timezone: TEST_TIMEZONE,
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
