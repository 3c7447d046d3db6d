import { createStyles, radius, sizes } from '../../theme';

export const useStyles = createStyles(() => ({
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
