import {
  contentColumn,
  createStyles,
  fonts,
  radius,
  sizes,
  spacing,
} from '../../theme';

export const MICROPHONE_SIZE = 2 * sizes.touchTarget;
const RING_WIDTH = spacing.xl;

export const useStyles = createStyles(({ colors }) => ({
  modal: { margin: 0 },
  sheet: { flex: 1, backgroundColor: colors.background },
  closing: { pointerEvents: 'none' },
  column: { ...contentColumn, flex: 1, gap: spacing.lg },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  status: { flexShrink: 1 },
  body: { flex: 1 },
  transcript: { gap: spacing.lg, paddingHorizontal: spacing.md },
  transcriptText: {
    fontFamily: fonts.bold,
    lineHeight: sizes.touchTarget - spacing.xxs,
  },
  blocked: { flexGrow: 1 },
  microphone: { alignSelf: 'center', padding: 2 * RING_WIDTH },
  ring: {
    position: 'absolute',
    inset: RING_WIDTH,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  outerRing: { inset: 0, opacity: 0.5 },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
}));
