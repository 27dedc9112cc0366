import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const INSTALLATION_MARKER_KEY = 'isInstalled';

const getServiceName = key => `com.effleur.app.${key}`;

/** iOS keeps the keychain when the app is deleted, so a reinstalled app would open in the previous session. */
const deletePreviousInstallationEntries = async preferenceStorage => {
  if (await preferenceStorage.getItem(INSTALLATION_MARKER_KEY)) {
    return;
  }
  // The marker is written first, so that a failing write cannot cause a deletion at every launch.
  await preferenceStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({service})));
};

export const createSecureStorage = preferenceStorage => {
  const cleanup = Promise.allSettled([deletePreviousInstallationEntries(preferenceStorage)]);

  return {
    async getItem(key) {
      await cleanup;
      const credentials = await getGenericPassword({service: getServiceName(key)});
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await cleanup;
      await setGenericPassword(key, value, {
        service: getServiceName(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async removeItem(key) {
      await resetGenericPassword({service: getServiceName(key)});
    },
  };
};
