import { createStyles, fonts, spacing, typography } from '../../theme';

const MAX_LINE_COUNT = 5;
const MAX_HEIGHT = MAX_LINE_COUNT * typography.body.lineHeight + 2 * spacing.lg;

export const useStyles = createStyles(() => ({
  text: { paddingVertical: spacing.lg },
  viewport: { maxHeight: MAX_HEIGHT },
  boldToken: { fontFamily: fonts.bold },
  roundedToken: { borderRadius: spacing.xs },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  transparent: { color: 'transparent' },
  hidden: { opacity: 0 },
}));
