import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  clamp,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Chip } from '../../components/Chip/Chip';
import { SCHEDULE_APPEARANCES } from '../../components/WhenSheet/scheduleAppearances';
import { getColumnDate, type ColumnId } from '../../domain/boardColumns';
import { useDateFormat } from '../../hooks/useDateFormat';
import { durationsMs, spacing } from '../../theme';
import { BoardCard } from './BoardCard';
import { useStyles } from './DraggableCard.styles';
import type { Point } from './hitTesting';
import type { CardDrag } from './useCardDrag';

const TILT_DEGREES = -3;
const EDGE_MARGIN = spacing.sm;
const EXIT_ANIMATION = FadeOut.duration(durationsMs.short);

type Props = {
  drag: CardDrag;
  pointer: SharedValue<Point>;
  dropColumnId: ColumnId | null;
};

/** The copy of a card that follows the pointer. It stays on screen and below the tabs, so it hides no target. */
export function DragPreview({ drag, pointer, dropColumnId }: Props): ReactNode {
  const { taskId, columnId, startPoint, cardFrame, boardFrame } = drag;
  const styles = useStyles();
  const tilt = useSharedValue(0);
  const maxLeft = boardFrame.width - cardFrame.width - EDGE_MARGIN;
  const minTop = drag.zones.pagerFrame.y - boardFrame.y;
  const maxTop = boardFrame.height - cardFrame.height - spacing.xl;

  useEffect(
    () => tilt.set(withTiming(TILT_DEGREES, { duration: durationsMs.short })),
    [tilt],
  );

  const motionStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    const left = cardFrame.x - boardFrame.x + x - startPoint.x;
    const top = cardFrame.y - boardFrame.y + y - startPoint.y;
    return {
      transform: [
        { translateX: clamp(left, EDGE_MARGIN, maxLeft) },
        { translateY: clamp(top, minTop, maxTop) },
        { rotate: `${tilt.get()}deg` },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      exiting={EXIT_ANIMATION}
      testID="dragPreview"
      style={[styles.preview, { width: cardFrame.width }, motionStyle]}
    >
      <BoardCard taskId={taskId} columnId={columnId} tabIndex={-1} />
      {dropColumnId && <DropDate columnId={dropColumnId} />}
    </Animated.View>
  );
}

function DropDate({ columnId }: { columnId: ColumnId }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatDay } = useDateFormat();
  const date = getColumnDate(columnId, today);

  return (
    <Chip
      isFilled
      size="small"
      icon={SCHEDULE_APPEARANCES[columnId].icon}
      label={date ? formatDay(date) : t('common.someday')}
      style={styles.dropDate}
    />
  );
}
