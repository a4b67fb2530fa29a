import { base64 } from '@scure/base';

import { decryptRecord, encryptRecord } from './routeCipher';

const KEY = new Uint8Array(32).fill(7);
const NOTE = {
  type: 'mapNote',
  id: 'a',
  deleted: false,
  data: { text: 'Café 🙂' },
  versions: { text: '000000000000001-00000000' },
};
const ENCRYPTED_NOTE = { ...NOTE, data: { ciphertext: encryptRecord(KEY, NOTE) }, versions: {} };

it('decrypts to the record with its versions', () => {
  expect(decryptRecord(KEY, ENCRYPTED_NOTE)).toEqual(NOTE);
});

it('uses a new nonce each time', () => {
  expect(encryptRecord(KEY, NOTE)).not.toBe(ENCRYPTED_NOTE.data.ciphertext);
});

it('refuses another key', () => {
  expect(decryptRecord(new Uint8Array(32), ENCRYPTED_NOTE)).toBeNull();
});

it.each([{ id: 'b' }, { type: 'route' }])('refuses a ciphertext that was moved to %j', change => {
  expect(decryptRecord(KEY, { ...ENCRYPTED_NOTE, ...change })).toBeNull();
});

it('refuses a change to any byte', () => {
  const bytes = base64.decode(ENCRYPTED_NOTE.data.ciphertext);

  const results = Array.from(bytes, (byte, index) => {
    const ciphertext = base64.encode(bytes.with(index, byte + 1));
    return decryptRecord(KEY, { ...ENCRYPTED_NOTE, data: { ciphertext } });
  });

  expect(new Set(results)).toEqual(new Set([null]));
});
