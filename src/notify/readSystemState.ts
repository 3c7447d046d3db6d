import { addDeliveredKeys, type DeliveryLog } from './DeliveryLog';
import { canNotify, type PermissionState } from './NotificationPermissions';
import type { NotifierServices } from './Notifier';
import {
  FIRING_GRACE_MS,
  type NotificationContent,
  type PlannedNotification,
} from './Scheduler';

/** What the operating system or browser holds at `nowMs`. */
export interface SystemState {
  permissions: PermissionState;
  scheduledByKey: Map<string, PlannedNotification>;
  displayed: NotificationContent[];
  /** The delivery log, with the deliveries that happened since it was written. */
  log: DeliveryLog;
  nowMs: number;
}

export async function readSystemState(
  services: NotifierServices,
  log: DeliveryLog,
): Promise<SystemState> {
  const { scheduler, pushClient, notificationPermissions, clock } = services;
  const permissions = await notificationPermissions.getState();
  // In this order, a notification that fires between two reads is in at least one list.
  const scheduled = await scheduler.listScheduled();
  const displayed = await scheduler.listDisplayed();
  const alertedKeys = await pushClient.listAlertedKeys();
  const nowMs = clock.now();
  const scheduledByKey = new Map(
    scheduled.map(entry => [entry.occurrenceKey, entry]),
  );

  // A killed app gets no delivery event, and the user may have dismissed the entry.
  const fired =
    scheduler.isPersistent && canNotify(permissions)
      ? log.scheduled.filter(
          entry =>
            entry.fireAtMs <= nowMs && !scheduledByKey.has(entry.occurrenceKey),
        )
      : [];
  // iOS shows an early push silently; its scheduled copy has yet to sound.
  const sounded = displayed.filter(
    entry =>
      (scheduledByKey.get(entry.occurrenceKey)?.fireAtMs ?? 0) <=
      nowMs - FIRING_GRACE_MS,
  );
  const deliveredKeys = [...fired, ...sounded].map(
    entry => entry.occurrenceKey,
  );

  return {
    permissions,
    scheduledByKey,
    displayed,
    log: addDeliveredKeys(log, [...deliveredKeys, ...alertedKeys], nowMs),
    nowMs,
  };
}
