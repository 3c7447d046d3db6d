import { contentColumn, createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  screen: { flex: 1 },
  list: { ...contentColumn, flexGrow: 1, paddingTop: spacing.lg },
  row: { paddingBottom: spacing.sm },
  // Takes back the empty state's padding, which the address needs on a 320 pt screen.
  addressRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
  },
  address: {
    ...surfaces.card,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs + spacing.xxs,
    paddingLeft: spacing.lg,
    borderRadius: radius.reviewCard,
  },
  addressText: { flexShrink: 1 },
}));
