import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/Sunrise/AppIcon';
import { useStyles } from './LaunchScreen.styles';

const ICON_SIZE = 96;

/** Continues the native launch screen while storage is read. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <AppIcon size={ICON_SIZE} />
    </View>
  );
}
