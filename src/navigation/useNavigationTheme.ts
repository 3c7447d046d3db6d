import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        primary: colors.primary,
      },
    }),
    [isDark, colors],
  );
}
