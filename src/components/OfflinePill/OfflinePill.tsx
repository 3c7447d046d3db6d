import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../redux/selectors';
import { Chip } from '../Chip/Chip';
import { useStyles } from './OfflinePill.styles';

export function OfflinePill(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <View aria-live="polite">
      {isOffline && (
        <Chip
          icon={CloudOff}
          tone="warning"
          label={t('common.offline')}
          style={styles.pill}
        />
      )}
    </View>
  );
}
