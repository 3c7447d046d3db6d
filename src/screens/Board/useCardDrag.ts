import { useMemo, useRef, useState, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import type { CardDragController, DragSource } from './CardDragContext';
import {
  findDropColumn,
  type DropZones,
  type Frame,
  type Point,
} from './hitTesting';
import { useMoveToColumn } from './useMoveToColumn';
import type { Pager } from './usePager';

/** Measured once, in window coordinates, when the drag starts. */
export type CardDrag = DragSource & {
  startPoint: Point;
  cardFrame: Frame;
  boardFrame: Frame;
  zones: DropZones;
};

type ViewRef = RefObject<HostInstance | null>;
type CardDragState = Record<'boardRef' | 'tabsRef' | 'pagerRef', ViewRef> & {
  drag: CardDrag | null;
  controller: CardDragController;
};

/** Returns a plain object: a worklet cannot capture a DOMRect. */
function measureFrame(
  view: Pick<HostInstance, 'getBoundingClientRect'>,
): Frame {
  const { x, y, width, height } = view.getBoundingClientRect();
  return { x, y, width, height };
}

export function useCardDrag({ layout, scrollOffset }: Pager): CardDragState {
  const { claimPointer, playHaptic } = useServices();
  const moveToColumn = useMoveToColumn();
  const boardRef = useRef<HostInstance>(null);
  const tabsRef = useRef<HostInstance>(null);
  const pagerRef = useRef<HostInstance>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const draggedTaskId = useSharedValue<string | null>(null);
  const [drag, setDrag] = useState<CardDrag | null>(null);
  // The controller reads this copy: depending on `drag` would render every card at each drag.
  const dragRef = useRef(drag);

  const controller = useMemo<CardDragController>(
    () => ({
      pointer,
      draggedTaskId,
      startDrag(source, card, startPoint) {
        if (!boardRef.current || !pagerRef.current) {
          return;
        }
        claimPointer();
        playHaptic('impact');
        dragRef.current = {
          ...source,
          startPoint,
          cardFrame: measureFrame(card),
          boardFrame: measureFrame(boardRef.current),
          zones: {
            tabFrames: Array.from(
              tabsRef.current?.children ?? [],
              measureFrame,
            ),
            pagerFrame: measureFrame(pagerRef.current),
            columnWidth: layout.columnWidth,
          },
        };
        setDrag(dragRef.current);
      },
      endDrag(dropPoint) {
        const endedDrag = dragRef.current;
        dragRef.current = null;
        draggedTaskId.set(null);
        setDrag(null);
        if (!endedDrag || !dropPoint) {
          return;
        }
        const columnId = findDropColumn(
          dropPoint,
          endedDrag.zones,
          scrollOffset.get(),
        );
        if (columnId && columnId !== endedDrag.columnId) {
          moveToColumn(endedDrag.taskId, columnId);
        }
      },
    }),
    [
      claimPointer,
      draggedTaskId,
      layout,
      moveToColumn,
      playHaptic,
      pointer,
      scrollOffset,
    ],
  );

  return { drag, controller, boardRef, tabsRef, pagerRef };
}
