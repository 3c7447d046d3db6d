import { COLUMN_IDS, type ColumnId } from '../../domain/boardColumns';
import { BOARD_MARGIN, COLUMN_GAP } from './getBoardLayout';

const EDGE_WIDTH = 44;
const TAB_HIT_SLOP = { horizontal: 4, vertical: 14 };

export type Point = { x: number; y: number };
export type Frame = Point & { width: number; height: number };

/** In window coordinates. */
export type DropZones = {
  /** In the order of `COLUMN_IDS`; empty when the board has no tabs. */
  tabFrames: Frame[];
  pagerFrame: Frame;
  columnWidth: number;
};

function containsPoint(
  frame: Frame,
  { x, y }: Point,
  hitSlop = { horizontal: 0, vertical: 0 },
): boolean {
  'worklet';
  return (
    x >= frame.x - hitSlop.horizontal &&
    x <= frame.x + frame.width + hitSlop.horizontal &&
    y >= frame.y - hitSlop.vertical &&
    y <= frame.y + frame.height + hitSlop.vertical
  );
}

/** Returns the column whose tab or body is under `point`. */
export function findDropColumn(
  point: Point,
  { tabFrames, pagerFrame, columnWidth }: DropZones,
  scrollOffset: number,
): ColumnId | null {
  'worklet';
  if (containsPoint(pagerFrame, point)) {
    const contentX = point.x - pagerFrame.x + scrollOffset - BOARD_MARGIN;
    const index = (contentX + COLUMN_GAP / 2) / (columnWidth + COLUMN_GAP);
    // The margins belong to the outer columns: scrolling at an edge leaves the pointer there.
    const nearestIndex = Math.min(Math.max(0, index), COLUMN_IDS.length - 1);
    return COLUMN_IDS[Math.floor(nearestIndex)] ?? null;
  }
  const tabIndex = tabFrames.findIndex(frame =>
    containsPoint(frame, point, TAB_HIT_SLOP),
  );
  return COLUMN_IDS[tabIndex] ?? null;
}

/** Returns -1 at the pager's left edge, 1 at its right edge and 0 elsewhere. */
export function getEdgeDirection(point: Point, pagerFrame: Frame): number {
  'worklet';
  if (!containsPoint(pagerFrame, point)) {
    return 0;
  }
  if (point.x < pagerFrame.x + EDGE_WIDTH) {
    return -1;
  }
  return point.x > pagerFrame.x + pagerFrame.width - EDGE_WIDTH ? 1 : 0;
}
