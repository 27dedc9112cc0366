import nodeCrypto from 'node:crypto';

import {Text} from 'react-native';

import {TIME_ZONE} from './times';
import {createIdleWebSocket} from './webSockets';
import {createFakeCardReader} from '../../dev/fakeCardReader';
import {createCipher} from '../../src/adapters/cipher';
import {createMemoryStorage} from '../../src/adapters/memoryStorage';

// react-native-quick-crypto has the API of node:crypto, and these three exports besides.
const crypto = {
  ...nodeCrypto,
  Buffer,
  stringToBuffer: (text, encoding) => new Uint8Array(Buffer.from(text, encoding)).buffer,
  bufferToString: (arrayBuffer, encoding, start, end) => Buffer.from(arrayBuffer).toString(encoding, start, end),
};

const createNetworkStatus = () => {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setIsConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
};

/** In-memory adapters for one device. Render twice with the same adapters to simulate a restart. */
export const createTestAdapters = overrides => ({
  serverUrl: process.env.TEST_SERVER_URL,
  secureStorage: createMemoryStorage(),
  preferenceStorage: createMemoryStorage(),
  offlineStorage: createMemoryStorage(),
  cipher: createCipher(crypto),
  networkStatus: createNetworkStatus(),
  createWebSocket: createIdleWebSocket,
  deviceSettings: {
    getRegion: () => ({timeZone: TIME_ZONE, countryCode: 'US'}),
    getDeviceName: () => 'Test phone',
    setAppearance: jest.fn(),
  },
  filePicker: {pickFile: jest.fn(async () => null)},
  imagePicker: {pickImage: jest.fn(async () => null)},
  sharing: {
    shareFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    deleteSharedFiles: jest.fn(async () => {}),
  },
  clipboard: {writeText: jest.fn(async () => {})},
  InAppBrowser: ({url}) => <Text>{`In-app browser: ${url}`}</Text>,
  notifications: {
    requestPermission: jest.fn(async () => true),
    showNotification: jest.fn(async () => {}),
    subscribeToPresses: jest.fn(() => () => {}),
  },
  cardReader: createFakeCardReader(),
  ...overrides,
});

/** Adapters that reach the test server by an address other than its PUBLIC_URL. */
export const createPrivateUrlAdapters = () =>
  createTestAdapters({serverUrl: process.env.TEST_SERVER_URL.replace('127.0.0.1', 'localhost')});
