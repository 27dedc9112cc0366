import {PermissionsAndroid, Platform} from 'react-native';
import {BleManager} from 'react-native-ble-plx';

import {createCardReader} from '../src/adapters/cardReader';

jest.mock('react-native-ble-plx', () => ({...jest.requireActual('react-native-ble-plx'), BleManager: jest.fn()}));

const READER = {id: 'reader-1', name: 'Front desk', serviceUuid: 'service', characteristicUuid: 'characteristic'};
const NEARBY_READER = {...READER, deviceId: 'device-1'};

const emitOnce = (listener, ...values) => {
  listener(...values);
  return {remove: jest.fn()};
};

const installManager = overrides => {
  const manager = {
    onStateChange: listener => emitOnce(listener, 'PoweredOn'),
    stopDeviceScan: jest.fn(),
    connectToDevice: async () => {},
    discoverAllServicesAndCharacteristicsForDevice: async () => {},
    cancelDeviceConnection: jest.fn(async () => {}),
    ...overrides,
  };
  BleManager.mockImplementation(() => manager);
  return manager;
};

beforeEach(() => {
  BleManager.mockReset();
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({scan: 'granted'});
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

test('does not start Bluetooth when the adapter is created', () => {
  createCardReader();

  expect(BleManager).not.toHaveBeenCalled();
});

test('finds only the readers that the server lists', async () => {
  installManager({
    async startDeviceScan(serviceUuids, options, listener) {
      listener(null, {id: 'device-0', localName: 'Another shop'});
      listener(null, {id: 'device-1', localName: 'Front desk'});
    },
  });

  expect(await createCardReader().scanForReaders([READER])).toEqual([NEARBY_READER]);
});

test('reports a refused permission', async () => {
  PermissionsAndroid.requestMultiple.mockResolvedValue({scan: 'never_ask_again'});
  const state = Platform.select({ios: 'Unauthorized', android: 'PoweredOn'});
  installManager({onStateChange: listener => emitOnce(listener, state)});

  await expect(createCardReader().scanForReaders([READER])).rejects.toMatchObject({problem: 'permission_denied'});
});

test('reports that Bluetooth is off', async () => {
  installManager({onStateChange: listener => emitOnce(listener, 'PoweredOff')});

  await expect(createCardReader().scanForReaders([READER])).rejects.toMatchObject({problem: 'bluetooth_off'});
});

test('does not pair with a device that lacks the token characteristic', async () => {
  installManager({characteristicsForDevice: async () => [{uuid: 'other'}]});

  await expect(createCardReader().pairReader(NEARBY_READER)).rejects.toMatchObject({problem: 'reader_unreachable'});
});

test('decodes the token that the reader notifies', async () => {
  installManager({
    monitorCharacteristicForDevice: (deviceId, serviceUuid, characteristicUuid, listener) =>
      emitOnce(listener, null, {value: btoa('tok_123')}),
  });

  expect(await createCardReader().readCardToken(NEARBY_READER)).toBe('tok_123');
});

test('disconnects without a token when the read is cancelled', async () => {
  const manager = installManager({monitorCharacteristicForDevice: () => ({remove: jest.fn()})});

  expect(await createCardReader().readCardToken(NEARBY_READER, AbortSignal.abort())).toBeNull();
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('device-1');
});
