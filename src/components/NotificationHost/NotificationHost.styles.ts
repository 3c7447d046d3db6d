import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors, surfaces }) => ({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notification: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  banner: {
    ...surfaces.floating,
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.md,
    padding: spacing.md,
    // Separates the banner from the cards of the same colour below it.
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.group,
  },
  bannerHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  preview: {
    padding: spacing.md,
    paddingTop: spacing.xl,
    borderRadius: radius.reviewCard,
    backgroundColor: colors.primaryContainer,
  },
  previewCard: {
    ...surfaces.card,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  promptButtons: { gap: spacing.xs, paddingTop: spacing.xs },
}));
