import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors, surfaces }) => ({
  region: {
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: spacing.lg,
  },
  toast: {
    ...surfaces.floating,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.reviewCard,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
