import { createStyles, radius } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  chooseButton: {
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
