import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  inline: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  small: { minHeight: sizes.touchTarget },
  regular: { minHeight: sizes.control },
  large: { minHeight: sizes.controlLarge },
  label: { flexShrink: 1 },
}));
