import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  keyCap: {
    minWidth: sizes.chipSmall,
    minHeight: sizes.chipSmall,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radius.key,
    backgroundColor: colors.surfaceVariant,
  },
}));
