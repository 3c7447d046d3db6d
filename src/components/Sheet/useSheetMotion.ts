import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsWide } from '../../hooks/useIsWide';
import { durationsMs, spacing } from '../../theme';

const BACKDROP_OPACITY = 0.5;
const DISMISS_DISTANCE = 80;
/** Points per second. */
const DISMISS_VELOCITY = 800;

type SheetMotion = {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
};

export function useSheetMotion(
  isVisible: boolean,
  onDismiss: () => void,
): SheetMotion {
  const { height } = useWindowDimensions();
  const isWide = useIsWide();
  const hiddenOffset = isWide ? spacing.xxl : height;
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const timing = isVisible
      ? { duration: durationsMs.long, easing: Easing.out(Easing.cubic) }
      : { duration: durationsMs.medium, easing: Easing.in(Easing.quad) };
    visibility.set(withTiming(isVisible ? 1 : 0, timing));
  }, [isVisible, visibility]);

  const dragGesture = usePanGesture({
    enabled: !isWide,
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      // The owner may decline to close, so the panel always returns to its resting offset.
      dragOffset.set(
        withTiming(0, {
          duration: durationsMs.long,
          easing: Easing.in(Easing.quad),
        }),
      );
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: visibility.get() * BACKDROP_OPACITY,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isWide ? visibility.get() : 1,
    transform: [
      { translateY: (1 - visibility.get()) * hiddenOffset + dragOffset.get() },
    ],
  }));

  return { backdropStyle, panelStyle, dragGesture };
}
