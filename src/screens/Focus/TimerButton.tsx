import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { sizes } from '../../theme';
import { PRIMARY_ICON_SIZE, useStyles } from './TimerControls.styles';

type Props = {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** A round button whose label is below it and part of its touch target. */
export function TimerButton({
  icon,
  label,
  isPrimary = false,
  isDisabled = false,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      hoverEffect="fade"
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[styles.disc, isPrimary ? styles.primary : styles.secondary]}
      >
        <Icon
          icon={icon}
          color={isPrimary ? 'onPrimary' : 'onSurface'}
          size={isPrimary ? PRIMARY_ICON_SIZE : sizes.icon}
        />
      </View>
      <Text variant="eyebrow" color="onSurfaceVariant" align="center">
        {label}
      </Text>
    </Touchable>
  );
}
