import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from 'react-native-notify-kit';
import type {
  NotificationPermissions,
  PermissionState,
  SystemSettingsPage,
} from '../../notify/NotificationPermissions';
import type { NotificationChannel } from '../../notify/Scheduler';

const REMINDERS_CHANNEL: NotificationChannel = 'reminders';

function toPermission(
  status: AuthorizationStatus,
): PermissionState['notifications'] {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function getIosState(): Promise<PermissionState> {
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  return {
    notifications: toPermission(authorizationStatus),
    isChannelEnabled: null,
    isSoundEnabled: ios.sound !== IOSNotificationSetting.DISABLED,
    areExactAlarmsAllowed: null,
    isBatteryUnrestricted: null,
  };
}

async function getAndroidState(): Promise<PermissionState> {
  const [settings, channel, isBatteryOptimized] = await Promise.all([
    notifee.getNotificationSettings(),
    // Null on Android 7, which has no channels.
    notifee.getChannel(REMINDERS_CHANNEL),
    notifee.isBatteryOptimizationEnabled(),
  ]);
  const importance = channel?.importance ?? AndroidImportance.DEFAULT;
  return {
    notifications: toPermission(settings.authorizationStatus),
    isChannelEnabled: !channel?.blocked,
    isSoundEnabled: importance >= AndroidImportance.DEFAULT,
    areExactAlarmsAllowed:
      settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    isBatteryUnrestricted: !isBatteryOptimized,
  };
}

function openAndroidSettings(page: SystemSettingsPage): Promise<void> {
  switch (page) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'channel':
      return notifee.openNotificationSettings(REMINDERS_CHANNEL);
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
      return notifee.openBatteryOptimizationSettings();
  }
}

export function createNotifeePermissions(): NotificationPermissions {
  const isAndroid = Platform.OS === 'android';
  return {
    getState: isAndroid ? getAndroidState : getIosState,
    async requestNotifications() {
      await notifee.requestPermission();
    },
    openSettings: isAndroid
      ? openAndroidSettings
      : () => Linking.openSettings(),
  };
}
