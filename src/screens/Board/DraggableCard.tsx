import {
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View, type HostInstance } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { BoardCard } from './BoardCard';
import { useCardDragController, type DragSource } from './CardDragContext';
import { useStyles } from './DraggableCard.styles';
import type { Point } from './hitTesting';
import { useCardGesture } from './useCardGesture';

/** During its drag the card stays mounted, invisible, because its view owns the gesture. */
export const DraggableCard = memo(function DraggableCard(
  source: DragSource,
): ReactNode {
  const styles = useStyles();
  const { startDrag, endDrag } = useCardDragController();
  const cardRef = useRef<HostInstance>(null);
  const [isDragged, setIsDragged] = useState(false);

  const handleStart = (point: Point) => {
    if (cardRef.current) {
      setIsDragged(true);
      startDrag(source, cardRef.current, point);
    } else {
      endDrag(null);
    }
  };
  const handleEnd = (dropPoint: Point | null) => {
    setIsDragged(false);
    endDrag(dropPoint);
  };
  const gesture = useCardGesture(source.taskId, handleStart, handleEnd);

  // A change from another device can unmount the card, and its gesture then reports no end.
  const cancelDrag = useEffectEvent(() => {
    if (isDragged) {
      endDrag(null);
    }
  });
  useEffect(() => () => cancelDrag(), []);

  return (
    <View ref={cardRef} collapsable={false} style={styles.cell}>
      {isDragged && <View style={styles.placeholder} />}
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} style={isDragged && styles.invisible}>
          <BoardCard {...source} />
        </View>
      </GestureDetector>
    </View>
  );
});
