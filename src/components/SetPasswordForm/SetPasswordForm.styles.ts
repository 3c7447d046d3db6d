import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  passwordRule: { marginTop: spacing.md },
}));
