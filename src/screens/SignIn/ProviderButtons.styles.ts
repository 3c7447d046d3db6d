import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
  outlined: { borderWidth: 1 },
}));
