import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';

/**
 * Returns a hook for styles that depend on the theme. They are built once per theme.
 * @param {(theme: ReturnType<typeof useTheme>) => object} buildStyles
 */
export function createStylesHook(buildStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
