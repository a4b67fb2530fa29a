import { countCodePoints, normalizeLine, normalizeText } from './text';

describe('normalizeText', () => {
  it('composes a letter and its combining accent', () => {
    expect(normalizeText('cafe\u0301')).toBe('caf\u00E9');
  });

  it('converts CRLF to LF', () => {
    expect(normalizeText('first\r\nsecond')).toBe('first\nsecond');
  });

  it('removes NUL and lone surrogates', () => {
    expect(normalizeText('a\0b\uD83Dc')).toBe('abc');
  });

  it('keeps surrogate pairs', () => {
    expect(normalizeText('🚗')).toBe('🚗');
  });
});

describe('normalizeLine', () => {
  it('collapses pasted white space', () => {
    expect(normalizeLine(' Cross\u00A0the \n bridge\t')).toBe('Cross the bridge');
  });
});

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🚗')).toBe(2);
  });
});
