import type { PlatformServices } from '../services/PlatformServices';
import { createCaptureServices } from './createCaptureServices';
import { createCoreServices } from './createCoreServices';
import { createFocusServices } from './createFocusServices';
import { createIdentityServices } from './createIdentityServices';
import { createNotificationServices } from './createNotificationServices';
import { createUiServices } from './createUiServices';
import type { AppConfig } from './specs/NativeAppConfig';

export function createPhoneServices(config: AppConfig): PlatformServices {
  return {
    ...createCoreServices(config.apiUrl),
    ...createUiServices(),
    ...createCaptureServices(),
    ...createNotificationServices(),
    ...createFocusServices(),
    ...createIdentityServices(config),
  };
}
