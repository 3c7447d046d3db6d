import {
  contentColumn,
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../theme';

const BUTTON_MARGIN = spacing.xs + spacing.xxs;
const BAR_HEIGHT = sizes.touchTarget + 2 * BUTTON_MARGIN;

/** Add this to the bar's `bottomInset` for the bottom padding of the list behind it. */
export const CAPTURE_BAR_CLEARANCE = BAR_HEIGHT + spacing.lg;

export const useStyles = createStyles(({ colors, surfaces }) => ({
  positioner: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  column: contentColumn,
  // Fades the list out, so that no text shows in the gaps around the bars.
  backdrop: {
    position: 'absolute',
    inset: 0,
    top: spacing.lg,
    backgroundColor: colors.background,
    boxShadow: `0 -${spacing.xxxl}px ${spacing.lg}px -${spacing.sm}px ${colors.background}`,
  },
  bar: {
    ...surfaces.floating,
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    borderRadius: radius.reviewCard,
  },
  plus: {
    width: sizes.touchTarget + spacing.xs,
    justifyContent: 'center',
    paddingLeft: spacing.lg + spacing.xxs,
  },
  content: { flex: 1, paddingRight: BAR_HEIGHT },
  contentWithText: { paddingLeft: spacing.lg + spacing.xxs },
  contentAboveSuggestions: { paddingRight: spacing.sm },
  button: { position: 'absolute', right: BUTTON_MARGIN, bottom: BUTTON_MARGIN },
  error: { marginLeft: -spacing.xs, paddingBottom: spacing.lg },
  suggestionRow: {
    paddingRight: BAR_HEIGHT - spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  suggestions: { minHeight: BAR_HEIGHT, alignItems: 'center', gap: spacing.sm },
}));
