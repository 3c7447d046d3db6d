import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ colors, surfaces }) => ({
  section: { gap: spacing.sm },
  card: { ...surfaces.card, borderRadius: radius.group },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.outlineVariant,
  },
  footnote: { paddingHorizontal: spacing.sm },
}));
