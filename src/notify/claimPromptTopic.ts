import type { ItemStorage } from '../services/CoreServices';
import { canNotify, type PermissionState } from './NotificationPermissions';
import type { PermissionReason, PromptTopic } from './NotifierStatusStore';

function getMissingTopic(
  reason: PermissionReason,
  permissions: PermissionState,
): PromptTopic | null {
  if (permissions.notifications === 'undetermined') {
    return reason;
  }
  const needsExactAlarms = permissions.areExactAlarmsAllowed === false;
  return canNotify(permissions) && needsExactAlarms ? 'exactAlarms' : null;
}

/** Returns what to explain for `reason`. Each topic is returned once per sign-in. */
export async function claimPromptTopic(
  reason: PermissionReason,
  permissions: PermissionState,
  userStorage: ItemStorage,
): Promise<PromptTopic | null> {
  const topic = getMissingTopic(reason, permissions);
  const storageKey = `hasPrompted:${topic}`;
  if (!topic || (await userStorage.getItem(storageKey))) {
    return null;
  }
  await userStorage.setItem(storageKey, 'true');
  return topic;
}
