import {ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

const getServiceName = key => `com.effleur.app.${key}`;

export const secureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: getServiceName(key)});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({service: getServiceName(key)});
  },
};
