import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { createTheme } from './createTheme';

const ThemeContext = createContext(null);

/** @param {{preference?: 'system' | 'light' | 'dark', children: import('react').ReactNode}} props */
export function ThemeProvider({ preference = 'system', children }) {
  const { useFontScale } = useServices().display;
  const fontScale = useFontScale();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => createTheme(colorScheme, fontScale), [colorScheme, fontScale]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** @returns {ReturnType<typeof createTheme>} */
export function useTheme() {
  return useContext(ThemeContext);
}
