import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
  caption: {
    position: 'absolute',
    top: spacing.xs + spacing.xxs,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  inputBelowCaption: { paddingTop: spacing.lg },
}));
