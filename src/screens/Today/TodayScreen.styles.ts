import { contentColumn, createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  screen: { flex: 1 },
  list: { ...contentColumn, flexGrow: 1, paddingTop: spacing.lg },
  carriedOverBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.sm,
  },
  hoverAction: { padding: spacing.xs, borderRadius: radius.field },
  doneTitle: { paddingTop: spacing.md },
  doneCard: { marginTop: -spacing.sm },
}));
