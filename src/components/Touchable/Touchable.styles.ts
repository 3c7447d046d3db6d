import { createStyles } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  // An image is drawn over the background colour, so one tint suits every surface.
  tint: {
    backgroundImage: `linear-gradient(${colors.hoverTint}, ${colors.hoverTint})`,
  },
  fade: { opacity: 0.96 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
