import { useEffect, useEffectEvent, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getEdgeDirection, type Point } from './hitTesting';
import type { CardDrag } from './useCardDrag';
import type { Pager } from './usePager';

const FIRST_PAGE_DELAY_MS = 350;
const NEXT_PAGE_DELAY_MS = 900;

/** Scrolls by one column at intervals while a dragged card is at an edge of the pager. */
export function useEdgePaging(
  drag: CardDrag | null,
  pointer: SharedValue<Point>,
  { pageIndex, scrollToPage }: Pager,
): void {
  const [direction, setDirection] = useState(0);
  const scrollByPage = useEffectEvent(() =>
    scrollToPage(pageIndex + direction),
  );

  useAnimatedReaction(
    () => (drag ? getEdgeDirection(pointer.get(), drag.zones.pagerFrame) : 0),
    (newDirection, previousDirection) => {
      if (newDirection !== previousDirection) {
        scheduleOnRN(setDirection, newDirection);
      }
    },
  );

  useEffect(() => {
    if (direction === 0) {
      return undefined;
    }
    const scrollAndRepeat = () => {
      scrollByPage();
      timeoutId = setTimeout(scrollAndRepeat, NEXT_PAGE_DELAY_MS);
    };
    let timeoutId = setTimeout(scrollAndRepeat, FIRST_PAGE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [direction]);
}
