import type { CaptureServices } from './CaptureServices';
import type { CoreServices } from './CoreServices';
import type { FocusServices } from './FocusServices';
import type { IdentityServices } from './IdentityServices';
import type { NotificationServices } from './NotificationServices';
import type { UiServices } from './UiServices';

/** Everything that differs by platform or needs a fake. Each entry point builds one. */
export type PlatformServices = CoreServices &
  UiServices &
  CaptureServices &
  NotificationServices &
  IdentityServices &
  FocusServices;
