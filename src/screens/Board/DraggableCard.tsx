import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { BoardCard } from './BoardCard';
import type { DragSource } from './CardDragContext';
import { useStyles } from './DraggableCard.styles';
import { useCardGesture } from './useCardGesture';

/** During its drag the card stays mounted, invisible, because its view owns the gesture. */
export const DraggableCard = memo(function DraggableCard(
  source: DragSource,
): ReactNode {
  const styles = useStyles();
  const { gesture, cardRef, isDragged } = useCardGesture(source);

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
