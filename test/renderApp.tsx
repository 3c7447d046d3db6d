import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { App } from '../App';
import { AppProviders } from '../src/components/AppProviders/AppProviders';
import { ToastHost } from '../src/components/Toast/ToastHost';
import type { AppRuntime } from '../src/runtime/AppRuntime';
import { startAppRuntime } from '../src/runtime/startAppRuntime';
import { flushPromises } from './flushPromises';
import {
  createFakeServices,
  type FakeServices,
} from './services/createFakeServices';
import { signInWithSeed, type Seed } from './startCoreRuntime';

type RenderOptions = Seed & {
  /** The link to open, such as `today` or `tasks/<id>`. */
  path?: string;
  services?: FakeServices;
  /** With false, the app starts on whatever `services` has stored. */
  signIn?: boolean;
};

const startedRuntimes: AppRuntime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach(runtime => runtime.stop()));

/** Runs `action`, then lets storage, sync and rendering finish. */
export async function actAndFlush(
  action: () => unknown = () => {},
): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** Advances Jest's timers, which drive animations and toasts. `services.clock` is separate. */
export function advanceTimers(durationMs = 1_000): Promise<void> {
  return actAndFlush(() => jest.advanceTimersByTime(durationMs));
}

async function renderWithRuntime(
  createElement: (runtime: AppRuntime) => ReactElement,
  {
    path,
    services = createFakeServices(),
    signIn = true,
    ...seed
  }: RenderOptions,
) {
  jest.useFakeTimers();
  const runtime = startAppRuntime(services);
  startedRuntimes.push(runtime);
  if (signIn) {
    await signInWithSeed(runtime, services.server, seed);
  }
  if (path) {
    runtime.links.openPath(path);
  }
  await flushPromises();
  await render(createElement(runtime));
  await actAndFlush();

  const { dispatch, getState } = runtime.store;
  return { runtime, services, server: services.server, dispatch, getState };
}

/** Renders the whole app on fake services and the in-memory server. */
export function renderApp(options: RenderOptions = {}) {
  return renderWithRuntime(runtime => <App runtime={runtime} />, options);
}

/** Renders one component inside the app's providers. */
export function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
) {
  return renderWithRuntime(
    runtime => (
      <AppProviders runtime={runtime}>
        <NavigationContainer>{element}</NavigationContainer>
        <ToastHost bottomOffset={0} />
      </AppProviders>
    ),
    options,
  );
}
