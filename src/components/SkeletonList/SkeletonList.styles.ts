import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors, surfaces }) => ({
  list: { gap: spacing.sm },
  card: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    height: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  shortLine: { width: '30%' },
}));
