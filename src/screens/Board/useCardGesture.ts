import {
  PointerType,
  usePanGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useCardDragController } from './CardDragContext';
import type { Point } from './hitTesting';

const LONG_PRESS_MS = 300;

/** `onEnd` receives null when the system cancels the gesture. */
export function useCardGesture(
  taskId: string,
  onStart: (point: Point) => void,
  onEnd: (dropPoint: Point | null) => void,
): PanGesture {
  const { pointer, draggedTaskId } = useCardDragController();
  const longPressMs = useSharedValue(LONG_PRESS_MS);

  return usePanGesture({
    activateAfterLongPress: longPressMs,
    activeCursor: 'grabbing',
    onBegin: ({ pointerType }) => {
      'worklet';
      // Moving a mouse does not scroll, so its drag needs no long press.
      if (pointerType === PointerType.MOUSE) {
        longPressMs.set(0);
      }
    },
    onActivate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      if (draggedTaskId.get() === null) {
        draggedTaskId.set(taskId);
        pointer.set({ x, y });
        scheduleOnRN(onStart, { x, y });
      }
    },
    onUpdate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      if (draggedTaskId.get() === taskId) {
        pointer.set({ x, y });
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (draggedTaskId.get() === taskId) {
        scheduleOnRN(onEnd, canceled ? null : pointer.get());
      }
    },
    onFinalize: () => {
      'worklet';
      longPressMs.set(LONG_PRESS_MS);
    },
  });
}
