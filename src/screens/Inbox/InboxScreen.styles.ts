import { contentColumn, createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  screen: { flex: 1 },
  list: { ...contentColumn, flexGrow: 1, paddingTop: spacing.lg },
  row: { paddingBottom: spacing.sm },
  address: {
    ...surfaces.card,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs + spacing.xxs,
    paddingLeft: spacing.lg + spacing.xxs,
    borderRadius: radius.reviewCard,
  },
  addressText: { flexShrink: 1 },
}));
