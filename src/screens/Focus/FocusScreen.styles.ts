import { contentColumn, createStyles, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  screen: { flex: 1 },
  content: { ...contentColumn, maxWidth: sizes.dialog, flexGrow: 1 },
  outerSpacer: { flexGrow: 1, height: spacing.sm },
  innerSpacer: { flexGrow: 1, height: spacing.md, maxHeight: spacing.xxl },
}));
