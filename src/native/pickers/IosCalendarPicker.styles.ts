import { createStyles, radius, spacing } from '../../theme';

export const useStyles = createStyles(({ surfaces }) => ({
  card: { ...surfaces.card, borderRadius: radius.group },
  picker: { alignSelf: 'center', maxWidth: '100%' },
  button: { marginHorizontal: spacing.md, marginTop: spacing.md },
}));
