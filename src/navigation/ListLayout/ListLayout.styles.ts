import { createStyles, sizes } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  pane: {
    width: sizes.detailPane,
    maxWidth: '50%',
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
