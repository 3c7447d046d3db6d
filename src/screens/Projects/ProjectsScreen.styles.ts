import { contentColumn, createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.lg,
  },
  tagSection: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
