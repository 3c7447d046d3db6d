import { useEffect } from 'react';
import type { FlatList } from 'react-native';
import Animated, {
  clamp,
  measure,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';
import type { DragValues } from './ReorderContext';

/** The list's `windowSize`, in viewports. */
export const WINDOW_SIZE = 11;
/** In viewports. Any further, the list would unmount the dragged row and cancel its gesture. */
const MAX_SCROLL_DISTANCE = (WINDOW_SIZE - 1) / 2 - 1;
const EDGE_HEIGHT = 72;
const MAX_POINTS_PER_MS = 0.9;

type Options<Item> = {
  listRef: AnimatedRef<FlatList<Item>>;
  dragValues: DragValues;
  isDragging: boolean;
  bottomInset: number;
};

type AutoScroll = {
  /** For a view with the list's frame. */
  viewportRef: AnimatedRef<Animated.View>;
  onContentSizeChange: (width: number, height: number) => void;
};

/** Scrolls while a dragged row is near an edge of the list; the nearer, the faster. */
export function useAutoScroll<Item>({
  listRef,
  dragValues: { drag, pointer, scrollOffset },
  isDragging,
  bottomInset,
}: Options<Item>): AutoScroll {
  const viewportRef = useAnimatedRef<Animated.View>();
  const contentHeight = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentDrag = drag.get();
    const currentPointer = pointer.get();
    const viewport = measure(viewportRef);
    if (!currentDrag || !currentPointer || !viewport) {
      return;
    }
    // Only the edge that the pointer has moved towards counts, so lifting a row near an edge scrolls nothing.
    const direction = Math.sign(currentPointer.translationY);
    const pointerY = currentPointer.windowY - viewport.pageY;
    const edgeDistance =
      direction < 0 ? pointerY : viewport.height - bottomInset - pointerY;
    const edgeDepth = Math.min(
      EDGE_HEIGHT - edgeDistance,
      Math.abs(currentPointer.translationY),
    );
    const speed = clamp(edgeDepth / EDGE_HEIGHT, 0, 1) * MAX_POINTS_PER_MS;
    const nextOffset =
      scrollOffset.get() + direction * speed * (timeSincePreviousFrame ?? 0);
    const distance = Math.abs(nextOffset - currentDrag.startScrollOffset);
    if (speed > 0 && distance < MAX_SCROLL_DISTANCE * viewport.height) {
      const maxOffset = Math.max(0, contentHeight.get() - viewport.height);
      scrollTo(listRef, 0, clamp(nextOffset, 0, maxOffset), false);
    }
  }, false);

  useEffect(
    () => frameCallback.setActive(isDragging),
    [frameCallback, isDragging],
  );

  return {
    viewportRef,
    onContentSizeChange: (_width, height) => contentHeight.set(height),
  };
}
