export { createStylesHook } from './createStylesHook';
export { ThemeProvider, useTheme } from './ThemeProvider';
