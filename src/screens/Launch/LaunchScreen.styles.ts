import { createStyles } from '../../theme';

export const useStyles = createStyles(() => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
