export { TONES, type ColorName, type Tone } from './colors';
export { createStyles } from './createStyles';
export { DARK_THEME, LIGHT_THEME, type Theme } from './themes';
export {
  contentColumn,
  durationsMs,
  fonts,
  radius,
  sizes,
  spacing,
  typography,
  type TextVariant,
} from './tokens';
export { ThemeContext, useTheme } from './useTheme';
