import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/calendarDate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';
import { useRuntime } from '../../hooks/useRuntime';
import { selectCurrentUser } from '../../redux/selectors';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';

/** The morning summary is on by default, so no user action would otherwise lead to the permission prompt. */
export function SummaryPermissionCard(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useRuntime();
  const { today, formatTime } = useDateFormat();
  const user = useAppSelector(selectCurrentUser);
  const permissions = useNotifierStatus('permissions');
  if (!user?.summaryEnabled || permissions?.notifications !== 'undetermined') {
    return null;
  }

  return (
    <Notice
      icon={Sunrise}
      title={t('reminders.permission.summaryTitle')}
      message={t('reminders.permission.summaryMessage', {
        time: formatTime(toLocalDate(today, user.summaryTime)),
      })}
    >
      <Button
        label={t('reminders.permission.allow')}
        variant="secondary"
        size="small"
        onPress={notifier.requestPermission}
      />
    </Notice>
  );
}
