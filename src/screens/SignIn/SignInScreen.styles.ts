import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  page: { flexGrow: 1 },
  widePage: { justifyContent: 'center' },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.primaryContainer,
  },
  wideHero: {
    flexBasis: 0,
    margin: spacing.lg,
    marginRight: 0,
    borderRadius: radius.sheet,
  },
  appName: { marginTop: spacing.lg, marginBottom: spacing.xs },
  panel: { alignItems: 'center', paddingTop: spacing.xxl },
  form: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  privacyText: { flexShrink: 1 },
}));
