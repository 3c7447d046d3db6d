import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  card: { ...surfaces.card, padding: spacing.lg, borderRadius: radius.group },
}));
