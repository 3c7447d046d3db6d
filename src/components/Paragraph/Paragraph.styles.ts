import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  paragraph: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
}));
