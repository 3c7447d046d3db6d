import { useEffect, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectAppearance } from '../../redux/selectors';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../theme';

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { setColorScheme } = useServices();
  const appearance = useAppSelector(selectAppearance);
  const deviceScheme = useColorScheme();
  const chosenScheme = appearance === 'automatic' ? null : appearance;
  const theme =
    (chosenScheme ?? deviceScheme) === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    setColorScheme(chosenScheme);
  }, [chosenScheme, setColorScheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: theme.colors.background },
        ]}
      >
        {children}
      </View>
    </ThemeContext>
  );
}
