import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { ROW_TRANSITION } from '../TaskCard/rowTransition';
import { useStyles } from './ReorderableList.styles';
import { useReorderContext } from './ReorderContext';
import { useCellGesture } from './useCellGesture';
import { useCellMotion } from './useCellMotion';

type Props = {
  index: number;
  onLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
};

/**
 * A drop remounts the cell, which clears its transform in the same commit that applies the new
 * order. Clearing it on the UI thread instead would show a wrong order for a frame.
 */
export function ReorderableCell(props: Props): ReactNode {
  const { dropCount } = useReorderContext();
  return <DraggableCell key={dropCount} {...props} />;
}

function DraggableCell({ index, onLayout, children }: Props): ReactNode {
  const styles = useStyles();
  const { rowHeights } = useReorderContext();
  const gesture = useCellGesture(index);
  const { cellStyle, shadowStyle } = useCellMotion(index);
  const height = useSharedValue(0);

  useAnimatedReaction(
    () => height.get(),
    currentHeight =>
      rowHeights.modify(heights => {
        heights[index] = currentHeight;
        return heights;
      }),
  );

  const handleLayout = (event: LayoutChangeEvent) => {
    height.set(event.nativeEvent.layout.height);
    onLayout?.(event);
  };

  return (
    <Animated.View
      layout={ROW_TRANSITION}
      onLayout={handleLayout}
      style={[styles.cell, cellStyle]}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <Animated.View style={[styles.shadow, shadowStyle]} />
          {children}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
