import { themeColors, themeShadows } from './colors';
import { createTypography } from './typography';

const LARGE_TEXT_MIN_SCALE = 1.35;

const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };
const radii = { input: 14, row: 18, card: 24, sheet: 28, pill: 100 };
const sizes = { screenPadding: 20, buttonHeight: 54, minTouchTarget: 48, iconStrokeWidth: 2 };

/**
 * @param {'light' | 'dark'} colorScheme
 * @param {number} fontScale
 */
export function createTheme(colorScheme, fontScale) {
  const colors = themeColors[colorScheme];
  return {
    colorScheme,
    colors,
    tones: {
      neutral: { foreground: colors.text, background: colors.surfaceMuted },
      accent: { foreground: colors.accentText, background: colors.accentSurface },
      success: { foreground: colors.successText, background: colors.successSurface },
      notice: { foreground: colors.noticeText, background: colors.noticeSurface },
      danger: { foreground: colors.dangerText, background: colors.dangerSurface },
    },
    shadows: themeShadows[colorScheme],
    typography: createTypography(fontScale),
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    spacing,
    radii,
    sizes,
  };
}
