/** A condition is null on a platform that does not have it. */
export interface PermissionState {
  notifications: 'granted' | 'denied' | 'undetermined';
  /** Android: the user has not turned off the Reminders channel. */
  isChannelEnabled: boolean | null;
  /** iOS and Android. */
  isSoundEnabled: boolean | null;
  /** Android. */
  areExactAlarmsAllowed: boolean | null;
  /** Android. */
  isBatteryUnrestricted: boolean | null;
}

export type SystemSettingsPage =
  'notifications' | 'channel' | 'exactAlarms' | 'battery';

export interface NotificationPermissions {
  getState(): Promise<PermissionState>;
  /** Shows the system prompt. A browser requires a user gesture for the call. */
  requestNotifications(): Promise<void>;
  /** Null in a browser, where a page cannot open the site settings. */
  openSettings: ((page: SystemSettingsPage) => Promise<void>) | null;
}

export function canNotify(permissions: PermissionState): boolean {
  return permissions.notifications === 'granted';
}

export type PermissionCheckId =
  'notifications' | 'channel' | 'sound' | 'exactAlarms' | 'battery';

export interface PermissionCheck {
  id: PermissionCheckId;
  hasPassed: boolean;
}

/** Returns this platform's conditions for an alert, most severe first. */
export function listPermissionChecks(
  permissions: PermissionState,
): PermissionCheck[] {
  const isAllowed = canNotify(permissions);
  const isChannelBlocked = isAllowed && permissions.isChannelEnabled === false;
  // A condition is left out while the one that it depends on fails.
  const results: [PermissionCheckId, boolean | null][] = [
    ['notifications', isAllowed],
    ['channel', isChannelBlocked ? false : null],
    [
      'sound',
      isAllowed && !isChannelBlocked ? permissions.isSoundEnabled : null,
    ],
    ['exactAlarms', permissions.areExactAlarmsAllowed],
    ['battery', permissions.isBatteryUnrestricted],
  ];
  return results.flatMap(([id, hasPassed]) =>
    hasPassed === null ? [] : [{ id, hasPassed }],
  );
}
