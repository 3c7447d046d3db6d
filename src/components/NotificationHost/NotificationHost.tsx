import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { Chip } from '../Chip/Chip';
import { NotificationBanner } from './NotificationBanner';
import { useStyles } from './NotificationHost.styles';
import { PermissionSheet } from './PermissionSheet';

/** Draws the in-app banner and the permission explanation over any screen. */
export function NotificationHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useScreenInsets();
  const [banner, ...olderBanners] = useNotifierStatus('banners');

  return (
    <>
      <View style={[styles.overlay, { top }]}>
        {banner && (
          <NotificationBanner
            key={banner.occurrenceKey}
            notification={banner}
          />
        )}
        {olderBanners.length > 0 && (
          <Chip
            size="small"
            tone="warning"
            label={t('reminders.banner.more', { count: olderBanners.length })}
            style={styles.moreChip}
          />
        )}
      </View>
      <PermissionSheet />
    </>
  );
}
