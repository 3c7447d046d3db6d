import { contentColumn, createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  content: { ...contentColumn, flexGrow: 1, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { marginBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  titleTexts: { flex: 1 },
}));
