import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors, surfaces }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
  },
  surface: surfaces.card,
  selected: { boxShadow: `0 0 0 2px ${colors.accent}` },
  leading: {
    width: sizes.touchTarget,
    marginLeft: spacing.sm + spacing.xxs,
    alignItems: 'center',
  },
  body: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
    minHeight: sizes.control,
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  bodyAfterLeading: { paddingLeft: spacing.xs + spacing.xxs },
  compactBody: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  trailing: { marginRight: spacing.md },
  doneTitle: { textDecorationLine: 'line-through' },
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  metaLabel: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  metaText: { flexShrink: 1 },
}));
