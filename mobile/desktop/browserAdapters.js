import {createMemoryStorage} from '../src/adapters/memoryStorage';

const wrapWebStorage = webStorage => ({
  getItem: async key => webStorage.getItem(key),
  setItem: async (key, value) => webStorage.setItem(key, value),
  removeItem: async key => webStorage.removeItem(key),
});

const networkStatus = {
  subscribe(listener) {
    const abortController = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, {signal: abortController.signal});
    window.addEventListener('offline', notifyListener, {signal: abortController.signal});
    notifyListener();
    return () => abortController.abort();
  },
};

const deviceSettings = {
  getRegion: () => ({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    countryCode: new Intl.Locale(navigator.language).maximize().region,
  }),
  getDeviceName: () => 'Web browser',
};

/** @returns {import('../src/adapters/adaptersContext').Adapters} */
export const createBrowserAdapters = serverUrl => ({
  serverUrl,
  secureStorage: wrapWebStorage(localStorage),
  preferenceStorage: wrapWebStorage(localStorage),
  // A browser has no keychain to protect an encryption key, so client data is never written to its disk.
  offlineStorage: createMemoryStorage(),
  networkStatus,
  deviceSettings,
  cardReader: {isSupported: false},
});
