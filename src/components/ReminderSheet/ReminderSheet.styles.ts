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
  // Keeps the times level when one tile's name wraps.
  presetName: { marginVertical: 'auto' },
  selectedPreset: { backgroundColor: colors.primaryContainer },
  error: { paddingHorizontal: spacing.sm },
  // Stacked buttons put the main one first, as in other sheets.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  removeButton: { flexGrow: 1 },
  setButton: { flexGrow: 10, flexShrink: 1 },
}));
