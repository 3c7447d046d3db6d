import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, alignSelf: 'center', gap: spacing.xs },
  codeBlock: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  code: { padding: spacing.md },
}));
