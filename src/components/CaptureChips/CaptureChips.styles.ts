import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.sm + spacing.xxs,
  },
}));
