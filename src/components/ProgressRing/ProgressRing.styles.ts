import { createStyles } from '../../theme';

export const useStyles = createStyles(() => ({
  container: { alignItems: 'center', justifyContent: 'center' },
}));
