import { fireEvent, screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../../dev/InMemoryServer';
import { buildUser } from '../../../test/factories';
import { flushPromises } from '../../../test/flushPromises';
import { fillField, pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { signInWithSeed } from '../../../test/startCoreRuntime';
import {
  selectAppearance,
  selectSessionStatus,
  selectTasks,
} from '../../redux/selectors';
import { createTask } from '../../redux/thunks';

const USER = buildUser();

const renderSettings = () => renderApp({ path: 'settings' });

describe('inbox address', () => {
  it('is copied on press', async () => {
    const { services } = await renderSettings();

    await pressButton(`Copy ${USER.inboxAddress}`);

    expect(services.copiedTexts).toEqual([USER.inboxAddress]);
  });

  it('is replaced after confirmation', async () => {
    const { server } = await renderSettings();
    server.addRoute('POST', '/inbox-address/regenerate', ({ user }) => {
      const body = { ...user, inboxAddress: 'n4v6c8z2ys@in.sunup.example' };
      server.seedEntities({ users: [body] });
      return { status: 200, body };
    });
    await pressButton('Get a new address');

    await pressButton('Replace address');

    expect(screen.getByText('n4v6c8z2ys@in.sunup.example')).toBeOnTheScreen();
  });

  it('cannot be replaced offline', async () => {
    const { services } = await renderSettings();
    await actAndFlush(() => services.network.setConnected(false));
    await pressButton('Get a new address');

    await pressButton('Replace address');

    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  });
});

it('applies the chosen appearance', async () => {
  const { getState } = await renderSettings();
  await pressButton(/^Appearance/);

  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(selectAppearance(getState())).toBe('dark');
});

describe('display name', () => {
  async function saveName(name: string) {
    await pressButton(/maya@example.com/);
    await fillField('Name', name);
    await pressButton('Save');
  }

  it('is synced without surplus spaces', async () => {
    const { server } = await renderSettings();

    await saveName(' Maya  Lind ');

    expect(server.database.users.get(USER.id)?.displayName).toBe('Maya Lind');
  });

  it('cannot be blank', async () => {
    await renderSettings();

    await saveName('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });
});

it('offers to change the password once one is saved', async () => {
  const { server } = await renderSettings();
  server.addRoute('PUT', '/auth/password', ({ token }) => {
    const user = { ...USER, hasPassword: true };
    server.seedEntities({ users: [user] });
    return { status: 200, body: { token, user } };
  });
  await pressButton('Create a password');
  await pressButton('Email me a code');
  await fillField('6-digit code', SIGN_IN_CODE);
  await fillField('New password', 'early bird 42');

  await pressButton('Save password');

  expect(
    screen.getByRole('button', { name: 'Change password' }),
  ).toBeOnTheScreen();
});

describe('sign-out with unsent edits', () => {
  async function openSignOutSheet() {
    const app = await renderSettings();
    await actAndFlush(() => {
      app.services.network.setConnected(false);
      app.dispatch(createTask({ title: 'Buy paint' }));
      app.dispatch(createTask({ title: 'Call plumber' }));
    });
    await pressButton('Sign out');
    return app;
  }

  it('warns with their count', async () => {
    await openSignOutSheet();

    expect(screen.getByText(/^2 changes haven’t synced yet/)).toBeOnTheScreen();
  });

  it('ends the session after confirmation', async () => {
    const { getState } = await openSignOutSheet();

    await pressButton('Discard and sign out');

    expect(selectSessionStatus(getState())).toBe('signedOut');
  });
});

describe('account deletion', () => {
  async function enterConfirmation(text: string) {
    const app = await renderApp({ path: 'settings/delete-account' });
    app.server.addRoute('DELETE', '/account', () => {
      app.server.revokeSessions();
      return { status: 204 };
    });
    await fillField('Type DELETE to confirm', text);
    return app;
  }

  it.each(['', 'DELET', 'DELETE ME'])(
    'is disabled with the text "%s"',
    async text => {
      await enterConfirmation(text);

      expect(
        screen.getByRole('button', { name: 'Delete my account' }),
      ).toBeDisabled();
    },
  );

  it.each(['DELETE', 'Delete ', 'ＤＥＬＥＴＥ'])(
    'signs out with the text "%s"',
    async text => {
      const { getState } = await enterConfirmation(text);

      await pressButton('Delete my account');

      expect(selectSessionStatus(getState())).toBe('signedOut');
    },
  );

  it('keeps the session and names the cause while offline', async () => {
    const { services, getState } = await enterConfirmation('DELETE');
    await actAndFlush(() => services.network.setConnected(false));

    await pressButton('Delete my account');

    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
    expect(selectSessionStatus(getState())).toBe('signedIn');
  });

  it('erases unsent edits when the revocation arrives before the response', async () => {
    const { services, server, runtime, dispatch, getState } =
      await enterConfirmation('DELETE');
    server.addRoute('POST', '/sync', () => ({ status: 503 }));
    await actAndFlush(() => dispatch(createTask({ title: 'Buy paint' })));
    services.network.beforeResponse = async ({ path }) => {
      if (path === '/account') {
        await flushPromises();
      }
    };

    await pressButton('Delete my account');

    await actAndFlush(() => signInWithSeed(runtime, server));
    expect(selectTasks(getState())).toEqual([]);
  });
});
