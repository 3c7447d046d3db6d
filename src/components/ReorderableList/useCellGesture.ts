import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDragActivation } from '../../hooks/useDragActivation';
import { durationsMs } from '../../theme';
import { useReorderContext } from './ReorderContext';

/** Above the distance at which a touch fails its long press and a sideways swipe starts. */
const MOUSE_DRAG_DISTANCE = 16;
const SETTLE_TIMING = { duration: durationsMs.medium };

/** Drags the row at `index` after a long press. A second finger on another row does nothing. */
export function useCellGesture(index: number): PanGesture {
  const {
    reorderableCount,
    dropCount,
    drag,
    pointer,
    dragOffset,
    dropTarget,
    scrollOffset,
    onDragStart,
    onDrop,
  } = useReorderContext();
  const { activateAfterLongPress, onBegin, onFinalize } = useDragActivation();

  return usePanGesture({
    enabled: index < reorderableCount && reorderableCount > 1,
    activateAfterLongPress,
    activeCursor: 'grabbing',
    activeOffsetY: [-MOUSE_DRAG_DISTANCE, MOUSE_DRAG_DISTANCE],
    onBegin,
    onFinalize,
    onActivate: ({ absoluteY }) => {
      'worklet';
      if (drag.get()?.dropCount !== dropCount) {
        dragOffset.set(0);
        pointer.set({ windowY: absoluteY, translationY: 0 });
        drag.set({
          dropCount,
          fromIndex: index,
          startScrollOffset: scrollOffset.get(),
          startWindowY: absoluteY,
        });
        scheduleOnRN(onDragStart);
      }
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      const currentDrag = drag.get();
      if (currentDrag?.fromIndex === index) {
        pointer.set({
          windowY: absoluteY,
          translationY: absoluteY - currentDrag.startWindowY,
        });
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (drag.get()?.fromIndex === index) {
        const target = (!canceled && dropTarget.get()) || { index, offset: 0 };
        pointer.set(null);
        dragOffset.set(
          withTiming(target.offset, SETTLE_TIMING, () => {
            'worklet';
            scheduleOnRN(onDrop, index, target.index);
          }),
        );
      }
    },
  });
}
