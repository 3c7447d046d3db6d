import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, sizes } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Checkbox.styles';

const UNCHECKED_SCALE = 0.4;
const OPACITY_TIMING = { duration: durationsMs.short };
const SCALE_TIMING = {
  duration: durationsMs.medium,
  easing: Easing.out(Easing.back(2)),
};

type Props = { label: string; isChecked: boolean; onPress: () => void };

/** A round checkbox centred in a 44 pt touch target. */
export function Checkbox({ label, isChecked, onPress }: Props): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, OPACITY_TIMING),
    transform: [
      { scale: withTiming(isChecked ? 1 : UNCHECKED_SCALE, SCALE_TIMING) },
    ],
  }));

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.ring} />
      <Animated.View style={[styles.fill, fillStyle]}>
        {isChecked && (
          <Icon
            icon={Check}
            color="onPrimary"
            size={sizes.iconMedium}
            strokeWidth={3}
          />
        )}
      </Animated.View>
    </Touchable>
  );
}
