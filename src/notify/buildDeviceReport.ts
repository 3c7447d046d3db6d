import type { DevicePlatform, DeviceReport } from '../services/generated';
import type { DeliveryLog } from './DeliveryLog';
import { canNotify, type PermissionState } from './NotificationPermissions';

/** The server refuses a longer list. */
const MAX_REPORTED_KEYS = 5000;

export function buildDeviceReport(
  log: DeliveryLog,
  permissions: PermissionState,
  platform: DevicePlatform,
): DeviceReport {
  return {
    deviceId: log.deviceId,
    platform,
    notificationsAllowed: canNotify(permissions),
    exactAlarmsAllowed: permissions.areExactAlarmsAllowed ?? true,
    // Sorted, because a report is sent whenever its JSON changes.
    scheduledKeys: log.scheduled.map(entry => entry.occurrenceKey).sort(),
    deliveredKeys: Object.keys(log.deliveredAtMsByKey).slice(
      -MAX_REPORTED_KEYS,
    ),
  };
}
