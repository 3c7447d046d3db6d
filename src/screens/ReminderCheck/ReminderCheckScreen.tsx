import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { Notice } from '../../components/Notice/Notice';
import { PermissionNotice } from '../../components/PermissionNotice/PermissionNotice';
import { Row } from '../../components/Row/Row';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';
import { usePermissionChecks } from '../../hooks/usePermissionChecks';
import { useServices } from '../../hooks/useServices';
import { BackupRow } from './BackupRow';
import { TestReminderButton } from './TestReminderButton';
import { UpcomingGroup } from './UpcomingGroup';

const VALUE_KEYS = {
  notifications: { passed: 'allowed', failed: 'off' },
  channel: { passed: 'on', failed: 'off' },
  sound: { passed: 'on', failed: 'off' },
  exactAlarms: { passed: 'allowed', failed: 'off' },
  battery: { passed: 'unrestricted', failed: 'optimised' },
} as const;

export function ReminderCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  const { checks, failedIds, getFix } = usePermissionChecks();
  const [firstFailedId] = failedIds;
  const alertsWhileClosed =
    useNotifierStatus('pushStatus') === 'ready' || scheduler.isPersistent;

  return (
    <StackScreen
      title={t('reminders.check.title')}
      footer={
        <TestReminderButton isDisabled={failedIds.includes('notifications')} />
      }
    >
      {firstFailedId && (
        <PermissionNotice checkId={firstFailedId} actionStyle="button" />
      )}
      {!firstFailedId && checks.length > 0 && (
        <Notice
          icon={BellRing}
          tone="primary"
          title={t('reminders.check.readyTitle')}
          message={t(
            alertsWhileClosed
              ? 'reminders.check.readyMessage'
              : 'reminders.check.readyWhileOpenMessage',
          )}
        />
      )}
      <Group>
        {checks.map(({ id, hasPassed }) => (
          <Row
            key={id}
            icon={hasPassed ? Check : TriangleAlert}
            tone={hasPassed ? 'primary' : 'warning'}
            title={t(`reminders.check.${id}`)}
            value={t(
              `reminders.check.${VALUE_KEYS[id][hasPassed ? 'passed' : 'failed']}`,
            )}
            onPress={hasPassed ? undefined : getFix(id)?.onPress}
          />
        ))}
        <BackupRow />
      </Group>
      <UpcomingGroup />
    </StackScreen>
  );
}
