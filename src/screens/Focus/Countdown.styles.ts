import { createStyles, radius, sizes, spacing } from '../../theme';

export const RING_STROKE_WIDTH = spacing.md + spacing.xxs;
export const SEGMENT_WIDTH = sizes.tile;

export const useStyles = createStyles(({ colors }) => ({
  countdown: { alignItems: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
  segments: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  segment: {
    width: SEGMENT_WIDTH,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  segmentFill: {
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
