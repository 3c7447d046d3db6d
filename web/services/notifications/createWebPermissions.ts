import type {
  NotificationPermissions,
  PermissionState,
} from '../../../src/notify/NotificationPermissions';

export function getNotificationPermission(): PermissionState['notifications'] {
  const permission =
    'Notification' in globalThis ? Notification.permission : 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

export function createWebPermissions(): NotificationPermissions {
  return {
    getState: async () => ({
      notifications: getNotificationPermission(),
      isChannelEnabled: null,
      isSoundEnabled: null,
      areExactAlarmsAllowed: null,
      isBatteryUnrestricted: null,
    }),
    async requestNotifications() {
      await Notification.requestPermission();
    },
    openSettings: null,
  };
}
