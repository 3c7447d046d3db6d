import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  shortContainer: { gap: spacing.lg, paddingVertical: spacing.xs },
  texts: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  illustration: { alignSelf: 'center', padding: spacing.xl },
  outerDisc: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    opacity: 0.45,
  },
  innerDisc: { padding: spacing.xxl, borderRadius: radius.pill },
  shortDisc: { padding: spacing.md },
}));
