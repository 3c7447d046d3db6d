import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ colors, surfaces }) => ({
  presets: { gap: spacing.sm },
  presetColumns: { flexDirection: 'row' },
  preset: {
    ...surfaces.card,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
  },
  presetColumn: { flex: 1 },
  selectedPreset: { backgroundColor: colors.primaryContainer },
  error: { paddingHorizontal: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  removeButton: { flexGrow: 1 },
  setButton: { flexGrow: 10, flexShrink: 1 },
}));
