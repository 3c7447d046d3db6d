import { createStyles, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  form: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  texts: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
