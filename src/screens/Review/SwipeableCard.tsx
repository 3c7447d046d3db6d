import type { ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';
import type { ReviewOutcome } from '../../domain/reviewOutcome';
import { useStyles } from './CardStack.styles';
import { SwipeHint } from './SwipeHint';
import { useCardMotion } from './useCardMotion';
import { useCardSwipe } from './useCardSwipe';

type Props = {
  /** Set once a choice was made for the card. It then ignores touches and screen readers skip it. */
  exitOutcome?: ReviewOutcome;
  /** Set when the card mounts because its choice was undone. */
  undoneOutcome?: ReviewOutcome;
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
  children: ReactNode;
};

export function SwipeableCard({
  exitOutcome,
  undoneOutcome,
  children,
  ...swipeHandlers
}: Props): ReactNode {
  const styles = useStyles();
  const isExiting = exitOutcome !== undefined;
  const dragX = useSharedValue(0);
  const gesture = useCardSwipe({
    dragX,
    isEnabled: !isExiting,
    ...swipeHandlers,
  });
  const motionStyle = useCardMotion(dragX, exitOutcome, undoneOutcome);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        aria-hidden={isExiting}
        style={[styles.card, isExiting && styles.exiting, motionStyle]}
      >
        {children}
        <SwipeHint choice="today" dragX={dragX} />
        <SwipeHint choice="later" dragX={dragX} />
      </Animated.View>
    </GestureDetector>
  );
}
