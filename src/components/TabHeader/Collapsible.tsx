import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { durationsMs } from '../../theme';
import { useStyles } from './TabHeader.styles';

const TIMING = { duration: durationsMs.medium };

type Props = {
  isCollapsed: SharedValue<boolean> | undefined;
  children: ReactNode;
};

/** Slides its content up and out of the layout while `isCollapsed`. */
export function Collapsible({ isCollapsed, children }: Props): ReactNode {
  const styles = useStyles();
  const contentHeight = useSharedValue(0);

  const animatedStyle = useAnimatedStyle(() => ({
    marginTop: withTiming(
      isCollapsed?.get() ? -contentHeight.get() : 0,
      TIMING,
    ),
    opacity: withTiming(isCollapsed?.get() ? 0 : 1, TIMING),
  }));

  return (
    <View style={styles.clip}>
      <Animated.View
        onLayout={event => contentHeight.set(event.nativeEvent.layout.height)}
        style={animatedStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}
