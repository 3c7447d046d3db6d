import { createStyles, sizes, spacing } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  screens: { flex: 1 },
  wideScreens: { width: sizes.dialog, marginHorizontal: 2 * spacing.xxxl },
}));
