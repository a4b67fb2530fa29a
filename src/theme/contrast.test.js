import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { exerciseColors, movingColors, themeColors } from './colors';
import { landscapePalettes } from './landscapePalettes';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accentText',
  'successText',
  'noticeText',
  'dangerText',
];
const SURFACE_COLORS = ['background', 'surface', 'surfaceMuted', 'accentSurface'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACE_COLORS.map(surface => [text, surface])),
  ['text', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['background', 'text'],
  ['successText', 'successSurface'],
  ['noticeText', 'noticeSurface'],
  ['dangerText', 'dangerSurface'],
  ['onInverseSurface', 'inverseSurface'],
  ['onInverseSurfaceSecondary', 'inverseSurface'],
];

function getContrast(foreground, background) {
  return colord(foreground).contrast(background);
}

describe.each(Object.entries(themeColors))('%s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('has readable %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(['background', 'surface'])('has a visible outline on %s', background => {
    expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST,
    );
  });
});

it.each([
  ['the moving screen', movingColors.text, movingColors.background],
  ['the filled parking control', movingColors.textSecondary, movingColors.progress],
  ['the exercise player', themeColors.dark.textSecondary, exerciseColors.backgroundTop],
  ['an exercise control', themeColors.dark.text, exerciseColors.control],
  ...Object.entries(landscapePalettes).map(([period, { wordmark, skyTop }]) => [
    `the ${period} sky`,
    wordmark,
    skyTop,
  ]),
])('has readable text on %s', (_, foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
