import { createStyles, radius, spacing } from '../../theme';
import { reviewColumn } from './ReviewScreen.styles';

export const useStyles = createStyles(({ surfaces }) => ({
  summary: { flex: 1 },
  content: {
    ...reviewColumn,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  message: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  title: { marginTop: spacing.lg },
  counts: {
    ...surfaces.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  count: { flexGrow: 1, alignItems: 'center' },
  halfWidth: { minWidth: '45%' },
  footer: { ...reviewColumn, gap: spacing.sm, paddingTop: spacing.sm },
}));
