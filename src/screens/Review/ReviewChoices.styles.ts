import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  choices: { gap: spacing.sm },
  transparent: { opacity: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    ...surfaces.card,
    flex: 1,
    minHeight: sizes.controlLarge + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.group,
  },
  shortcutHint: {
    position: 'absolute',
    top: '50%',
    right: spacing.lg,
    transform: [{ translateY: '-50%' }],
    pointerEvents: 'none',
  },
}));
