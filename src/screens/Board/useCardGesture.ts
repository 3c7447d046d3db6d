import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useDragActivation } from '../../hooks/useDragActivation';
import { useCardDragController } from './CardDragContext';
import type { Point } from './hitTesting';

/** `onEnd` receives null when the system cancels the gesture. */
export function useCardGesture(
  taskId: string,
  onStart: (point: Point) => void,
  onEnd: (dropPoint: Point | null) => void,
): PanGesture {
  const { pointer, draggedTaskId } = useCardDragController();
  const { activateAfterLongPress, onBegin, onFinalize } = useDragActivation();

  return usePanGesture({
    activateAfterLongPress,
    onBegin,
    onFinalize,
    activeCursor: 'grabbing',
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
  });
}
