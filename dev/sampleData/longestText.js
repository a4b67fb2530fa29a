import { MAX_TEXT_LENGTHS } from '../../src/domain/text';

const SENTENCE = 'Zoë’s “café” run 🚗, the "wide" bridge & Søren\'s <lane> 🙂. ';

/** Returns exactly codePointCount code points of emoji, accents and quotes. */
function createMixedText(codePointCount) {
  const codePoints = Array.from(SENTENCE.repeat(codePointCount));
  return `${codePoints.slice(0, codePointCount - 1).join('')}🌉`;
}

/** For each kind of text, a value at its length limit. */
export const LONGEST_TEXT = Object.fromEntries(
  Object.entries(MAX_TEXT_LENGTHS).map(([kind, maxLength]) => [kind, createMixedText(maxLength)]),
);
