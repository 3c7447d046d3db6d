import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import {
  REMINDER_ACTIONS,
  type NotificationContent,
  type NotificationResponse,
} from '../../notify/Scheduler';
import { durationsMs } from '../../theme';
import { Chip } from '../Chip/Chip';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './NotificationHost.styles';
import { NotificationText } from './NotificationText';

/** A reminder has no timeout: it stays until the user answers or dismisses it. */
const BANNER_TIMEOUT_MS = 8000;

type Props = { notification: NotificationContent; hiddenCount: number };

export function NotificationBanner({
  notification,
  hiddenCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { notifier } = useRuntime();
  const { kind, title, body } = notification;
  useAnnouncement(`${title}\n${body}`);

  useEffect(() => {
    if (notification.kind === 'reminder') {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => notifier.status.removeBanner(notification),
      BANNER_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [notifier, notification]);

  function sendResponse(action: NotificationResponse['action']): void {
    notifier.status.removeBanner(notification);
    notifier.handleResponse({ action, notification });
  }

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(durationsMs.medium)}
      style={styles.banner}
    >
      <View style={styles.bannerHeader}>
        <Touchable
          hoverEffect="fade"
          onPress={() => sendResponse('open')}
          style={styles.fill}
        >
          <NotificationText title={title} body={body} />
        </Touchable>
        <IconButton
          icon={X}
          variant="plain"
          label={t('common.dismiss')}
          onPress={() => notifier.status.removeBanner(notification)}
        />
      </View>
      {kind === 'reminder' && (
        <View style={styles.actions}>
          {REMINDER_ACTIONS.map(action => (
            <Chip
              key={action}
              label={t(`reminders.action.${action}`)}
              tone="primary"
              isFilled={action === 'done'}
              onPress={() => sendResponse(action)}
              style={styles.action}
            />
          ))}
        </View>
      )}
      {hiddenCount > 0 && (
        <Text variant="captionBold" color="onSurfaceVariant" align="center">
          {t('reminders.banner.more', { count: hiddenCount })}
        </Text>
      )}
    </Animated.View>
  );
}
