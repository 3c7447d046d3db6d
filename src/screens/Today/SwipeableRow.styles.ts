import { createStyles, radius, spacing } from '../../theme';

export const ACTION_WIDTH = 82;

export const useStyles = createStyles(() => ({
  // The default would clip the card's shadow.
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    marginLeft: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.card,
  },
}));
