const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const HEADER_BYTE_COUNT = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;
const CIPHER_OPTIONS = {authTagLength: TAG_BYTE_COUNT};

/**
 * A key is the base64 of an AES key and an HMAC key. An encrypted text is the base64 of nonce, tag and ciphertext.
 *
 * @param {typeof import('react-native-quick-crypto').default} crypto
 * @returns {import('./adaptersContext').Cipher}
 */
export const createCipher = crypto => {
  // stringToBuffer and bufferToString are native. Buffer's converters are JavaScript loops, which Hermes interprets.
  const toBytes = (text, encoding) => crypto.Buffer.from(crypto.stringToBuffer(text, encoding));
  const toText = ({buffer, byteOffset, byteLength}, encoding) =>
    crypto.bufferToString(buffer, encoding, byteOffset, byteOffset + byteLength);

  const getEncryptionKey = key => toBytes(key, 'base64').subarray(0, KEY_BYTE_COUNT);
  const getHashKey = key => toBytes(key, 'base64').subarray(KEY_BYTE_COUNT);

  return {
    generateKey: () => toText(crypto.randomBytes(2 * KEY_BYTE_COUNT), 'base64'),

    hashText: (key, text) => crypto.createHmac('sha256', getHashKey(key)).update(text).digest('base64url'),

    encryptText(key, text, associatedText) {
      const nonce = crypto.randomBytes(NONCE_BYTE_COUNT);
      const cipher = crypto.createCipheriv(ALGORITHM, getEncryptionKey(key), nonce, CIPHER_OPTIONS);
      cipher.setAAD(toBytes(associatedText, 'utf8'));
      const ciphertextChunks = [cipher.update(toBytes(text, 'utf8')), cipher.final()];
      return toText(crypto.Buffer.concat([nonce, cipher.getAuthTag(), ...ciphertextChunks]), 'base64');
    },

    decryptText(key, encryptedText, associatedText) {
      const bytes = toBytes(encryptedText, 'base64');
      const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
      const decipher = crypto.createDecipheriv(ALGORITHM, getEncryptionKey(key), nonce, CIPHER_OPTIONS);
      decipher.setAAD(toBytes(associatedText, 'utf8'));
      decipher.setAuthTag(bytes.subarray(NONCE_BYTE_COUNT, HEADER_BYTE_COUNT));
      const plaintextChunks = [decipher.update(bytes.subarray(HEADER_BYTE_COUNT)), decipher.final()];
      return toText(crypto.Buffer.concat(plaintextChunks), 'utf8');
    },
  };
};
