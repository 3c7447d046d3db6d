import { COLUMN_IDS } from '../../domain/boardColumns';
import { spacing } from '../../theme';

export const BOARD_MARGIN = spacing.lg;
export const COLUMN_GAP = spacing.sm + spacing.xxs;
const MIN_COLUMN_WIDTH = 200;
const MAX_PAGED_COLUMN_WIDTH = 330;
const PAGED_COLUMN_TO_BOARD_RATIO = 0.78;

export type BoardLayout = {
  /** False when all the columns fit side by side. */
  isPaged: boolean;
  columnWidth: number;
  /** For each column, the scroll offset that centres it as far as the content allows. */
  pageOffsets: number[];
};

export function getBoardLayout(
  boardWidth: number,
  fontScale: number,
): BoardLayout {
  const columnCount = COLUMN_IDS.length;
  const totalSpacing = 2 * BOARD_MARGIN + (columnCount - 1) * COLUMN_GAP;
  const sideBySideWidth = (boardWidth - totalSpacing) / columnCount;
  const pagedWidth = Math.min(
    boardWidth * PAGED_COLUMN_TO_BOARD_RATIO,
    MAX_PAGED_COLUMN_WIDTH * fontScale,
  );
  const isPaged = sideBySideWidth < MIN_COLUMN_WIDTH * fontScale;
  const columnWidth = Math.floor(isPaged ? pagedWidth : sideBySideWidth);
  const centerInset = Math.floor((boardWidth - columnWidth) / 2);
  const maxOffset = columnCount * columnWidth + totalSpacing - boardWidth;
  const pageOffsets = COLUMN_IDS.map((_, index) => {
    const columnLeft = BOARD_MARGIN + index * (columnWidth + COLUMN_GAP);
    return Math.max(0, Math.min(columnLeft - centerInset, maxOffset));
  });
  return { isPaged, columnWidth, pageOffsets };
}
