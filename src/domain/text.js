/** Maximum lengths in code points, as the server counts them. */
export const MAX_TEXT_LENGTHS = {
  goal: 80,
  stepTitle: 60,
  reflectionNote: 280,
  routeName: 60,
  mapNote: 140,
  contactName: 50,
};

// PostgreSQL rejects NUL and lone surrogates. With the u flag, the range skips surrogate pairs.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Returns text as it is stored: composed, trimmed, with LF line breaks. */
export function normalizeText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Like normalizeText, with every run of white space replaced by one space. */
export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ');
}

export function countCodePoints(text) {
  return Array.from(text).length;
}
