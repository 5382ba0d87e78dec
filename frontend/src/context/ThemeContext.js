import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { applyAppearance } from '../channels/appearance';
import { palettes } from '../styles/tokens';

const THEMES = {
  light: { name: 'light', colors: palettes.light },
  dark: { name: 'dark', colors: palettes.dark },
};
const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const { theme: choice, locale } = useSelector((state) => state.preferences);
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;
  useEffect(() => applyAppearance({ ...theme, choice, locale }), [theme, choice, locale]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export const useTheme = () => useContext(ThemeContext);

/** `StyleSheet.create` for styles that use colours. Gives a hook; each theme's sheet is made once. */
export function themedStyles(describe) {
  const sheets = {};
  return function useStyles() {
    const { name, colors } = useTheme();
    return (sheets[name] ??= StyleSheet.create(describe(colors)));
  };
}
