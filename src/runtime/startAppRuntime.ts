import { applyDeviceLanguage, createI18n } from '../i18n/createI18n';
import { createNotifier } from '../notify/createNotifier';
import { observeStore } from '../redux/observeStore';
import { selectUserId } from '../redux/selectors';
import { combineSubscriptions } from '../services/combineSubscriptions';
import type { PlatformServices } from '../services/PlatformServices';
import type { AppRuntime } from './AppRuntime';
import { createCoreRuntime } from './createCoreRuntime';
import { LinkQueue } from './LinkQueue';
import { startActionQueue } from './startActionQueue';
import { startLockScreenUpdates } from './startLockScreenUpdates';
import { startWidgetUpdates } from './startWidgetUpdates';

/** Starts the store, sync and every observer that must also run without a screen. */
export function startAppRuntime(services: PlatformServices): AppRuntime {
  const core = createCoreRuntime(services);
  const i18n = createI18n(services.deviceLocale);
  const links = new LinkQueue();
  const notifier = createNotifier({ ...core, services, i18n, links });

  const subscriptions = [
    services.subscribeToLinks(url => links.openUrl(url)),
    services.appState.subscribe(() =>
      applyDeviceLanguage(i18n, services.deviceLocale),
    ),
    observeStore(core.store, selectUserId, (_userId, previousUserId) => {
      if (previousUserId) {
        services.resetLocation(links.getPendingPath());
      }
    }),
    startWidgetUpdates(core.store, services),
    startActionQueue(core, services),
    startLockScreenUpdates(core, services, i18n),
    notifier.stop,
    core.stop,
  ];

  return {
    ...core,
    services,
    i18n,
    links,
    notifier,
    stop: combineSubscriptions(subscriptions),
  };
}
