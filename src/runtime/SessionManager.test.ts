import { buildOtherUser, buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import {
  launchCoreRuntime,
  restartCoreRuntime,
  signInWithSeed,
  startCoreRuntime,
} from '../../test/startCoreRuntime';
import { listServerTitles, listVisibleTitles } from '../../test/syncQueries';
import { selectSessionStatus, selectToken } from '../redux/selectors';
import { createTask, signOut } from '../redux/thunks';

it('is signed out on a new installation', async () => {
  const { getState } = await launchCoreRuntime();

  expect(selectSessionStatus(getState())).toBe('signedOut');
});

it('restores the session after a restart', async () => {
  const device = await startCoreRuntime();

  const { getState } = await restartCoreRuntime(device);

  expect(getState().session).toEqual(device.getState().session);
});

it('keeps the token out of ordinary storage', async () => {
  const { getState, services } = await startCoreRuntime();

  expect([...services.storage.values.values()].join()).not.toContain(
    selectToken(getState()),
  );
});

it('ignores a token that the keychain kept from an earlier installation', async () => {
  const device = await startCoreRuntime();
  device.services.storage.values.clear();

  const { getState } = await restartCoreRuntime(device);

  expect(selectSessionStatus(getState())).toBe('signedOut');
});

describe('when the token is unreadable at launch', () => {
  async function launchWithLockedKeychain() {
    const device = await startCoreRuntime();
    device.services.secureStorage.failsReads = true;
    return restartCoreRuntime(device);
  }

  it('does not sign out', async () => {
    const { getState } = await launchWithLockedKeychain();

    expect(selectSessionStatus(getState())).toBe('loading');
  });

  it('restores the session on foreground', async () => {
    const { getState, services } = await launchWithLockedKeychain();
    services.secureStorage.failsReads = false;

    services.appState.setForeground(true);
    await flushPromises();

    expect(selectSessionStatus(getState())).toBe('signedIn');
    expect(getState().sync.storageFailures).toEqual([]);
  });
});

describe('signing out', () => {
  it("removes all of the user's data from the device", async () => {
    const device = await startCoreRuntime({ tasks: [buildTask()] });
    const { dispatch, runtime, services } = device;
    services.network.setConnected(false);
    dispatch(createTask({ title: 'Unsent' }));
    runtime.drafts.setText('inbox', 'Draft');
    runtime.userStorage.setItem('key', 'value');

    await dispatch(signOut());
    await flushPromises();

    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(listVisibleTitles(device)).toEqual([]);
    expect(runtime.drafts.getText('inbox')).toBe('');
  });

  it('revokes and forgets the token', async () => {
    const { dispatch, getState, server, services } = await startCoreRuntime();
    const token = selectToken(getState());

    await dispatch(signOut());
    await flushPromises();

    expect(server.findUserByToken(token)).toBeUndefined();
    expect(await services.secureStorage.getAllKeys()).toEqual([]);
  });

  it('offline revokes the token after reconnecting', async () => {
    const { dispatch, getState, server, services } = await startCoreRuntime();
    const token = selectToken(getState());
    services.network.setConnected(false);
    await dispatch(signOut());
    await flushPromises();

    services.network.setConnected(true);
    await flushPromises();

    expect(server.findUserByToken(token)).toBeUndefined();
  });

  it('hides a late response from the next user', async () => {
    const device = await startCoreRuntime();
    const { dispatch, runtime, server, services } = device;
    let accountSwitch: Promise<unknown> | undefined;
    services.network.beforeResponse = () => {
      services.network.beforeResponse = null;
      accountSwitch = dispatch(signOut()).then(() =>
        signInWithSeed(runtime, server, { user: buildOtherUser() }),
      );
      return accountSwitch;
    };

    server.seedEntities({ tasks: [buildTask({ title: 'Private' })] });
    await flushPromises();
    await accountSwitch;
    await flushPromises();

    expect(listVisibleTitles(device)).toEqual([]);
  });
});

describe('a 401', () => {
  async function expireWithUnsentEdit() {
    const device = await startCoreRuntime({
      tasks: [buildTask({ title: 'Confirmed' })],
    });
    device.dispatch(createTask({ title: 'Unsent' }));
    device.server.revokeSessions();
    await flushPromises();
    return device;
  }

  it('signs the user out', async () => {
    const { getState } = await expireWithUnsentEdit();

    expect(selectSessionStatus(getState())).toBe('signedOut');
  });

  it('removes the confirmed tasks from storage', async () => {
    const { services } = await expireWithUnsentEdit();

    expect([...services.storage.values.values()].join()).not.toContain(
      'Confirmed',
    );
  });

  it("keeps unsent edits for the user's next sign-in", async () => {
    const { runtime, server } = await expireWithUnsentEdit();

    await signInWithSeed(runtime, server);

    expect(listServerTitles(server)).toEqual(['Confirmed', 'Unsent']);
  });

  it('does not give unsent edits to another user', async () => {
    const device = await expireWithUnsentEdit();

    await signInWithSeed(device.runtime, device.server, {
      user: buildOtherUser(),
    });

    expect(listVisibleTitles(device)).toEqual([]);
  });
});
