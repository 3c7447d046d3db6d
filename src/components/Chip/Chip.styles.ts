import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  small: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  regular: { gap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
