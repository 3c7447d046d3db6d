import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { NotificationBanner } from './NotificationBanner';
import { useStyles } from './NotificationHost.styles';
import { PermissionSheet } from './PermissionSheet';

/** Draws the in-app banner and the permission explanation over any screen. */
export function NotificationHost(): ReactNode {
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
            hiddenCount={olderBanners.length}
          />
        )}
      </View>
      <PermissionSheet />
    </>
  );
}
