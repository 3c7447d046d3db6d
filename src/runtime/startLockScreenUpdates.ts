import type { i18n as I18n } from 'i18next';
import { getFocusTimer } from '../domain/focusTimer';
import { buildLockScreenContent } from '../domain/lockScreenContent';
import { observeStore } from '../redux/observeStore';
import { selectSessionStatus } from '../redux/selectors';
import {
  selectLatestFocusSession,
  selectLinkedTask,
} from '../redux/selectors/focusSelectors';
import type { RootState } from '../redux/store';
import { combineSubscriptions } from '../services/combineSubscriptions';
import type { CoreServices, Unsubscribe } from '../services/CoreServices';
import type { FocusServices } from '../services/FocusServices';
import { Mutex } from '../services/Mutex';
import { ActivityTokenRegistrar } from './ActivityTokenRegistrar';
import type { CoreRuntime } from './CoreRuntime';
import { subscribeToResume } from './subscribeToResume';

const selectTaskTitle = (state: RootState) =>
  selectLinkedTask(state)?.title ?? null;

/** Keeps the Lock Screen countdown equal to the store. */
export function startLockScreenUpdates(
  runtime: CoreRuntime,
  services: CoreServices & FocusServices,
  i18n: I18n,
): Unsubscribe {
  const { store } = runtime;
  const { lockScreenTimer, clock, logError } = services;
  if (!lockScreenTimer) {
    return () => {};
  }
  const registrar = new ActivityTokenRegistrar(
    runtime,
    lockScreenTimer,
    logError,
  );
  const mutex = new Mutex();
  let cancelEndTimeout: (() => void) | null = null;

  const writeContent = (state: RootState) => {
    const content = buildLockScreenContent(
      selectLatestFocusSession(state),
      selectTaskTitle(state),
      clock.now(),
    );
    return content
      ? lockScreenTimer.showContent(content, i18n.t)
      : lockScreenTimer.hideContent();
  };

  const updateLockScreen = () => {
    const state = store.getState();
    // The countdown outlives the process, and must not end while the stored session is loading.
    if (selectSessionStatus(state) === 'loading') {
      return;
    }
    const nowMs = clock.now();
    const { endMs } = getFocusTimer(selectLatestFocusSession(state), nowMs);
    cancelEndTimeout?.();
    cancelEndTimeout =
      endMs === null ? null : clock.setTimeout(updateLockScreen, endMs - nowMs);
    mutex
      .runExclusive(() => writeContent(state))
      .then(() => registrar.registerToken())
      .catch(error => logError('Updating the Lock Screen timer failed', error));
  };

  const subscriptions = [
    observeStore(store, selectSessionStatus, updateLockScreen),
    observeStore(store, selectLatestFocusSession, updateLockScreen),
    observeStore(store, selectTaskTitle, updateLockScreen),
    subscribeToResume(services, updateLockScreen),
    lockScreenTimer.subscribeToPushToken(() => registrar.registerToken()),
    () => cancelEndTimeout?.(),
  ];
  updateLockScreen();
  return combineSubscriptions(subscriptions);
}
