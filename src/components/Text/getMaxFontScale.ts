import { typography, type TextVariant } from '../../theme';

const MAX_FONT_SCALE = 2;
/** Titles stop growing at this size, so that a long word still fits a 320 pt screen. */
const MAX_SCALED_FONT_SIZE = 42;

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(
    MAX_FONT_SCALE,
    MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
  );
}
