import type { NotificationPermissions } from '../notify/NotificationPermissions';
import type { PushClient } from '../notify/PushClient';
import type { Scheduler } from '../notify/Scheduler';
import type { DevicePlatform } from './generated';

export interface NotificationServices {
  devicePlatform: DevicePlatform;
  scheduler: Scheduler;
  notificationPermissions: NotificationPermissions;
  pushClient: PushClient;
}
