import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip/Chip';
import { Group } from '../../components/Group/Group';
import { Row } from '../../components/Row/Row';
import { toLocalDate } from '../../domain/calendarDate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePermissionChecks } from '../../hooks/usePermissionChecks';
import { selectCurrentUser } from '../../redux/selectors';
import { MorningSummarySheet } from './MorningSummarySheet';

export function RemindersSection(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const { today, formatTime } = useDateFormat();
  const user = useAppSelector(selectCurrentUser);
  const failedCount = usePermissionChecks().failedIds.length;
  const [isSheetVisible, setSheetVisible] = useState(false);
  if (!user) {
    return null;
  }
  const problemLabel =
    failedCount > 0
      ? t('reminders.settings.toFix', { count: failedCount })
      : undefined;

  return (
    <>
      <Group title={t('reminders.settings.title')}>
        <Row
          icon={Sunrise}
          tone="warning"
          title={t('reminders.settings.summary')}
          value={
            user.summaryEnabled
              ? formatTime(toLocalDate(today, user.summaryTime))
              : t('reminders.check.off')
          }
          onPress={() => setSheetVisible(true)}
        />
        <Row
          icon={BellRing}
          tone="warning"
          title={t('reminders.check.title')}
          subtitle={isNarrow ? problemLabel : undefined}
          trailing={
            !isNarrow && problemLabel ? (
              <Chip size="small" tone="warning" label={problemLabel} />
            ) : null
          }
          onPress={() => navigation.navigate('ReminderCheck')}
        />
      </Group>
      <MorningSummarySheet
        user={user}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
