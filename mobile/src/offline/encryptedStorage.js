import {createTaskQueue} from '../utils/taskQueue';

// A release that changes the shape of a stored item raises this, and converts the previous version's queue.
const FORMAT_VERSION = 1;

const getKeyName = memberId => `offlineKey.${memberId}`;

/** Removes a key that the keychain cannot decrypt. That loses the member's queue, so only a sign-in may call this. */
export const removeUnreadableKey = (secureStorage, memberId) =>
  secureStorage.getItem(getKeyName(memberId)).catch(() => secureStorage.removeItem(getKeyName(memberId)));

const loadKey = async (secureStorage, cipher, keyName) => {
  const storedKey = await secureStorage.getItem(keyName);
  if (storedKey) {
    return storedKey;
  }
  const newKey = cipher.generateKey();
  await secureStorage.setItem(keyName, newKey);
  return newKey;
};

/** Opens the JSON items of one member, which are encrypted with that member's key from the keychain. */
export const openEncryptedStorage = async ({secureStorage, offlineStorage, cipher}, memberId) => {
  const keyName = getKeyName(memberId);
  const memberKey = await loadKey(secureStorage, cipher, keyName);
  const prefix = `v${FORMAT_VERSION}/${memberId}/`;
  const runWrite = createTaskQueue();
  let isClosed = false;

  const listNames = async () =>
    (await offlineStorage.getAllKeys()).filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));

  const removeNow = names => Promise.all(names.map(name => offlineStorage.removeItem(prefix + name)));

  return {
    listNames,

    /** Item names are not encrypted, so text that may be sensitive enters a name only as this keyed hash. */
    hashText: text => cipher.hashText(memberKey, text),

    /** Resolves with undefined when the item is missing or fails authentication. */
    async readItem(name) {
      const encryptedText = await offlineStorage.getItem(prefix + name);
      try {
        return encryptedText ? JSON.parse(cipher.decryptText(memberKey, encryptedText, prefix + name)) : undefined;
      } catch {
        return undefined;
      }
    },

    /** Resolves with whether the item was stored. It is not when the disk is full, or after `close`. */
    async writeItem(name, value) {
      if (isClosed) {
        return false;
      }
      const encryptValue = () => cipher.encryptText(memberKey, JSON.stringify(value), prefix + name);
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
