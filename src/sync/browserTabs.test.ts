import { buildOtherUser, buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import { createFakeCoreServices } from '../../test/services/createFakeCoreServices';
import {
  launchCoreRuntime,
  signInWithSeed,
  startCoreRuntime,
} from '../../test/startCoreRuntime';
import {
  listPushRequests,
  listServerTitles,
  listVisibleTitles,
} from '../../test/syncQueries';
import {
  selectAppearance,
  selectSessionStatus,
  selectUnsentCount,
  selectUserId,
} from '../redux/selectors';
import { createTask, setAppearance, signOut } from '../redux/thunks';
import type { TabCoordinator } from '../services/CoreServices';
import { Emitter } from '../services/Emitter';

/** Opens two signed-in tabs that share storage, locks and a broadcast channel. */
async function openTabs({ isConnected = true } = {}) {
  const browser = createFakeCoreServices();
  const channel = new Emitter<TabCoordinator>();

  function createTabServices() {
    const tabs: TabCoordinator = {
      runExclusive: browser.tabs.runExclusive,
      broadcastStorageChange: () => channel.emit(tabs),
      subscribe: listener =>
        channel.subscribe(sender => sender !== tabs && listener()),
    };
    return createFakeCoreServices({ ...browser, tabs });
  }

  const first = await startCoreRuntime({}, createTabServices());
  const second = await launchCoreRuntime(createTabServices());
  first.services.network.setConnected(isConnected);
  second.services.network.setConnected(isConnected);
  await flushPromises();
  return { first, second, server: browser.server, storage: browser.storage };
}

it('sends an edit once', async () => {
  const { first, second, server } = await openTabs();

  first.dispatch(createTask({ title: 'Buy paint' }));
  await flushPromises();

  expect(listPushRequests(server)).toHaveLength(1);
  expect(selectUnsentCount(second.getState())).toBe(0);
});

it('shows simultaneous offline captures in both tabs', async () => {
  const { first, second } = await openTabs({ isConnected: false });

  first.dispatch(createTask({ title: 'First' }));
  second.dispatch(createTask({ title: 'Second' }));
  await flushPromises();

  expect(listVisibleTitles(first)).toEqual(['First', 'Second']);
  expect(listVisibleTitles(second)).toEqual(['First', 'Second']);
});

it('sends the offline capture of a closed tab', async () => {
  const { first, second, server } = await openTabs({ isConnected: false });
  first.dispatch(createTask({ title: 'Buy paint' }));
  await flushPromises();
  first.runtime.stop();

  second.services.network.setConnected(true);
  await flushPromises();

  expect(listServerTitles(server)).toEqual(['Buy paint']);
});

it('shows a change that only the other tab has pulled', async () => {
  const { second, server } = await openTabs();
  second.services.network.setConnected(false);

  server.seedEntities({ tasks: [buildTask({ title: 'Remote' })] });
  await flushPromises();

  expect(listVisibleTitles(second)).toEqual(['Remote']);
});

it('signs both tabs out, also offline', async () => {
  const { first, second } = await openTabs({ isConnected: false });

  await first.dispatch(signOut());
  await flushPromises();

  expect(selectSessionStatus(second.getState())).toBe('signedOut');
});

it('does not store a pull that ends before the sign-out broadcast arrives', async () => {
  const { first, second, server, storage } = await openTabs();
  first.services.network.setConnected(false);
  first.services.tabs.broadcastStorageChange = () => {};
  second.services.network.beforeResponse = () => first.dispatch(signOut());

  server.seedEntities({ tasks: [buildTask()] });
  await flushPromises();

  expect(await storage.getAllKeys()).toEqual([]);
});

it('follows a sign-in as another user', async () => {
  const { first, second, server } = await openTabs();
  await first.dispatch(signOut());

  const user = await signInWithSeed(first.runtime, server, {
    user: buildOtherUser(),
  });

  expect(selectUserId(second.getState())).toBe(user.id);
});

it('applies a change of appearance in both tabs', async () => {
  const { first, second } = await openTabs();

  first.dispatch(setAppearance('dark'));
  await flushPromises();

  expect(selectAppearance(second.getState())).toBe('dark');
});
