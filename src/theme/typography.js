// One family per weight, and no fontWeight: Android would synthesise a bold on top of the file.
const REGULAR = 'Inter-Regular';
const SEMI_BOLD = 'Inter-SemiBold';
const EXTRA_BOLD = 'Inter-ExtraBold';

// Large variants grow less than body text, as in the platforms' own type ramps,
// so that a word of a headline still fits a 320-point screen.
const VARIANTS = {
  display: {
    fontFamily: EXTRA_BOLD,
    fontSize: 32,
    lineHeight: 37,
    letterSpacing: -0.9,
    maxScale: 1.25,
  },
  title: {
    fontFamily: EXTRA_BOLD,
    fontSize: 22,
    lineHeight: 27,
    letterSpacing: -0.5,
    maxScale: 1.6,
  },
  heading: {
    fontFamily: EXTRA_BOLD,
    fontSize: 18,
    lineHeight: 23,
    letterSpacing: -0.3,
    maxScale: 1.8,
  },
  label: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 21, maxScale: 1.9 },
  smallLabel: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 19, maxScale: 2 },
  input: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22, maxScale: 1.9 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18, maxScale: 2 },
  tag: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16, maxScale: 2 },
  overline: {
    fontFamily: SEMI_BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
    maxScale: 2,
  },
  micro: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 14, maxScale: 1.3 },
};

/** Returns the text style of every variant at the system's fontScale. */
export function createTypography(fontScale) {
  return Object.fromEntries(
    Object.entries(VARIANTS).map(([name, { maxScale, ...style }]) => {
      const scale = Math.min(fontScale, maxScale);
      const fontSize = Math.round(style.fontSize * scale);
      const lineHeight = Math.round(style.lineHeight * scale);
      return [name, { ...style, fontSize, lineHeight }];
    }),
  );
}
