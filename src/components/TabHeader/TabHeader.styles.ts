import { contentColumn, createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.xl },
  tinted: {
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.primaryContainer,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
  },
  summaryTexts: { flexGrow: 1, flexShrink: 1 },
  clip: { overflow: 'hidden' },
  wideColumn: contentColumn,
  fullWidth: { maxWidth: '100%' },
  wideCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  wideTinted: {
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxl,
    borderRadius: radius.reviewCard,
    backgroundColor: colors.primaryContainer,
  },
  wideSummary: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
}));
