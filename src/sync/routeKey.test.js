import fc from 'fast-check';

import { formatRecoveryKey, getRouteKeyId, parseRecoveryKey } from './routeKey';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const RECOVERY_KEY = '000G 40R4 0M30 E209 185G R38E 1W81 24GK 2GAH C5RR 34D1 P70X 3RFP 63ED';

const keyArbitrary = fc.uint8Array({ minLength: 32, maxLength: 32 });

it('formats a key as 14 groups of Crockford base32', () => {
  expect(formatRecoveryKey(KEY)).toBe(RECOVERY_KEY);
});

it('derives a stable key id', () => {
  expect(getRouteKeyId(KEY)).toBe('8a0657c42b62b0ba94c788372a5907e7');
});

it('parses any key with any separators and case', () => {
  const separator = fc.constantFrom('', ' ', '-', '–', ', ', '\r\n', '\t', '\u00a0', '\u200b');
  const property = fc.property(keyArbitrary, fc.infiniteStream(separator), (key, separators) => {
    const characters = [...formatRecoveryKey(key).toLowerCase()];
    const text = characters.map(character => character + separators.next().value).join('');

    expect(parseRecoveryKey(text)).toEqual({ key });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('reads look-alike letters as digits', () => {
  const text = RECOVERY_KEY.replaceAll('0', 'O').replaceAll('1', 'l');

  expect(parseRecoveryKey(text)).toEqual({ key: KEY });
});

it('detects one mistyped character', () => {
  const shift = fc.integer({ min: 1, max: 31 });
  const property = fc.property(keyArbitrary, fc.nat(55), shift, (key, index, offset) => {
    const characters = [...formatRecoveryKey(key).replaceAll(' ', '')];
    characters[index] = ALPHABET[(ALPHABET.indexOf(characters[index]) + offset) % 32];

    expect(parseRecoveryKey(characters.join(''))).toEqual({ error: { code: 'checksum' } });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('returns the key or an error for a key with arbitrary text spliced in', () => {
  const insertion = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 2 }));
  const property = fc.property(fc.nat(69), fc.nat(69), insertion, (start, length, inserted) => {
    const text = RECOVERY_KEY.slice(0, start) + inserted + RECOVERY_KEY.slice(start + length);

    expect([{ key: KEY }, { error: expect.any(Object) }]).toContainEqual(parseRecoveryKey(text));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ['a missing group', RECOVERY_KEY.slice(5), { code: 'length', length: 52 }],
  ['empty text', '', { code: 'length', length: 0 }],
  ['an excluded letter', `U${RECOVERY_KEY.slice(1)}`, { code: 'character', character: 'U' }],
])('names the cause for %s', (_, text, error) => {
  expect(parseRecoveryKey(text)).toEqual({ error });
});
