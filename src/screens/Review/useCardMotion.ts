import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { ReviewOutcome } from '../../domain/reviewOutcome';
import { durationsMs } from '../../theme';
import { SECOND_CARD } from './CardStack.styles';

const EXIT_DISTANCE = 480;
const ROTATION_DEG_PER_POINT = 0.025;
const TIMING = { duration: durationsMs.long, easing: Easing.out(Easing.quad) };

const AT_REST = {
  translateX: 0,
  translateY: 0,
  scaleX: 1,
  scaleY: 1,
  visibility: 1,
};
const HIDDEN = { ...AT_REST, visibility: 0 };
const EXIT_KEYFRAMES: Record<ReviewOutcome, typeof AT_REST> = {
  today: { ...HIDDEN, translateX: EXIT_DISTANCE },
  later: { ...HIDDEN, translateX: -EXIT_DISTANCE },
  handedOff: { ...HIDDEN, translateY: -EXIT_DISTANCE },
  dropped: { ...HIDDEN, translateY: EXIT_DISTANCE, scaleX: 0.6, scaleY: 0.6 },
  done: { ...HIDDEN, scaleX: 0.6, scaleY: 0.6 },
};

/** Animates a card from the stack, or from where an undone choice sent it, to rest and then to its exit. */
export function useCardMotion(
  dragX: SharedValue<number>,
  exitOutcome: ReviewOutcome | undefined,
  undoneOutcome: ReviewOutcome | undefined,
): AnimatedStyle<ViewStyle> {
  const keyframe = useSharedValue(
    undoneOutcome
      ? EXIT_KEYFRAMES[undoneOutcome]
      : { ...AT_REST, ...SECOND_CARD },
  );

  useEffect(() => {
    if (exitOutcome) {
      keyframe.set(withTiming(EXIT_KEYFRAMES[exitOutcome], TIMING));
    } else {
      keyframe.set(withTiming(AT_REST, TIMING));
      dragX.set(withTiming(0, TIMING));
    }
  }, [dragX, exitOutcome, keyframe]);

  return useAnimatedStyle(() => {
    const { translateX, translateY, scaleX, scaleY, visibility } =
      keyframe.get();
    const offsetX = translateX + dragX.get();
    return {
      // The card stays opaque for the first half of its exit, while it still overlaps the next one.
      opacity: Math.min(1, 2 * visibility),
      transform: [
        { translateX: offsetX },
        { translateY },
        { rotate: `${offsetX * ROTATION_DEG_PER_POINT}deg` },
        { scaleX },
        { scaleY },
      ],
    };
  });
}
