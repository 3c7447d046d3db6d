import { createStyles, fonts, spacing, typography } from '../../theme';

const MAX_LINE_COUNT = 5;
const MAX_HEIGHT = MAX_LINE_COUNT * typography.body.lineHeight + spacing.md;

export const useStyles = createStyles(() => ({
  text: { paddingVertical: spacing.md },
  viewport: { maxHeight: MAX_HEIGHT, marginVertical: spacing.xs },
  // A reversed scroll container stays at its end as the text grows.
  anchoredToEnd: { flexDirection: 'column-reverse' },
  boldToken: { fontFamily: fonts.bold },
  roundedToken: { borderRadius: spacing.xs },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  transparent: { color: 'transparent' },
  hidden: { opacity: 0 },
}));
