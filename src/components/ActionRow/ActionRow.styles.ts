import { createStyles, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  actionBelow: {
    alignItems: 'flex-start',
    paddingLeft: spacing.lg + sizes.tile + spacing.md,
    paddingRight: spacing.lg,
  },
}));
