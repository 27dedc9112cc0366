import {fromBase64} from '@exodus/bytes/base64.js';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {BleErrorCode, BleManager, State} from 'react-native-ble-plx';

/**
 * An item of the server's reader list, with the Bluetooth id under which this phone knows it.
 *
 * @typedef {import('../api/generated/schema').components['schemas']['ReaderResponse'] & {deviceId: string}} NearbyReader
 */

const ANDROID_12_API_LEVEL = 31;
// iOS reports no Bluetooth state until the user has answered its permission prompt.
const STATE_TIMEOUT_MS = 60_000;
const SCAN_DURATION_MS = 6000;
const CARD_TIMEOUT_MS = 90_000;
// A token arrives in one notification, and Android's default MTU would truncate it to 20 bytes.
const CONNECTION_OPTIONS = {timeout: 10_000, requestMTU: 512};

const PROBLEM_BY_STATE = {
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unauthorized]: 'permission_denied',
  [State.Unsupported]: 'bluetooth_unsupported',
};
const PROBLEM_BY_ERROR_CODE = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};
const ANDROID_SETTINGS_BY_PROBLEM = {
  bluetooth_off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const createReaderError = (problem = 'reader_unreachable') =>
  Object.assign(new Error(`card reader failed with problem=${problem}`), {problem});

/** Calls `subscribe(resolve, reject)`, which returns a subscription. Resolves to undefined on timeout or abort. */
const waitForEvent = async (subscribe, timeoutMs, signal) => {
  let subscription;
  let timeoutId;
  try {
    return await new Promise((resolve, reject) => {
      timeoutId = setTimeout(() => resolve(), signal?.aborted ? 0 : timeoutMs);
      signal?.addEventListener('abort', () => resolve());
      subscription = subscribe(resolve, reject);
    });
  } finally {
    clearTimeout(timeoutId);
    subscription?.remove();
  }
};

const requestAndroidPermissions = async () => {
  const {ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN} = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every(result => result === PermissionsAndroid.RESULTS.GRANTED);
};

const runWithBluetooth = async operation => {
  if (Platform.OS === 'android' && !(await requestAndroidPermissions())) {
    throw createReaderError('permission_denied');
  }
  // BleManager is a singleton. Its first construction shows the iOS permission prompt.
  const manager = new BleManager();
  const isFinalState = state => state !== State.Unknown && state !== State.Resetting;
  const finalState = await waitForEvent(
    resolve => manager.onStateChange(state => isFinalState(state) && resolve(state), true),
    STATE_TIMEOUT_MS,
  );
  if (finalState !== State.PoweredOn) {
    throw createReaderError(PROBLEM_BY_STATE[finalState]);
  }
  return operation(manager).catch(error => Promise.reject(createReaderError(PROBLEM_BY_ERROR_CODE[error.errorCode])));
};

const runWithConnection = ({deviceId}, operation) =>
  runWithBluetooth(async manager => {
    await manager.connectToDevice(deviceId, CONNECTION_OPTIONS);
    try {
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      return await operation(manager);
    } finally {
      // This rejects when the reader has already disconnected.
      await manager.cancelDeviceConnection(deviceId).catch(() => {});
    }
  });

/** @returns {Promise<NearbyReader[]>} The elements of `readers` that are in range. */
const scanForReaders = (readers, signal) =>
  runWithBluetooth(async manager => {
    const nearbyReadersById = new Map();
    const startScan = (resolve, reject) => {
      const handleDevice = device => {
        const reader = readers.find(({name}) => name === device.localName || name === device.name);
        if (reader) {
          nearbyReadersById.set(reader.id, {...reader, deviceId: device.id});
        }
        if (nearbyReadersById.size === readers.length) {
          resolve();
        }
      };
      const serviceUuids = readers.map(reader => reader.serviceUuid);
      manager
        .startDeviceScan(serviceUuids, null, (error, device) => (error ? reject(error) : handleDevice(device)))
        .catch(reject);
      return {remove: () => manager.stopDeviceScan()};
    };
    await waitForEvent(startScan, SCAN_DURATION_MS, signal);
    return [...nearbyReadersById.values()];
  });

/** Connects once, to confirm that `reader` offers its token characteristic. */
const pairReader = reader =>
  runWithConnection(reader, async manager => {
    const characteristics = await manager.characteristicsForDevice(reader.deviceId, reader.serviceUuid);
    if (!characteristics.some(({uuid}) => uuid.toLowerCase() === reader.characteristicUuid.toLowerCase())) {
      throw new Error(`deviceId=${reader.deviceId} lacks characteristicUuid=${reader.characteristicUuid}`);
    }
  });

/** Waits for a card. Resolves to its token, or to null when none is presented in time or `signal` aborts. */
const readCardToken = (reader, signal) =>
  runWithConnection(reader, async manager => {
    const {deviceId, serviceUuid, characteristicUuid} = reader;
    const monitorTokens = (resolve, reject) =>
      manager.monitorCharacteristicForDevice(deviceId, serviceUuid, characteristicUuid, (error, characteristic) =>
        error ? reject(error) : resolve(characteristic.value),
      );
    const base64Token = await waitForEvent(monitorTokens, CARD_TIMEOUT_MS, signal);
    return base64Token ? String.fromCharCode(...fromBase64(base64Token)) : null;
  });

const openSettings = problem =>
  Platform.OS === 'android' && ANDROID_SETTINGS_BY_PROBLEM[problem]
    ? Linking.sendIntent(ANDROID_SETTINGS_BY_PROBLEM[problem])
    : Linking.openSettings();

/** Each Bluetooth operation rejects with an error whose `problem` names the cause. */
export const createCardReader = () => ({isSupported: true, scanForReaders, pairReader, readCardToken, openSettings});
