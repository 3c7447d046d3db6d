import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { Group } from '../../components/Group/Group';
import { PermissionNotice } from '../../components/PermissionNotice/PermissionNotice';
import { Row } from '../../components/Row/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { toLocalDate } from '../../domain/calendarDate';
import { toClockTime } from '../../domain/reminderTimes';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePermissionChecks } from '../../hooks/usePermissionChecks';
import { useServices } from '../../hooks/useServices';
import { updateUser } from '../../redux/thunks';
import type { User } from '../../services/generated';
import { LIGHT_THEME, useTheme } from '../../theme';

type Props = { user: User; isVisible: boolean; onClose: () => void };

/** Each change is saved at once. */
export function MorningSummarySheet({ user, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { DateTimeRow } = useServices();
  const { today } = useDateFormat();
  const isBlocked = usePermissionChecks().failedIds.includes('notifications');

  return (
    <Sheet title={t('reminders.settings.summary')} {...sheetProps}>
      <Group footnote={t('reminders.settings.summaryNote')}>
        <Row
          icon={Sunrise}
          tone="warning"
          title={t('reminders.settings.summarySwitch')}
          trailing={
            <Switch
              accessibilityLabel={t('reminders.settings.summarySwitch')}
              value={user.summaryEnabled}
              onValueChange={summaryEnabled => {
                dispatch(updateUser({ summaryEnabled }));
              }}
              trackColor={{ true: colors.accent, false: colors.outline }}
              // White in both themes, as on iOS.
              thumbColor={LIGHT_THEME.colors.surface}
            />
          }
        />
        {user.summaryEnabled && (
          <DateTimeRow
            mode="time"
            icon={Clock}
            title={t('reminders.sheet.time')}
            value={toLocalDate(today, user.summaryTime)}
            onChange={date =>
              dispatch(updateUser({ summaryTime: toClockTime(date) }))
            }
          />
        )}
      </Group>
      {user.summaryEnabled && isBlocked && (
        <PermissionNotice checkId="notifications" actionStyle="link" />
      )}
    </Sheet>
  );
}
