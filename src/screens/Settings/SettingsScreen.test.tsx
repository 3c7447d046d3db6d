import { fireEvent, screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../../dev/InMemoryServer';
import { buildUser } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { selectAppearance, selectSessionStatus } from '../../redux/selectors';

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

it('signs out after confirmation', async () => {
  const { getState } = await renderSettings();
  await pressButton('Sign out');

  await actAndFlush(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );

  expect(selectSessionStatus(getState())).toBe('signedOut');
});
