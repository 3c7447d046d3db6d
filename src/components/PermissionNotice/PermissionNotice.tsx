import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissionChecks } from '../../hooks/usePermissionChecks';
import type { PermissionCheckId } from '../../notify/NotificationPermissions';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './PermissionNotice.styles';

const ICONS = {
  notifications: BellOff,
  channel: BellOff,
  sound: VolumeX,
  exactAlarms: AlarmClock,
  battery: BatteryWarning,
};

type Props = {
  checkId: PermissionCheckId;
  /** A link leaves the emphasis to the surrounding sheet's main button. */
  actionStyle: 'button' | 'link';
};

/** Explains a failed permission check and offers its fix. */
export function PermissionNotice({ checkId, actionStyle }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fix = usePermissionChecks().getFix(checkId);

  return (
    <Notice
      icon={ICONS[checkId]}
      title={t(`reminders.issue.${checkId}Title`)}
      message={t(`reminders.issue.${fix ? checkId : 'browser'}Message`)}
    >
      {fix && (
        <Touchable
          hoverEffect={actionStyle === 'link' ? 'fade' : 'tint'}
          onPress={fix.onPress}
          style={styles[actionStyle]}
        >
          <Text
            variant="button"
            color="onWarningContainer"
            style={
              actionStyle === 'link' ? styles.linkLabel : styles.buttonLabel
            }
          >
            {t(fix.labelKey)}
          </Text>
        </Touchable>
      )}
    </Notice>
  );
}
