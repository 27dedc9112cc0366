import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createCardReader} from './cardReader';
import {deviceSettings} from './deviceSettings';
import {networkStatus} from './networkStatus';
import {secureStorage} from './secureStorage';

/** @returns {import('./adaptersContext').Adapters} */
export const createNativeAdapters = serverUrl => ({
  serverUrl,
  secureStorage,
  preferenceStorage: createAsyncStorage('preferences'),
  offlineStorage: createAsyncStorage('offline'),
  networkStatus,
  deviceSettings,
  cardReader: createCardReader(),
});
