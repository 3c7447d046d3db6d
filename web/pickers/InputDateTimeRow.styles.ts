import type { CSSProperties } from 'react';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  typography,
  type Theme,
} from '../../src/theme';

export const useStyles = createStyles(() => ({
  row: { justifyContent: 'center', borderRadius: radius.group },
}));

export function getInputStyle(
  colors: Theme['colors'],
  isVisible: boolean,
): CSSProperties {
  return {
    position: 'absolute',
    // The picker opens at the input's left edge, and has to fit a narrow window.
    left: isVisible ? undefined : spacing.lg,
    right: spacing.lg,
    minHeight: sizes.tile,
    padding: `0 ${spacing.sm}px`,
    border: 0,
    borderRadius: radius.tile,
    outline: `2px solid ${colors.primary}`,
    background: colors.surface,
    color: colors.onSurface,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    opacity: isVisible ? 1 : 0,
    pointerEvents: isVisible ? 'auto' : 'none',
  };
}
