import { createStyles, radius, spacing } from '../../theme';

/** The transform of the card beneath the current one, from which the next card enters. */
export const SECOND_CARD = {
  translateY: spacing.sm + spacing.xxs,
  scaleX: 0.92,
};

export const useStyles = createStyles(({ surfaces }) => ({
  stack: { flexGrow: 1, marginBottom: 2 * SECOND_CARD.translateY },
  card: {
    ...surfaces.floating,
    position: 'absolute',
    inset: 0,
    borderRadius: radius.reviewCard,
  },
  secondCard: {
    transform: [
      { translateY: SECOND_CARD.translateY },
      { scaleX: SECOND_CARD.scaleX },
    ],
  },
  thirdCard: {
    opacity: 0.7,
    transform: [
      { translateY: 2 * SECOND_CARD.translateY },
      { scaleX: SECOND_CARD.scaleX ** 2 },
    ],
  },
  exiting: { pointerEvents: 'none' },
  hint: {
    position: 'absolute',
    inset: 0,
    padding: spacing.xl,
    borderWidth: 3,
    borderRadius: radius.reviewCard,
    pointerEvents: 'none',
  },
  hintLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.field,
  },
}));
