import { createContext, useContext } from 'react';
import type { HostInstance } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { ColumnId } from '../../domain/boardColumns';
import type { Point } from './hitTesting';

export type DragSource = { taskId: string; columnId: ColumnId };

export type CardDragController = {
  /** In window coordinates. It keeps its last value after a drag. */
  pointer: SharedValue<Point>;
  /** Set on the UI thread, so that a second finger cannot start another drag. */
  draggedTaskId: SharedValue<string | null>;
  startDrag: (source: DragSource, card: HostInstance, point: Point) => void;
  /** A null `dropPoint` cancels the drag. */
  endDrag: (dropPoint: Point | null) => void;
};

export const CardDragContext = createContext<CardDragController | null>(null);

export function useCardDragController(): CardDragController {
  const controller = useContext(CardDragContext);
  if (!controller) {
    throw new Error('useCardDragController requires a CardDragContext');
  }
  return controller;
}
