import { createStyles, radius, sizes, spacing, typography } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  texts: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginLeft: -spacing.xs,
  },
  fields: { flex: 1, marginLeft: spacing.xxs },
  // Centres the first line on the checkbox.
  title: {
    paddingVertical: (sizes.touchTarget - typography.heading.lineHeight) / 2,
  },
  notes: { minHeight: sizes.touchTarget, color: colors.onSurfaceVariant },
  error: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.errorContainer,
  },
  errorText: { flexBasis: '55%', flexGrow: 1, paddingVertical: spacing.xs },
  source: { alignItems: 'center' },
}));
