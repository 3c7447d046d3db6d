import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.group,
  },
  // The value moves below the title when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { maxWidth: '100%' },
  // A long subtitle wraps instead of displacing a short value.
  titlesWithSubtitle: { flexBasis: '50%', flexGrow: 1 },
  value: { maxWidth: '100%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
}));
