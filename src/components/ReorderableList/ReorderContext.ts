import { createContext, useContext } from 'react';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { DropTarget } from './getDropTarget';

export type Drag = {
  /** The list's `dropCount` when the drag began. Cells with a later count ignore the drag. */
  dropCount: number;
  fromIndex: number;
  startScrollOffset: number;
  startWindowY: number;
};

/** `windowY` is the pointer's position and `translationY` its movement since the drag began. */
export type DragPointer = { windowY: number; translationY: number };

export type DragValues = {
  drag: SharedValue<Drag | null>;
  /** Null once the pointer is released, while the row settles. */
  pointer: SharedValue<DragPointer | null>;
  /** The dragged row's distance from its original top. */
  dragOffset: SharedValue<number>;
  dropTarget: DerivedValue<DropTarget | null>;
  scrollOffset: SharedValue<number>;
  rowHeights: SharedValue<(number | undefined)[]>;
};

export type ReorderState = DragValues & {
  reorderableCount: number;
  dropCount: number;
  onDragStart: () => void;
  onDrop: (fromIndex: number, toIndex: number) => void;
};

export const ReorderContext = createContext<ReorderState | null>(null);

export function useReorderContext(): ReorderState {
  const state = useContext(ReorderContext);
  if (!state) {
    throw new Error('useReorderContext requires a ReorderableList ancestor');
  }
  return state;
}
