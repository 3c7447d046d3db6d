import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  button: {
    ...surfaces.card,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  buttonLabel: { textAlign: 'center' },
  link: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginLeft: sizes.icon + spacing.md,
    marginTop: -spacing.lg,
    marginBottom: -spacing.md,
  },
  linkLabel: { textDecorationLine: 'underline' },
}));
