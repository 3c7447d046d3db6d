import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    width: sizes.sidebar,
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  sections: { gap: spacing.lg },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xxs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  selectedItem: { backgroundColor: colors.primaryContainer },
  itemLabel: { flex: 1 },
}));
