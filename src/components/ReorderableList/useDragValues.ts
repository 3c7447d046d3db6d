import { useMemo } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../hooks/useServices';
import { getDropTarget } from './getDropTarget';
import type { Drag, DragPointer, DragValues } from './ReorderContext';

/** Creates the state of a drag on the UI thread, and keeps the dragged row under the pointer. */
export function useDragValues(
  scrollOffset: SharedValue<number>,
  reorderableCount: number,
): DragValues {
  const { playHaptic } = useServices();
  const drag = useSharedValue<Drag | null>(null);
  const pointer = useSharedValue<DragPointer | null>(null);
  const dragOffset = useSharedValue(0);
  const rowHeights = useSharedValue<(number | undefined)[]>([]);

  const dropTarget = useDerivedValue(() => {
    const currentDrag = drag.get();
    return (
      currentDrag &&
      getDropTarget(
        rowHeights.get(),
        reorderableCount,
        currentDrag.fromIndex,
        dragOffset.get(),
      )
    );
  });

  useAnimatedReaction(
    () => {
      const currentDrag = drag.get();
      const currentPointer = pointer.get();
      return currentDrag && currentPointer
        ? currentPointer.translationY +
            scrollOffset.get() -
            currentDrag.startScrollOffset
        : null;
    },
    offset => {
      if (offset !== null) {
        dragOffset.set(offset);
      }
    },
  );

  useAnimatedReaction(
    () => (pointer.get() && dropTarget.get()?.index) ?? null,
    (index, previousIndex) => {
      if (index !== null && previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(playHaptic, 'selection');
      }
    },
  );

  return useMemo(
    () => ({ drag, pointer, dragOffset, dropTarget, scrollOffset, rowHeights }),
    [drag, pointer, dragOffset, dropTarget, scrollOffset, rowHeights],
  );
}
