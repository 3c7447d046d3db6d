import { screen } from '@testing-library/react-native';
import { flushPromises } from '../../../test/flushPromises';
import { fillField, pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { signInWithSeed } from '../../../test/startCoreRuntime';
import { selectSessionStatus, selectTasks } from '../../redux/selectors';
import { createTask } from '../../redux/thunks';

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
