import type { FocusServices } from '../../src/services/FocusServices';

export function createFocusServices(): FocusServices {
  return { lockScreenTimer: null };
}
