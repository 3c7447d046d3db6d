import { createStyles, radius, sizes, spacing } from '../../theme';

const BADGE_SIZE = 18;

export const useStyles = createStyles(({ colors, surfaces }) => ({
  positioner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    ...surfaces.floating,
    width: '100%',
    maxWidth: sizes.content - 2 * spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs + spacing.xxs,
    borderRadius: radius.pill,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: 0,
    left: '50%',
    transform: [{ translateX: spacing.xs }],
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
