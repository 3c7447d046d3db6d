import { selectSessionStatus } from '../redux/selectors';
import type { DeviceReport } from '../services/generated';
import { applyReminderActions } from './applyReminderActions';
import { buildDeviceReport } from './buildDeviceReport';
import { clearNotifications } from './clearNotifications';
import {
  addDeliveredKeys,
  type DeliveryLog,
  type QueuedReminderAction,
} from './DeliveryLog';
import { DeliveryLogStorage } from './DeliveryLogStorage';
import { getSchedulerLabels } from './getSchedulerLabels';
import { isSuperseded } from './isApplicable';
import { canNotify } from './NotificationPermissions';
import {
  getNotificationState,
  type NotificationState,
} from './NotificationState';
import type { NotifierDependencies } from './Notifier';
import type { NotifierStatusStore } from './NotifierStatusStore';
import { readSystemState } from './readSystemState';
import { receiveAlert } from './receiveAlert';
import { reconcileSchedule, type ReconcileContext } from './reconcileSchedule';
import type { NotificationContent } from './Scheduler';

const LOCK_NAME = 'notifications';

export interface ReconcileOutcome {
  report: DeviceReport;
  needsSync: boolean;
  nextRunAtMs: number;
}

/** Runs the operations on the scheduler and the delivery log one at a time, across browser tabs. */
export class ScheduleManager {
  lastSyncedAtMs = 0;
  private readonly logStorage: DeliveryLogStorage;
  private labelLanguage: string | null = null;
  private permissionsJson: string | null = null;

  constructor(
    private readonly dependencies: NotifierDependencies,
    private readonly status: NotifierStatusStore,
  ) {
    this.logStorage = new DeliveryLogStorage(
      dependencies.services,
      dependencies.userStorage,
    );
  }

  /** Resolves with null unless a user is signed in. */
  reconcile(): Promise<ReconcileOutcome | null> {
    const { services, store } = this.dependencies;
    return services.tabs.runExclusive(LOCK_NAME, async () => {
      if (selectSessionStatus(store.getState()) === 'signedOut') {
        this.status.resetStatus();
        await clearNotifications(services);
        return null;
      }
      const context = await this.readContext();
      return context && this.reconcileContext(context);
    });
  }

  receiveAlert(alert: NotificationContent): Promise<void> {
    return this.updateLog(context => receiveAlert(context, alert));
  }

  recordDelivery(notification: NotificationContent): Promise<void> {
    return this.updateLog(({ system, showBanner }) => {
      // Android also reports the delivery of a notification that it blocked.
      if (!canNotify(system.permissions)) {
        return system.log;
      }
      showBanner(notification);
      return addDeliveredKeys(
        system.log,
        [notification.occurrenceKey],
        system.nowMs,
      );
    });
  }

  queueAction(action: QueuedReminderAction): Promise<void> {
    return this.updateLog(({ system: { log } }) => ({
      ...log,
      queuedActions: [...log.queuedActions, action],
    }));
  }

  private async reconcileContext(
    context: ReconcileContext,
  ): Promise<ReconcileOutcome> {
    const { services, state, system } = context;
    const { permissions, nowMs } = system;

    // Android's pending list outlives its alarms, and an alarm stays as inexact as it was
    // created. So every process start and permission change recreates the triggers.
    const permissionsJson = JSON.stringify(permissions);
    const result = await reconcileSchedule(
      context,
      permissionsJson !== this.permissionsJson,
    );
    this.permissionsJson = permissionsJson;
    await this.logStorage.saveLog(result.log);
    const log = await this.applyActions(result.log, state);

    this.status.updateStatus({
      permissions,
      planned: result.planned,
      scheduled: log.scheduled.filter(entry => entry.fireAtMs > nowMs),
    });
    for (const banner of this.status.getStatus().banners) {
      if (isSuperseded(banner, state, { log, nowMs })) {
        this.status.removeBanner(banner);
      }
    }
    return {
      report: buildDeviceReport(log, permissions, services.devicePlatform),
      needsSync: result.needsSync || log.queuedActions.length > 0,
      nextRunAtMs: result.nextRunAtMs,
    };
  }

  /** An action leaves the log only after its edit is in storage. */
  private async applyActions(
    log: DeliveryLog,
    state: NotificationState,
  ): Promise<DeliveryLog> {
    if (log.queuedActions.length === 0) {
      return log;
    }
    const queuedActions = this.dependencies.store.dispatch(
      applyReminderActions(log.queuedActions, state),
    );
    await this.dependencies.waitUntilPersisted();
    await this.logStorage.saveLog({ ...log, queuedActions });
    return { ...log, queuedActions };
  }

  private updateLog(
    getLog: (context: ReconcileContext) => DeliveryLog | Promise<DeliveryLog>,
  ): Promise<void> {
    return this.dependencies.services.tabs.runExclusive(LOCK_NAME, async () => {
      const context = await this.readContext();
      if (context) {
        await this.logStorage.saveLog(await getLog(context));
      }
    });
  }

  private async readContext(): Promise<ReconcileContext | null> {
    const { services, i18n } = this.dependencies;
    const deviceId = this.getState()?.deviceId;
    if (!deviceId) {
      return null;
    }
    const { language } = i18n;
    if (language !== this.labelLanguage) {
      await services.scheduler.setLabels(getSchedulerLabels(i18n.t));
      this.labelLanguage = language;
    }
    const system = await readSystemState(
      services,
      await this.logStorage.loadLog(deviceId),
    );

    // The store may have changed during the reads.
    const state = this.getState();
    if (state?.deviceId !== deviceId) {
      return null;
    }
    const showBanner = (notification: NotificationContent) => {
      if (state.isForeground) {
        this.status.addBanner(notification);
      }
    };
    return { services, state, system, showBanner };
  }

  private getState(): NotificationState | null {
    const { services, store, i18n } = this.dependencies;
    return getNotificationState(store.getState(), {
      t: i18n.t,
      isForeground: services.appState.isForeground(),
      lastSyncedAtMs: this.lastSyncedAtMs,
    });
  }
}
