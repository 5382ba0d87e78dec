import { StatusBar } from 'expo-status-bar';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { palettes } from '../styles/tokens';

const THEMES = {
  light: { name: 'light', colors: palettes.light },
  dark: { name: 'dark', colors: palettes.dark },
};
const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const choice = useSelector((state) => state.preferences.theme);
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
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
