import type { PermissionState } from '../../src/notify/NotificationPermissions';
import type { DevicePlatform } from '../../src/services/generated';
import { createFakeNotificationServices } from '../services/createFakeNotificationServices';
import {
  createFakeServices,
  type FakeServices,
} from '../services/createFakeServices';

export function createServicesWithPermissions(
  platform: DevicePlatform,
  permissions: Partial<PermissionState> = {},
): FakeServices {
  const services = createFakeServices();
  const notificationServices = createFakeNotificationServices(
    services.clock,
    platform,
  );
  Object.assign(
    notificationServices.notificationPermissions.state,
    permissions,
  );
  return { ...services, ...notificationServices };
}
