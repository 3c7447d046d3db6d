import { contentColumn, createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.lg,
  },
  emptyCard: {
    ...surfaces.card,
    paddingVertical: spacing.md,
    borderRadius: radius.group,
  },
  tagSection: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
