import { createFakeCaptureServices } from './createFakeCaptureServices';
import {
  createFakeCoreServices,
  type FakeCoreOptions,
} from './createFakeCoreServices';
import { createFakeUiServices } from './createFakeUiServices';

export function createFakeServices(options?: FakeCoreOptions) {
  const coreServices = createFakeCoreServices(options);
  return {
    ...coreServices,
    ...createFakeUiServices(),
    ...createFakeCaptureServices(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
