import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

/** @param {{ appearance: 'system' | 'light' | 'dark' }} props */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's StyleSheet, built once for each theme. */
export function createUseStyles(buildStyles) {
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
