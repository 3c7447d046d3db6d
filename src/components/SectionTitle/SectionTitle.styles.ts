import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  title: {
    paddingHorizontal: spacing.sm,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
}));
