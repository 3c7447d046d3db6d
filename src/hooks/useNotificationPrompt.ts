import type { PermissionReason } from '../notify/NotifierStatusStore';
import { useRuntime } from './useRuntime';

/**
 * Returns a stable function to call after an action that will notify. If a permission is missing,
 * it explains why, once, in a sheet that waits for any open one to close.
 */
export function useNotificationPrompt(): (reason: PermissionReason) => void {
  return useRuntime().notifier.promptAtFirstNeed;
}
