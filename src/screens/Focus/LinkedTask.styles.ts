import { createStyles, radius, sizes } from '../../theme';

/** That of a card with one line of details, so linking a task does not move the controls. */
const CARD_HEIGHT = 78;

export const useStyles = createStyles(({ colors, surfaces }) => ({
  fullHeight: { minHeight: CARD_HEIGHT },
  compactCard: { ...surfaces.card, minHeight: sizes.control },
  chooseButton: {
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
