import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getBoardLayout, type BoardLayout } from './getBoardLayout';

export type Pager = {
  layout: BoardLayout;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
  /** The page nearest to the scroll offset. */
  pageIndex: number;
  /** Does nothing for an index out of range. */
  scrollToPage: (index: number) => void;
};

export function usePager(boardWidth: number): Pager {
  const { fontScale } = useWindowDimensions();
  const reducesMotion = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.x),
  );
  const [pageIndex, setPageIndex] = useState(0);
  const layout = useMemo(
    () => getBoardLayout(boardWidth, fontScale),
    [boardWidth, fontScale],
  );
  const { pageOffsets } = layout;

  useAnimatedReaction(
    () => {
      const offset = scrollOffset.get();
      const distances = pageOffsets.map(pageOffset =>
        Math.abs(pageOffset - offset),
      );
      return distances.indexOf(Math.min(...distances));
    },
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setPageIndex, index);
      }
    },
  );

  const scrollToPage = (index: number) => {
    const x = pageOffsets[index];
    if (x !== undefined) {
      scrollRef.current?.scrollTo({ x, animated: !reducesMotion });
    }
  };

  return { layout, scrollRef, scrollOffset, onScroll, pageIndex, scrollToPage };
}
