import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { hideToast, type ToastContent } from './showToast';
import { useStyles } from './Toast.styles';

export function ToastView({
  message,
  isError,
  action,
}: ToastContent): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View style={styles.toast}>
      {isError && <Icon icon={CircleAlert} color="onInverseSurface" />}
      <Text
        variant="eyebrow"
        color="onInverseSurface"
        numberOfLines={3}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          // The toast's swipe would take over a press that moves by more than 2 pt.
          cancelable={false}
          hoverEffect="fade"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text
            variant="label"
            color="onInverseSurface"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
