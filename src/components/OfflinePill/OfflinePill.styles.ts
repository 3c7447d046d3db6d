import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  pill: { alignSelf: 'center', marginTop: spacing.md },
}));
