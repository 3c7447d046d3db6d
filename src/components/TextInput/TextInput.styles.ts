import { createStyles } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  // The caret shows focus, so the browser's outline is removed.
  input: {
    padding: 0,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
