import { createStyles, sizes } from '../../theme';

export const useStyles = createStyles(() => ({
  container: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countdown: { fontVariant: ['tabular-nums'] },
}));
