import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  column: {
    overflow: 'hidden',
    borderRadius: radius.reviewCard,
    backgroundColor: colors.surfaceVariant,
  },
  dropTarget: { backgroundColor: colors.primaryContainer },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  rows: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
  emptyIcon: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
