import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Task } from '../../services/generated';
import { useStyles } from './CardStack.styles';
import { SwipeableCard } from './SwipeableCard';
import type { ReviewSession } from './useReviewSession';

/** At font scale 1. With less room the screen scrolls. */
const MIN_HEIGHT = 250;
const MAX_HEIGHT_SCALE = 1.6;

type Props = {
  session: ReviewSession;
  renderCard: (task: Task) => ReactNode;
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
};

export function CardStack({
  session,
  renderCard,
  ...swipeHandlers
}: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const {
    currentTask: task,
    remainingCount,
    exitingChoice,
    undoneChoice,
  } = session;

  // The cards are keyed siblings, so the chosen one stays mounted and exits from where it was released.
  return (
    <View
      style={[
        styles.stack,
        { minHeight: MIN_HEIGHT * Math.min(fontScale, MAX_HEIGHT_SCALE) },
      ]}
    >
      {remainingCount > 2 && <View style={[styles.card, styles.thirdCard]} />}
      {remainingCount > 1 && <View style={[styles.card, styles.secondCard]} />}
      {task && (
        <SwipeableCard
          key={task.id}
          undoneOutcome={
            undoneChoice?.task.id === task.id ? undoneChoice.outcome : undefined
          }
          {...swipeHandlers}
        >
          {renderCard(task)}
        </SwipeableCard>
      )}
      {exitingChoice && exitingChoice.task.id !== task?.id && (
        <SwipeableCard
          key={exitingChoice.task.id}
          exitOutcome={exitingChoice.outcome}
          {...swipeHandlers}
        >
          {renderCard(exitingChoice.task)}
        </SwipeableCard>
      )}
    </View>
  );
}
