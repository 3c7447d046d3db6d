import { contentColumn, createStyles, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  buttons: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  title: { flex: 1 },
}));
