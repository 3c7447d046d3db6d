import { observeStore } from '../redux/observeStore';
import {
  selectCurrentUser,
  selectDeviceId,
  selectIsOffline,
  selectOpenTasks,
  selectProjectsById,
  selectSessionStatus,
  selectToday,
} from '../redux/selectors';
import { selectLatestFocusSession } from '../redux/selectors/focusSelectors';
import { subscribeToResume } from '../runtime/subscribeToResume';
import { combineSubscriptions } from '../services/combineSubscriptions';
import { claimPromptTopic } from './claimPromptTopic';
import { createEventHandlers } from './createEventHandlers';
import type { Notifier, NotifierDependencies } from './Notifier';
import {
  NotifierStatusStore,
  type PermissionReason,
} from './NotifierStatusStore';
import { planTestReminder } from './planNotifications';
import { PushRegistrar } from './PushRegistrar';
import { ReconcileLoop } from './ReconcileLoop';
import { ScheduleManager } from './ScheduleManager';
import { startHandOffAlerts } from './startHandOffAlerts';

/** A timezone change reaches the schedule through the user's `timezone` field. */
const SCHEDULE_INPUT_SELECTORS = [
  selectSessionStatus,
  selectCurrentUser,
  selectOpenTasks,
  selectProjectsById,
  selectLatestFocusSession,
  selectToday,
  selectIsOffline,
];

export function createNotifier(dependencies: NotifierDependencies): Notifier {
  const { services, store, i18n, userStorage } = dependencies;
  const { scheduler, pushClient, notificationPermissions } = services;
  const status = new NotifierStatusStore();
  const manager = new ScheduleManager(dependencies, status);
  const loop = new ReconcileLoop(dependencies, manager);
  const registrar = new PushRegistrar(dependencies, status);
  const handlers = createEventHandlers(dependencies, manager, loop);
  const refreshSchedule = () => loop.refreshSchedule();
  const registerDevice = () => registrar.registerDevice();

  function handleSettingsChange(): void {
    refreshSchedule();
    registerDevice();
  }

  async function showPrompt(reason: PermissionReason): Promise<void> {
    const promptTopic = await claimPromptTopic(
      reason,
      await notificationPermissions.getState(),
      userStorage,
    );
    if (promptTopic) {
      status.updateStatus({ promptTopic });
    }
  }

  i18n.on('languageChanged', refreshSchedule);
  const subscriptions = [
    () => i18n.off('languageChanged', refreshSchedule),
    () => loop.stop(),
    ...SCHEDULE_INPUT_SELECTORS.map(selector =>
      observeStore<unknown>(store, selector, refreshSchedule),
    ),
    observeStore(store, selectDeviceId, registerDevice),
    subscribeToResume(services, refreshSchedule),
    subscribeToResume(services, () => registrar.retryUnlessReady()),
    startHandOffAlerts(dependencies, status, alert =>
      handlers.onPayload({ type: 'alert', ...alert }),
    ),
    scheduler.subscribe(handlers),
    pushClient.subscribe({
      onPayload: handlers.onPayload,
      onRegistrationChanged: handleSettingsChange,
    }),
  ];
  dependencies.setDeviceReportProvider(() => loop.getDeviceReport());
  refreshSchedule();
  registerDevice();

  return {
    status,
    handleResponse: handlers.onResponse,
    promptAtFirstNeed(reason) {
      showPrompt(reason).catch(error =>
        services.logError('Checking notification permissions failed', error),
      );
    },
    async requestPermission() {
      await notificationPermissions.requestNotifications();
      handleSettingsChange();
    },
    scheduleTestReminder: () =>
      scheduler.schedule(planTestReminder(i18n.t, services.clock.now())),
    stop: combineSubscriptions(subscriptions),
  };
}
