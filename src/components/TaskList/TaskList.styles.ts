import { contentColumn, createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  content: { ...contentColumn, flexGrow: 1, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { marginBottom: spacing.sm },
  header: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
