import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  viewport: { flex: 1 },
  cell: { paddingBottom: spacing.sm },
  shadow: {
    ...surfaces.floating,
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
  },
}));
