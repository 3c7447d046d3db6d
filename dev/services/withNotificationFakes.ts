import type { NotifierServices } from '../../src/notify/Notifier';
import { createFakePushClient } from './createFakePushClient';

export function withNotificationFakes<Services extends NotifierServices>(
  services: Services,
): Services {
  return {
    ...services,
    pushClient: createFakePushClient(services.pushClient, services),
  };
}
