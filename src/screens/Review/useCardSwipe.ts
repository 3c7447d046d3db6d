import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../hooks/useServices';
import { durationsMs, spacing } from '../../theme';

/** A card that is released beyond this distance makes its choice. */
export const SWIPE_THRESHOLD = 96;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SEC = 0.08;
const RETURN_SPRING = { duration: durationsMs.long, dampingRatio: 0.8 };

type Options = {
  dragX: SharedValue<number>;
  isEnabled: boolean;
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
};

/** A right swipe leaves the card where it was released. A left swipe returns it, since a date is still needed. */
export function useCardSwipe({
  dragX,
  isEnabled,
  onSwipeRight,
  onSwipeLeft,
}: Options): PanGesture {
  const { claimPointer, playHaptic } = useServices();

  return usePanGesture({
    testID: isEnabled ? 'reviewCardSwipe' : undefined,
    enabled: isEnabled,
    activeOffsetX: [-spacing.md, spacing.md],
    failOffsetY: [-spacing.xxl, spacing.xxl],
    onActivate: () => {
      'worklet';
      scheduleOnRN(claimPointer);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const wasPastThreshold = Math.abs(dragX.get()) > SWIPE_THRESHOLD;
      if (!wasPastThreshold && Math.abs(translationX) > SWIPE_THRESHOLD) {
        scheduleOnRN(playHaptic, 'selection');
      }
      dragX.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const projectedX = translationX + velocityX * FLICK_PROJECTION_SEC;
      const isChosen =
        !canceled && projectedX * Math.sign(translationX) > SWIPE_THRESHOLD;
      if (isChosen && translationX > 0) {
        scheduleOnRN(onSwipeRight);
        return;
      }
      dragX.set(withSpring(0, RETURN_SPRING));
      if (isChosen) {
        scheduleOnRN(onSwipeLeft);
      }
    },
  });
}
