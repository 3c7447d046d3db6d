import { createStyles, radius, sizes } from '../../theme';

export const useStyles = createStyles(() => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
}));
