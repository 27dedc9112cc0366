import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import QuickCrypto from 'react-native-quick-crypto';

import {createCardReader} from './cardReader';
import {createCipher} from './cipher';
import {clipboard} from './clipboard';
import {deviceSettings} from './deviceSettings';
import {filePicker} from './filePicker';
import {imagePicker} from './imagePicker';
import InAppBrowser from './InAppBrowser';
import {networkStatus} from './networkStatus';
import {createNotifications} from './notifications';
import {createSecureStorage} from './secureStorage';
import {createSharing} from './sharing';

const preferenceStorage = createAsyncStorage('preferences');

/** @returns {import('./adaptersContext').Adapters} */
export const createNativeAdapters = serverUrl => ({
  serverUrl,
  secureStorage: createSecureStorage(preferenceStorage),
  preferenceStorage,
  offlineStorage: createAsyncStorage('offline'),
  cipher: createCipher(QuickCrypto),
  networkStatus,
  createWebSocket: url => new WebSocket(url),
  deviceSettings,
  filePicker,
  imagePicker,
  sharing: createSharing(),
  clipboard,
  InAppBrowser,
  notifications: createNotifications(),
  cardReader: createCardReader(),
});
