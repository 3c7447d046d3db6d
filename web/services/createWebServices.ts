import type { PlatformServices } from '../../src/services/PlatformServices';
import { createCaptureServices } from './createCaptureServices';
import { createCoreServices } from './createCoreServices';
import { createFocusServices } from './createFocusServices';
import { createIdentityServices } from './createIdentityServices';
import { createNotificationServices } from './createNotificationServices';
import { createUiServices } from './createUiServices';

export function createWebServices(apiUrl: string): PlatformServices {
  return {
    ...createCoreServices(apiUrl),
    ...createUiServices(),
    ...createCaptureServices(),
    ...createNotificationServices(),
    ...createFocusServices(),
    ...createIdentityServices(),
  };
}
