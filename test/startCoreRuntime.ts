import type { InMemoryServer, SeedEntities } from '../dev/InMemoryServer';
import type { AppDispatch, RootState } from '../src/redux/store';
import { startSession } from '../src/redux/thunks';
import {
  type CoreRuntime,
  createCoreRuntime,
} from '../src/runtime/createCoreRuntime';
import type { User } from '../src/services/generated';
import { buildUser } from './factories';
import { flushPromises } from './flushPromises';
import {
  createFakeCoreServices,
  type FakeCoreServices,
} from './services/createFakeCoreServices';

export interface Seed extends SeedEntities {
  /** The user to sign in. Defaults to `buildUser()`. */
  user?: User;
}

export interface TestDevice {
  runtime: CoreRuntime;
  services: FakeCoreServices;
  server: InMemoryServer;
  dispatch: AppDispatch;
  getState(): RootState;
}

/** Seeds `server`, signs `runtime` in and waits for its first sync. */
export async function signInWithSeed(
  runtime: CoreRuntime,
  server: InMemoryServer,
  { user = buildUser(), users = [], ...entities }: Seed = {},
): Promise<User> {
  server.seedEntities({ ...entities, users: [user, ...users] });
  await runtime.waitUntilLoaded();
  await runtime.store.dispatch(startSession(server.createSession(user)));
  await flushPromises();
  return user;
}

/** Starts a runtime on whatever `services` has stored, as an app launch does. */
export async function launchCoreRuntime(
  services = createFakeCoreServices(),
): Promise<TestDevice> {
  const runtime = createCoreRuntime(services);
  await flushPromises();
  const { dispatch, getState } = runtime.store;
  return { runtime, services, server: services.server, dispatch, getState };
}

/** Starts a runtime that is signed in and has synced `seed`. */
export async function startCoreRuntime(
  seed: Seed = {},
  services = createFakeCoreServices(),
): Promise<TestDevice & { user: User }> {
  const device = await launchCoreRuntime(services);
  const user = await signInWithSeed(device.runtime, device.server, seed);
  return { ...device, user };
}

/** Stops `device` and launches it again with the same storage and connectivity. */
export function restartCoreRuntime(device: TestDevice): Promise<TestDevice> {
  device.runtime.stop();
  const { clock, server, storage, secureStorage, network } = device.services;
  const services = createFakeCoreServices({
    clock,
    server,
    storage,
    secureStorage,
  });
  services.network.setConnected(network.isConnected());
  return launchCoreRuntime(services);
}
