import { createStyles, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  form: {
    maxWidth: sizes.dialog,
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  texts: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
