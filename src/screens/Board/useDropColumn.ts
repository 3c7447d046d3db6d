import { useEffect, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ColumnId } from '../../domain/boardColumns';
import { useServices } from '../../hooks/useServices';
import { findDropColumn, type Point } from './hitTesting';
import type { CardDrag } from './useCardDrag';
import type { Pager } from './usePager';

/** Returns the column that a drop would move the card to, and plays a haptic when it changes. */
export function useDropColumn(
  drag: CardDrag | null,
  pointer: SharedValue<Point>,
  { scrollOffset }: Pager,
): ColumnId | null {
  const { playHaptic } = useServices();
  const [dropColumnId, setDropColumnId] = useState<ColumnId | null>(null);

  useAnimatedReaction(
    () => {
      const columnId =
        drag && findDropColumn(pointer.get(), drag.zones, scrollOffset.get());
      return columnId === drag?.columnId ? null : columnId;
    },
    (columnId, previousColumnId) => {
      if (columnId !== previousColumnId) {
        scheduleOnRN(setDropColumnId, columnId);
      }
    },
  );

  useEffect(() => {
    if (dropColumnId) {
      playHaptic('selection');
    }
  }, [dropColumnId, playHaptic]);

  return drag && dropColumnId;
}
