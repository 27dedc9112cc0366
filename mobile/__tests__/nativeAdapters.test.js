// The native libraries cannot run here, so these tests cover the adapters' own handling of their documented results.
import {readFile, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import notifee, {EventType} from '@notifee/react-native';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {getAllGenericPasswordServices, getGenericPassword, resetGenericPassword} from 'react-native-keychain';
import Share from 'react-native-share';

import {getDevServerUrl} from '../dev/devServerUrl';
import {filePicker} from '../src/adapters/filePicker';
import {imagePicker} from '../src/adapters/imagePicker';
import {createMemoryStorage} from '../src/adapters/memoryStorage';
import {createNotifications} from '../src/adapters/notifications';
import {createSecureStorage} from '../src/adapters/secureStorage';
import {createSharing} from '../src/adapters/sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {},
  EventType: {PRESS: 1},
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const SHARED_FILE = {fileName: 'José Muñoz #1/2.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(255, 0)};

const readPickedBytes = async () => {
  pick.mockResolvedValue([{uri: 'content://list', name: 'list.csv', size: 2}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///caches/copy'}]);
  readFile.mockResolvedValue('/wA=');
  return (await filePicker.pickFile()).readBytes();
};

beforeEach(() => jest.clearAllMocks());

test('a picked file is read as raw bytes', async () => {
  expect([...(await readPickedBytes())]).toEqual([255, 0]);
});

test('the local copy of a picked file is deleted after reading', async () => {
  await readPickedBytes();

  expect(unlink).toHaveBeenCalledWith('file:///caches/copy');
});

test('a virtual file is converted to CSV', async () => {
  // The library sets isVirtual only when allowVirtualFiles is set.
  pick.mockImplementationOnce(async options => [{uri: 'content://sheet', isVirtual: options?.allowVirtualFiles}]);

  await readPickedBytes();

  const [{files}] = keepLocalCopy.mock.lastCall;
  expect(files).toMatchObject([{uri: 'content://sheet', convertVirtualFileToType: 'text/csv'}]);
});

test('a cancelled file picker resolves to null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickFile()).toBeNull();
});

test('a cancelled image picker resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await imagePicker.pickImage()).toBeNull();
});

test('an image picker error rejects', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'permission'});

  await expect(imagePicker.pickImage()).rejects.toThrow('errorCode=permission');
});

test('a picked photo that has no data rejects', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{width: 0, height: 0}]});

  await expect(imagePicker.pickImage()).rejects.toThrow('without base64');
});

test('a missing keychain entry is null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await createSecureStorage(createMemoryStorage()).getItem('session')).toBeNull();
});

test("a previous installation's keychain entries are deleted at the first launch only", async () => {
  const preferenceStorage = createMemoryStorage();
  getAllGenericPasswordServices.mockResolvedValue(['com.effleur.app.session']);

  await createSecureStorage(preferenceStorage).getItem('session');
  await createSecureStorage(preferenceStorage).getItem('session');

  expect(resetGenericPassword.mock.calls).toEqual([[{service: 'com.effleur.app.session'}]]);
});

test('the notification press that launched the app reaches a later subscriber', async () => {
  const notifications = createNotifications();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const listener = jest.fn();
  await handleEvent({type: EventType.PRESS, detail: {notification: {id: 'support'}}});

  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['support']]);
});

test('a shared file is written and opened under a name that is valid in a URL', async () => {
  const expectedPath = '/caches/shared-files/Jose-Munoz-1-2.pdf';

  await createSharing().shareFile(SHARED_FILE);

  expect(writeFile).toHaveBeenCalledWith(expectedPath, '/wA=', 'base64');
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({url: `file://${expectedPath}`}));
});

test('shared text carries its title as the email subject', async () => {
  await createSharing().shareText({title: 'Your health form', text: 'Please fill it in'});

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({subject: 'Your health form'}));
});

test('files that were shared earlier are deleted at launch', async () => {
  await createSharing().shareFile(SHARED_FILE);

  expect(unlink).toHaveBeenCalledWith('/caches/shared-files');
});

test.each([
  ['http://localhost:8081/dev/index.bundle?platform=ios', 'http://localhost:8000'],
  ['http://laptop.example.com:8081/dev/index.bundle', 'http://laptop.example.com:8000'],
  ['file:///main.jsbundle', 'http://localhost:8000'],
])('a debug build that was loaded from %s calls %s', (bundleUrl, expectedUrl) => {
  expect(getDevServerUrl(bundleUrl)).toBe(expectedUrl);
});
