import { createStyles, radius, sizes } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  target: {
    padding: (sizes.touchTarget - sizes.checkbox) / 2,
    borderRadius: radius.pill,
  },
  circle: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
