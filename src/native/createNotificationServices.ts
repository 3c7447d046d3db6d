import { Platform } from 'react-native';
import type { NotificationServices } from '../services/NotificationServices';
import { createApnsClient } from './notifications/createApnsClient';
import { createNotifeePermissions } from './notifications/createNotifeePermissions';
import { createNotifeeScheduler } from './notifications/createNotifeeScheduler';
import { createUnifiedPushClient } from './notifications/createUnifiedPushClient';
import NativeBackgroundSync from './specs/NativeBackgroundSync';
import NativeOccurrenceKeys from './specs/NativeOccurrenceKeys';
import NativePush from './specs/NativePush';

export function createNotificationServices(): NotificationServices {
  return {
    devicePlatform: Platform.OS === 'ios' ? 'ios' : 'android',
    scheduler: createNotifeeScheduler(),
    notificationPermissions: createNotifeePermissions(),
    // Both modules exist only on iOS.
    pushClient:
      NativeOccurrenceKeys && NativeBackgroundSync
        ? createApnsClient(
            NativePush,
            NativeOccurrenceKeys,
            NativeBackgroundSync,
          )
        : createUnifiedPushClient(NativePush),
  };
}
