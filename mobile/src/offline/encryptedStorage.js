import {fromBase64, toBase64, toBase64url} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose, utf8toString} from '@exodus/bytes/utf8.js';
import {cmac} from '@noble/ciphers/aes.js';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce, randomBytes} from '@noble/ciphers/utils.js';

import {createTaskQueue} from '../utils/taskQueue';

// A release that changes the shape of a stored item raises this, and converts the previous version's queue.
const FORMAT_VERSION = 1;
const KEY_BYTE_COUNT = 32;

const getKeyName = memberId => `offlineKey.${memberId}`;

/** Removes a key that the keychain cannot decrypt. That loses the member's queue, so only a sign-in may call this. */
export const removeUnreadableKey = (secureStorage, memberId) =>
  secureStorage.getItem(getKeyName(memberId)).catch(() => secureStorage.removeItem(getKeyName(memberId)));

const loadKeyMaterial = async (secureStorage, keyName) => {
  const storedKey = await secureStorage.getItem(keyName);
  if (storedKey) {
    return fromBase64(storedKey);
  }
  const keyMaterial = randomBytes(2 * KEY_BYTE_COUNT);
  await secureStorage.setItem(keyName, toBase64(keyMaterial));
  return keyMaterial;
};

/** Opens the JSON items of one member, which are encrypted with that member's key from the keychain. */
export const openEncryptedStorage = async ({secureStorage, offlineStorage}, memberId) => {
  const keyName = getKeyName(memberId);
  const keyMaterial = await loadKeyMaterial(secureStorage, keyName);
  const encryptionKey = keyMaterial.slice(0, KEY_BYTE_COUNT);
  const hashKey = keyMaterial.slice(KEY_BYTE_COUNT);
  const prefix = `v${FORMAT_VERSION}/${memberId}/`;
  const runWrite = createTaskQueue();
  let isClosed = false;

  const createCipher = name => managedNonce(xchacha20poly1305)(encryptionKey, utf8fromStringLoose(prefix + name));

  const listNames = async () =>
    (await offlineStorage.getAllKeys()).filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));

  const removeNow = names => Promise.all(names.map(name => offlineStorage.removeItem(prefix + name)));

  return {
    listNames,

    /** Item names are not encrypted, so text that may be sensitive enters a name only as this keyed hash. */
    hashText: text => toBase64url(cmac(utf8fromStringLoose(text), hashKey)),

    /** Resolves with undefined when the item is missing or fails authentication. */
    async readItem(name) {
      const ciphertext = await offlineStorage.getItem(prefix + name);
      try {
        return ciphertext ? JSON.parse(utf8toString(createCipher(name).decrypt(fromBase64(ciphertext)))) : undefined;
      } catch {
        return undefined;
      }
    },

    /** Resolves with whether the item was stored. It is not when the disk is full, or after `close`. */
    async writeItem(name, value) {
      if (isClosed) {
        return false;
      }
      const encryptValue = () => toBase64(createCipher(name).encrypt(utf8fromStringLoose(JSON.stringify(value))));
      return runWrite(() => offlineStorage.setItem(prefix + name, encryptValue())).then(
        () => true,
        () => false,
      );
    },

    removeItems: names => runWrite(() => removeNow(names)),

    /** Erases every item except `keptNames`, and the key when no item is kept. */
    close(keptNames) {
      isClosed = true;
      return runWrite(async () => {
        if (keptNames.length === 0) {
          await secureStorage.removeItem(keyName);
        }
        await removeNow((await listNames()).filter(name => !keptNames.includes(name)));
      });
    },
  };
};
