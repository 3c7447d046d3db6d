import {
  contentColumn,
  createStyles,
  radius,
  sizes,
  spacing,
} from '../../theme';

const COLUMN_MAX_WIDTH = 560;

/** Narrower than a list, so that the card keeps its proportions on a wide screen. */
export const reviewColumn = {
  ...contentColumn,
  maxWidth: COLUMN_MAX_WIDTH,
} as const;

export const useStyles = createStyles(({ colors }) => ({
  // An exiting card must not cover the sidebar.
  screen: { flex: 1, overflow: 'hidden' },
  header: { ...reviewColumn, paddingHorizontal: 0 },
  firstPull: { ...reviewColumn, flex: 1, paddingHorizontal: 0 },
  track: {
    height: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  progress: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  scrollContent: { flexGrow: 1 },
  step: {
    ...reviewColumn,
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
  wideStep: { maxHeight: sizes.content },
}));
