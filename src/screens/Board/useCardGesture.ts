import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { HostInstance } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useCardDragController, type DragSource } from './CardDragContext';
import type { Point } from './hitTesting';

const LONG_PRESS_MS = 300;

type CardGesture = {
  gesture: PanGesture;
  cardRef: RefObject<HostInstance | null>;
  isDragged: boolean;
};

export function useCardGesture({ taskId, columnId }: DragSource): CardGesture {
  const { pointer, draggedTaskId, startDrag, endDrag } =
    useCardDragController();
  const cardRef = useRef<HostInstance>(null);
  const [isDragged, setIsDragged] = useState(false);

  const handleStart = (point: Point) => {
    if (cardRef.current) {
      setIsDragged(true);
      startDrag({ taskId, columnId }, cardRef.current, point);
    } else {
      endDrag(null);
    }
  };
  const handleEnd = (dropPoint: Point | null) => {
    setIsDragged(false);
    endDrag(dropPoint);
  };

  // A change from another device can unmount the card, and its gesture then reports no end.
  const cancelDrag = useEffectEvent(() => {
    if (isDragged) {
      endDrag(null);
    }
  });
  useEffect(() => () => cancelDrag(), []);

  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    activeCursor: 'grabbing',
    onActivate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      if (draggedTaskId.get() === null) {
        draggedTaskId.set(taskId);
        pointer.set({ x, y });
        scheduleOnRN(handleStart, { x, y });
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
        scheduleOnRN(handleEnd, canceled ? null : pointer.get());
      }
    },
  });

  return { gesture, cardRef, isDragged };
}
