import { createStyles } from '../theme';

export const useStyles = createStyles(() => ({
  window: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
}));
