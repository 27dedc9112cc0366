import QuickCrypto from 'react-native-quick-crypto';

import {createTestAdapters} from './support/testAdapters';

// The library's JavaScript loads without its native modules, which is enough to list its exports.
jest.mock('react-native-nitro-modules', () => ({NitroModules: {createHybridObject: jest.fn()}}));
jest.mock('react-native-quick-base64', () => ({}));

const TEXT = 'Zoë Lindqvist, 肩, 💆';
const ITEM_NAME = 'v1/member/queue';

const {cipher} = createTestAdapters();
const key = cipher.generateKey();

const encryptToBytes = () => Buffer.from(cipher.encryptText(key, TEXT, ITEM_NAME), 'base64');

const decryptBytes = bytes => cipher.decryptText(key, bytes.toString('base64'), ITEM_NAME);

test('decryption restores the text', () => {
  expect(decryptBytes(encryptToBytes())).toBe(TEXT);
});

test('the same text encrypts differently each time', () => {
  expect(encryptToBytes()).not.toEqual(encryptToBytes());
});

test('decryption fails with another key', () => {
  const encryptedText = cipher.encryptText(key, TEXT, ITEM_NAME);

  expect(() => cipher.decryptText(cipher.generateKey(), encryptedText, ITEM_NAME)).toThrow('unable to authenticate');
});

test('decryption fails with another associated text', () => {
  const encryptedText = cipher.encryptText(key, TEXT, ITEM_NAME);

  expect(() => cipher.decryptText(key, encryptedText, 'v1/member/other')).toThrow('unable to authenticate');
});

test.each([
  ['nonce', 0],
  ['tag', 12],
  ['ciphertext', 28],
])('decryption fails with a changed %s', (_, byteIndex) => {
  const bytes = encryptToBytes();

  bytes[byteIndex] += 1;

  expect(() => decryptBytes(bytes)).toThrow('unable to authenticate');
});

test('a hash is repeatable', () => {
  expect(cipher.hashText(key, TEXT)).toBe(cipher.hashText(key, TEXT));
});

test('a hash depends on the key', () => {
  expect(cipher.hashText(key, TEXT)).not.toBe(cipher.hashText(cipher.generateKey(), TEXT));
});

test.each(['Buffer', 'stringToBuffer', 'bufferToString'])('react-native-quick-crypto exports %s', exportName => {
  expect(QuickCrypto[exportName]).toEqual(expect.any(Function));
});
