import type { FocusServices } from '../services/FocusServices';
import { createLiveActivityTimer } from './focus/createLiveActivityTimer';
import { createNotificationTimer } from './focus/createNotificationTimer';
import NativeLiveActivity from './specs/NativeLiveActivity';

export function createFocusServices(): FocusServices {
  return {
    lockScreenTimer: NativeLiveActivity
      ? createLiveActivityTimer(NativeLiveActivity)
      : createNotificationTimer(),
  };
}
