import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

const COLLAPSE_OFFSET = 48;
const EXPAND_OFFSET = 4;
/** Collapsing enlarges the viewport; shorter content would stop overflowing and expand the header again. */
const MIN_OVERFLOW = 120;

type HeaderScroll = {
  isCollapsed: SharedValue<boolean>;
  onScroll: ScrollHandlerProcessed;
};

/** Pass `onScroll` to an `Animated` list and `isCollapsed` to its `TabHeader`. */
export function useHeaderScroll(): HeaderScroll {
  const isCollapsed = useSharedValue(false);

  const onScroll = useAnimatedScrollHandler(
    ({ contentOffset, contentSize, layoutMeasurement }) => {
      if (contentOffset.y <= EXPAND_OFFSET) {
        isCollapsed.set(false);
      } else if (
        contentOffset.y > COLLAPSE_OFFSET &&
        contentSize.height - layoutMeasurement.height > MIN_OVERFLOW
      ) {
        isCollapsed.set(true);
      }
    },
  );

  return { isCollapsed, onScroll };
}
