import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  message: { flexShrink: 1 },
}));
