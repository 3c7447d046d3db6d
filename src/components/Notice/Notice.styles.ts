import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.group },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
