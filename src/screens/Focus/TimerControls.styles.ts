import { createStyles, radius, sizes, spacing } from '../../theme';

const PRIMARY_SIZE = sizes.controlLarge + spacing.md;
const SECONDARY_SIZE = sizes.control + spacing.xs;
export const PRIMARY_ICON_SIZE = sizes.iconLarge + spacing.xs;

export const useStyles = createStyles(({ colors, surfaces }) => ({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  button: {
    flexShrink: 1,
    minWidth: PRIMARY_SIZE + spacing.md,
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  primary: {
    width: PRIMARY_SIZE,
    height: PRIMARY_SIZE,
    backgroundColor: colors.primary,
  },
  secondary: {
    ...surfaces.card,
    width: SECONDARY_SIZE,
    height: SECONDARY_SIZE,
    marginTop: PRIMARY_SIZE - SECONDARY_SIZE,
  },
}));
