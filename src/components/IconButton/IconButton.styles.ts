import { createStyles, radius } from '../../theme';

export const useStyles = createStyles(() => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
