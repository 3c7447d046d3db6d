import {
  listPermissionChecks,
  type PermissionCheck,
  type PermissionCheckId,
} from '../notify/NotificationPermissions';
import { useNotifierStatus } from './useNotifierStatus';
import { useRuntime } from './useRuntime';

export type PermissionFix = {
  labelKey: 'reminders.permission.allow' | 'common.openSettings';
  onPress: () => void;
};

type PermissionChecks = {
  checks: PermissionCheck[];
  /** Most severe first. */
  failedIds: PermissionCheckId[];
  /** Returns null where only the browser's own settings can fix the check. */
  getFix: (checkId: PermissionCheckId) => PermissionFix | null;
};

export function usePermissionChecks(): PermissionChecks {
  const { notifier, services } = useRuntime();
  const { openSettings } = services.notificationPermissions;
  const permissions = useNotifierStatus('permissions');
  const checks = permissions ? listPermissionChecks(permissions) : [];

  return {
    checks,
    failedIds: checks.filter(check => !check.hasPassed).map(check => check.id),
    getFix(checkId) {
      if (
        checkId === 'notifications' &&
        permissions?.notifications === 'undetermined'
      ) {
        return {
          labelKey: 'reminders.permission.allow',
          onPress: () => notifier.requestPermission(),
        };
      }
      const page = checkId === 'sound' ? 'channel' : checkId;
      return (
        openSettings && {
          labelKey: 'common.openSettings',
          onPress: () => openSettings(page),
        }
      );
    },
  };
}
