import {downloadFile, filePicker, imagePicker} from './browserFiles';
import NewTabBrowser from './NewTabBrowser';
import {createMemoryStorage} from '../src/adapters/memoryStorage';

const wrapWebStorage = webStorage => ({
  getItem: async key => webStorage.getItem(key),
  setItem: async (key, value) => webStorage.setItem(key, value),
  removeItem: async key => webStorage.removeItem(key),
});

/** Leaves text as it is, so it suits only an `offlineStorage` that stays in memory. */
const identityCipher = {
  generateKey: () => 'none',
  hashText: (key, text) => text,
  encryptText: (key, text) => text,
  decryptText: (key, encryptedText) => encryptedText,
};

const subscribeToEvents = (eventTarget, eventNames, listener) => {
  const abortController = new AbortController();
  eventNames.forEach(eventName => eventTarget.addEventListener(eventName, listener, {signal: abortController.signal}));
  return () => abortController.abort();
};

const networkStatus = {
  subscribe(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
};

const deviceSettings = {
  getRegion: () => ({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    countryCode: new Intl.Locale(navigator.language).maximize().region,
  }),
  getDeviceName: () => 'Web browser',
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
};

const shareText = async ({title, text}) => {
  if (!navigator.share) {
    window.open(`mailto:?subject=${encodeURIComponent(title)}&body=${encodeURIComponent(text)}`);
    return;
  }
  await navigator.share({title, text}).catch(error => (error.name === 'AbortError' ? null : Promise.reject(error)));
};

const notificationPresses = new EventTarget();

const notifications = {
  requestPermission: async () => (await window.Notification?.requestPermission()) === 'granted',
  async showNotification({id, title, body}) {
    if (window.Notification?.permission === 'granted') {
      new Notification(title, {body, tag: id}).addEventListener('click', () => {
        window.focus();
        notificationPresses.dispatchEvent(new CustomEvent('press', {detail: id}));
      });
    }
  },
  subscribeToPresses: listener => subscribeToEvents(notificationPresses, ['press'], event => listener(event.detail)),
};

const exitGuard = {
  setIsEnabled(isEnabled) {
    window.onbeforeunload = isEnabled ? event => event.preventDefault() : null;
  },
};

/** @returns {import('../src/adapters/adaptersContext').Adapters} */
export const createBrowserAdapters = serverUrl => ({
  serverUrl,
  basePath: import.meta.env.BASE_URL,
  // A browser detaches a screen with `display: none`. FlashList then measures each row as empty, and mounts them all.
  detachInactiveScreens: false,
  secureStorage: wrapWebStorage(localStorage),
  preferenceStorage: wrapWebStorage(localStorage),
  // A browser has no keychain to protect an encryption key, so client data is never written to its disk.
  offlineStorage: createMemoryStorage(),
  cipher: identityCipher,
  networkStatus,
  createWebSocket: url => new WebSocket(url),
  deviceSettings,
  filePicker,
  imagePicker,
  sharing: {shareFile: downloadFile, shareText},
  clipboard: {writeText: text => navigator.clipboard.writeText(text)},
  InAppBrowser: NewTabBrowser,
  notifications,
  cardReader: {isSupported: false},
  exitGuard,
});
