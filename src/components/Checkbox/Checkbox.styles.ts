import { createStyles, radius, sizes } from '../../theme';

const createCircle = (size: number) =>
  ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  }) as const;

export const useStyles = createStyles(({ colors }) => ({
  target: createCircle(sizes.touchTarget),
  ring: {
    ...createCircle(sizes.checkbox),
    borderWidth: 2,
    borderColor: colors.outline,
  },
  fill: {
    ...createCircle(sizes.checkbox),
    position: 'absolute',
    backgroundColor: colors.primary,
  },
}));
