import { createStyles, spacing } from '../../theme';

export const TEXT_GAP = spacing.md;

export const useStyles = createStyles(() => ({
  card: { flex: 1, gap: spacing.lg, padding: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  origin: { flex: 1 },
  editButton: { marginRight: -spacing.sm },
  preview: { flex: 1, overflow: 'hidden' },
  previewTexts: { position: 'absolute', left: 0, right: 0, gap: TEXT_GAP },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    columnGap: spacing.xs + spacing.xxs,
  },
}));
