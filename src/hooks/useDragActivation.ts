import {
  PointerType,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const LONG_PRESS_MS = 300;

/** Pan options that start a drag after a long press, or at once with a mouse, whose movement does not scroll. */
export function useDragActivation(): Pick<
  PanGestureConfig,
  'activateAfterLongPress' | 'onBegin' | 'onFinalize'
> {
  const longPressMs = useSharedValue(LONG_PRESS_MS);

  return {
    activateAfterLongPress: longPressMs,
    onBegin: ({ pointerType }) => {
      'worklet';
      if (pointerType === PointerType.MOUSE) {
        longPressMs.set(0);
      }
    },
    onFinalize: () => {
      'worklet';
      longPressMs.set(LONG_PRESS_MS);
    },
  };
}
