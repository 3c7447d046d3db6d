export type DropTarget = {
  index: number;
  /** The dragged row's distance from its original top once it rests at `index`. */
  offset: number;
};

/**
 * Returns where the row at `fromIndex` lands after a vertical drag of `dragOffset`. It passes a
 * neighbour at half of that neighbour's height. It never passes an unmeasured row or `rowCount`.
 */
export function getDropTarget(
  rowHeights: readonly (number | undefined)[],
  rowCount: number,
  fromIndex: number,
  dragOffset: number,
): DropTarget {
  'worklet';
  const step = dragOffset < 0 ? -1 : 1;
  let index = fromIndex;
  let offset = 0;
  while (index + step >= 0 && index + step < rowCount) {
    const height = rowHeights[index + step];
    if (!height || Math.abs(dragOffset) - Math.abs(offset) < height / 2) {
      break;
    }
    index += step;
    offset += step * height;
  }
  return { index, offset };
}
