import { createStyles, sizes, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  spinner: { flexGrow: 1, justifyContent: 'center' },
  actions: { width: '100%', maxWidth: sizes.detailPane, gap: spacing.md },
}));
