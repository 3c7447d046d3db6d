import { createFakeCaptureServices } from './createFakeCaptureServices';
import {
  createFakeCoreServices,
  type FakeCoreOptions,
} from './createFakeCoreServices';
import { createFakeFocusServices } from './createFakeFocusServices';
import { createFakeIdentityServices } from './createFakeIdentityServices';
import { createFakeNotificationServices } from './createFakeNotificationServices';
import { createFakeUiServices } from './createFakeUiServices';

export function createFakeServices(options?: FakeCoreOptions) {
  const coreServices = createFakeCoreServices(options);
  return {
    ...coreServices,
    ...createFakeUiServices(),
    ...createFakeCaptureServices(),
    ...createFakeFocusServices(coreServices),
    ...createFakeIdentityServices(),
    ...createFakeNotificationServices(coreServices.clock),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
