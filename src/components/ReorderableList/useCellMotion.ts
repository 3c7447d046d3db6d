import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { durationsMs } from '../../theme';
import { useReorderContext } from './ReorderContext';

const TIMING = { duration: durationsMs.short };
const LIFT_SCALE = 0.03;

type CellMotion = {
  cellStyle: AnimatedStyle<ViewStyle>;
  shadowStyle: AnimatedStyle<ViewStyle>;
};

/** Lifts the row at `index` while it is dragged, or shifts it when the dragged row passes it. */
export function useCellMotion(index: number): CellMotion {
  const { dropCount, drag, pointer, dragOffset, dropTarget, rowHeights } =
    useReorderContext();

  const isDragged = useDerivedValue(
    () =>
      drag.get()?.dropCount === dropCount && drag.get()?.fromIndex === index,
  );
  const targetShift = useDerivedValue(() => {
    const currentDrag = drag.get();
    const toIndex = dropTarget.get()?.index;
    if (currentDrag?.dropCount !== dropCount || toIndex === undefined) {
      return 0;
    }
    const { fromIndex } = currentDrag;
    const draggedHeight = rowHeights.get()[fromIndex] ?? 0;
    if (index > fromIndex && index <= toIndex) {
      return -draggedHeight;
    }
    return index < fromIndex && index >= toIndex ? draggedHeight : 0;
  });
  const shift = useDerivedValue(() => withTiming(targetShift.get(), TIMING));
  const isHeld = useDerivedValue(
    () => isDragged.get() && pointer.get() !== null,
  );
  const lift = useDerivedValue(() => withTiming(isHeld.get() ? 1 : 0, TIMING));

  const cellStyle = useAnimatedStyle(() => ({
    zIndex: isDragged.get() ? 1 : 0,
    transform: [
      { translateY: isDragged.get() ? dragOffset.get() : shift.get() },
      { scale: 1 + lift.get() * LIFT_SCALE },
    ],
  }));
  const shadowStyle = useAnimatedStyle(() => ({ opacity: lift.get() }));

  return { cellStyle, shadowStyle };
}
