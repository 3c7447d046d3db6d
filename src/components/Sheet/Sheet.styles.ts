import { createStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createStyles(({ colors, surfaces }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  positioner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  panel: {
    ...surfaces.floating,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  dialog: {
    marginBottom: spacing.xxl,
    paddingTop: spacing.sm,
    borderRadius: radius.sheet,
  },
  header: {
    paddingTop: spacing.sm,
    paddingLeft: spacing.xxl,
    paddingRight: spacing.md,
    gap: spacing.xs,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.tile,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineVariant,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, marginVertical: spacing.xs + spacing.xxs },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
}));
