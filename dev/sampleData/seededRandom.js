import { rngChacha8 } from '@noble/ciphers/chacha.js';
import { utf8 } from '@scure/base';

export function createSeededRandom(seed) {
  const generator = rngChacha8(utf8.decode(String(seed).padStart(32, '0')));
  const getBytes = byteCount => generator.randomBytes(byteCount);

  /** Both bounds are inclusive, and at most 255 apart. */
  function getInteger(min, max) {
    return min + (getBytes(1)[0] % (max - min + 1));
  }

  return { getBytes, getInteger, pickItem: items => items[getInteger(0, items.length - 1)] };
}
