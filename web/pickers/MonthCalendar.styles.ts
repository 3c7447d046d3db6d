import { createStyles, radius, sizes, spacing } from '../../src/theme';

const DISC_SIZE = sizes.touchTarget - spacing.xs;

export const useStyles = createStyles(({ colors, surfaces }) => ({
  card: { ...surfaces.card, padding: spacing.sm, borderRadius: radius.group },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: spacing.md },
  cell: { flex: 1 },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
}));
