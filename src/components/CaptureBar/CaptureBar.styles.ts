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
    pointerEvents: 'box-none',
  },
  column: { ...contentColumn, pointerEvents: 'box-none' },
  bar: {
    ...surfaces.floating,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: radius.reviewCard,
  },
  plus: {
    width: sizes.touchTarget + spacing.xs,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.lg + spacing.xxs,
  },
  content: { flex: 1 },
  contentWithText: { paddingLeft: spacing.lg + spacing.xxs },
  button: { margin: BUTTON_MARGIN },
  error: { marginLeft: -spacing.xs, paddingBottom: spacing.lg },
  suggestionList: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  suggestions: { minHeight: BAR_HEIGHT, alignItems: 'center', gap: spacing.sm },
}));
