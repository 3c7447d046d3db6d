import {
  contentColumn,
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  field: {
    ...surfaces.card,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
}));
