import type { NotificationServices } from '../../src/services/NotificationServices';
import { createWebPermissions } from './notifications/createWebPermissions';
import { createWebPushClient } from './notifications/createWebPushClient';
import { createWebScheduler } from './notifications/createWebScheduler';
import { openNotificationDatabase } from './notifications/notificationDatabase';

export function createNotificationServices(): NotificationServices {
  const database = openNotificationDatabase();
  return {
    devicePlatform: 'web',
    scheduler: createWebScheduler(database),
    notificationPermissions: createWebPermissions(),
    pushClient: createWebPushClient(database),
  };
}
