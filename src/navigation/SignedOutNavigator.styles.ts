import { createStyles, sizes, spacing } from '../theme';

const MAX_WIDE_HEIGHT = 640;

export const useStyles = createStyles(({ colors }) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  screens: { flex: 1 },
  // The height limit keeps the code and password forms level with the centred sign-in form.
  wideScreens: {
    alignSelf: 'center',
    width: sizes.dialog,
    height: '100%',
    maxHeight: MAX_WIDE_HEIGHT,
    marginHorizontal: 2 * spacing.xxxl,
  },
}));
