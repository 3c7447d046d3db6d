import { contentColumn, createStyles, spacing } from '../../theme';
import { BOARD_MARGIN, COLUMN_GAP } from './getBoardLayout';

export const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  board: {
    flex: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    overflow: 'hidden',
  },
  empty: { ...contentColumn, flexGrow: 1, paddingTop: spacing.lg },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
    paddingHorizontal: BOARD_MARGIN,
  },
  tab: { flexGrow: 1, paddingHorizontal: spacing.xs },
  // Two tabs a line, instead of three and one.
  wrappedTab: { minWidth: '45%' },
  columns: {
    height: '100%',
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingHorizontal: BOARD_MARGIN,
  },
}));
