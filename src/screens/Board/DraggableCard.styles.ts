import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ colors, surfaces }) => ({
  cell: { marginBottom: spacing.sm },
  invisible: { opacity: 0 },
  placeholder: {
    position: 'absolute',
    inset: 0,
    borderWidth: spacing.xxs,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
    opacity: 0.6,
  },
  preview: {
    ...surfaces.floating,
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  dropDate: { position: 'absolute', right: spacing.lg, bottom: -spacing.md },
}));
