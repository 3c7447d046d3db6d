import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Readonly<Styles> {
  const stylesByTheme = new Map<Theme, Readonly<Styles>>();

  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
