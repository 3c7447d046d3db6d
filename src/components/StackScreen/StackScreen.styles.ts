import { contentColumn, createStyles, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    ...contentColumn,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
