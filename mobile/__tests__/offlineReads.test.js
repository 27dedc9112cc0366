import moment from 'moment-timezone';
import {AppState} from 'react-native';

import {dumpStorage, startDevice, waitForPrefetch, waitUntil} from './support/devices';
import {createTestAdapters} from './support/testAdapters';
import {buildInstant} from './support/times';
import {createBookingBlock} from '../../test-support/bookingBlocks';
import {submitIntakeForm} from '../../test-support/intakeForms';
import {createAppointment, createClient, createPractice} from '../../test-support/records';
import {createNote} from '../../test-support/soapNotes';
import {FULL_PAGE} from '../src/hooks/practiceQueries';
import {matchesClientQuery} from '../src/offline/clientSearch';
import {selectIsOnline, serverLost} from '../src/offline/connectionSlice';
import {openEncryptedStorage} from '../src/offline/encryptedStorage';
import {selectOperations} from '../src/offline/queueSelectors';
import {createResponseCache} from '../src/offline/responseCache';

describe('a device that has synced', () => {
  let owner, service, client, appointment, device;

  beforeEach(async () => {
    ({owner, service} = await createPractice());
    client = await createClient(owner, {firstName: 'Zoë', lastName: 'Lindqvist', medicalAlerts: 'Warfarin'});
    appointment = await createAppointment(owner, service, buildInstant('10:00'), {clientId: client.id});
    await createNote(owner, appointment, {plan: 'Stretching'});
    await submitIntakeForm(owner, client, {allergies: 'Latex'});
    await createBookingBlock(owner, client);
    device = await startDevice(owner, {isLive: true});
    await waitForPrefetch(device.adapters);
  });

  const restartOffline = async () => {
    device.setIsConnected(false);
    await device.restartApp();
  };

  test("has an upcoming client's records without having opened them", async () => {
    await restartOffline();

    const answers = await Promise.all([
      device.readQuery('getAppointment', {appointmentId: appointment.id}),
      device.readQuery('getClient', {clientId: client.id}),
      device.readQuery('listSoapNotes', {clientId: client.id, ...FULL_PAGE}),
      device.readQuery('listAppointments', {clientId: client.id, isDescending: true, ...FULL_PAGE}),
    ]);

    expect(answers).toMatchObject([
      {id: appointment.id},
      {medicalAlerts: 'Warfarin'},
      {items: [{plan: 'Stretching'}]},
      {items: [{id: appointment.id}]},
    ]);
  });

  test("has an upcoming client's health form and booking block", async () => {
    await restartOffline();

    const answers = await Promise.all([
      device.readQuery('listIntakeForms', {clientId: client.id, ...FULL_PAGE}),
      device.readQuery('listBookingBlocks', FULL_PAGE),
    ]);

    expect(answers).toMatchObject([{items: [{allergies: 'Latex'}]}, {items: [{clientId: client.id}]}]);
  });

  test('has the eighth week ahead, and fails for the ninth', async () => {
    await restartOffline();

    await expect(device.readWeek('2027-08-02')).resolves.toEqual([]);
    await expect(device.readWeek('2027-08-09')).rejects.toMatchObject({code: 'not_cached'});
  });

  test('lists the names that start with a search text first', async () => {
    await createClient(owner, {firstName: 'Alonzo'});
    const syncedDevice = await startDevice(owner, {isLive: true});
    await waitForPrefetch(syncedDevice.adapters);
    syncedDevice.setIsConnected(false);

    const {items} = await syncedDevice.readQuery('listClients', {query: 'zo'});

    expect(items).toMatchObject([{firstName: 'Zoë'}, {firstName: 'Alonzo'}]);
  });

  test('stores no readable name, alert, note or search text', async () => {
    await device.readQuery('listClients', {query: 'Lindqvist'});
    device.setIsConnected(false);
    await device.addClient({lastName: 'Featherstone'});

    expect(await dumpStorage(device.adapters)).not.toMatch(/Lindqvist|Warfarin|Stretching|Featherstone/i);
  });

  test('shows a queued move in its new week only', async () => {
    device.setIsConnected(false);

    await device.editAppointment(appointment, {startsAt: buildInstant('10:00', '2027-06-15')});

    expect(await device.readWeek()).toEqual([]);
    expect(await device.readWeek('2027-06-15')).toMatchObject([{clientName: 'Zoë Lindqvist', isPendingSync: true}]);
  });

  test('keeps showing a synced write that the cache does not have yet', async () => {
    await device.bookAppointment(client, service, '09:00');

    await restartOffline();

    expect(await device.readWeek()).toMatchObject([{startsAt: buildInstant('09:00')}, {id: appointment.id}]);
  });

  test('downloads only the changed part of the client list', async () => {
    device.setIsConnected(false);
    const newClient = await createClient(owner);
    device.proxy.requestPaths.length = 0;
    const listPartitionPaths = () => device.proxy.requestPaths.filter(path => path.startsWith('/sync/clients/'));
    const setItem = jest.spyOn(device.adapters.offlineStorage, 'setItem');

    device.setIsConnected(true);
    await waitUntil(() => setItem.mock.calls.some(([key]) => key.endsWith('/prefetchCheckpoint')));

    expect(listPartitionPaths()).toEqual([`/sync/clients/${newClient.id[0]}`]);
  });

  test('drops a synced write once the prefetch has its record', async () => {
    await device.addClient();

    await device.restartApp();

    await waitUntil(() => device.selectState(selectOperations).length === 0);
  });
});

describe('an open calendar', () => {
  const openCalendar = async deviceOptions => {
    const {owner, service} = await createPractice();
    const device = await startDevice(owner, deviceOptions);
    await device.readWeek();
    return {device, bookElsewhere: () => createAppointment(owner, service, buildInstant('10:00'))};
  };

  test('starts from the cache before a silent network has timed out', async () => {
    const {device} = await openCalendar();
    device.proxy.selectFault = () => 'hang';

    await device.restartApp();

    expect(await device.readWeek()).toEqual([]);
    // A timeout would have marked the server unreachable.
    expect(device.selectState(selectIsOnline)).toBe(true);
  });

  test('starts from the cache when the server fails', async () => {
    const {device} = await openCalendar();
    device.proxy.selectFault = () => 502;

    await device.restartApp();

    expect(await device.readWeek()).toEqual([]);
    expect(device.selectState(selectIsOnline)).toBe(false);
  });

  test('stops waiting for an uncached week once the server is unreachable', async () => {
    const {device} = await openCalendar();
    device.proxy.selectFault = () => 'hang';
    const pendingWeek = device.readWeek('2028-01-10');

    device.dispatch(serverLost());

    await expect(pendingWeek).rejects.toMatchObject({code: 'not_cached'});
  });

  test('has an empty history for a client who was added offline', async () => {
    const {device} = await openCalendar();
    device.setIsConnected(false);

    const {id: clientId} = await device.addClient();

    expect(await device.readQuery('listAppointments', {clientId})).toMatchObject({items: []});
  });

  test('gets the booking that it missed while its socket was down', async () => {
    const {device, bookElsewhere} = await openCalendar({isLive: true});
    device.proxy.selectFault = () => 'loseResponse';
    device.proxy.dropConnections();
    await bookElsewhere();

    device.proxy.selectFault = () => undefined;

    await waitUntil(() => device.getShownWeek().length === 1);
  });

  test('opens a new socket when the app returns to the foreground', async () => {
    const {device} = await openCalendar();
    const createWebSocket = jest.spyOn(device.adapters, 'createWebSocket');
    const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

    notifyAppState('active');

    await waitUntil(() => createWebSocket.mock.calls.length === 1);
  });
});

test.each([
  ['zoe', true],
  ['LIND zo', true],
  ['(202) 555-01', true],
  ['@example', true],
  ['zoe smith', false],
  ['999', false],
])('the offline search for "%s" matching is %s', (query, isExpected) => {
  const client = {fullName: 'Zoë Lindqvist', email: 'z@example.com', phone: '+12025550123'};

  expect(matchesClientQuery(client, query)).toBe(isExpected);
});

describe('the response cache', () => {
  const REQUEST = {url: '/services'};
  let adapters, cache;

  const openCache = async () => createResponseCache(await openEncryptedStorage(adapters, 'member'));

  const buildEntry = (ageDays = 0) => ({
    data: {items: ['Reiki']},
    requestedAt: moment().subtract(ageDays, 'days').valueOf(),
  });

  beforeEach(async () => {
    adapters = createTestAdapters();
    cache = await openCache();
  });

  test('does not encrypt an unchanged body again', async () => {
    await cache.writeEntry(REQUEST, buildEntry());
    const setItem = jest.spyOn(adapters.offlineStorage, 'setItem');

    await (await openCache()).writeEntry(REQUEST, buildEntry());

    expect(setItem.mock.calls).toEqual([[expect.stringMatching(/^v1\/member\/time:/), expect.any(String)]]);
  });

  test('treats a damaged item as missing', async () => {
    await cache.writeEntry(REQUEST, buildEntry());
    const [bodyKey] = await adapters.offlineStorage.getAllKeys();

    await adapters.offlineStorage.setItem(bodyKey, 'AAAA');

    expect(await (await openCache()).readEntry(REQUEST)).toBeUndefined();
  });

  test.each([
    [13, 1],
    [15, 0],
  ])('eviction after %d days leaves %d entries', async (ageDays, expectedCount) => {
    await cache.writeEntry(REQUEST, buildEntry(ageDays));

    await cache.evictOldEntries();

    expect(await cache.listStoredEntries(REQUEST.url)).toHaveLength(expectedCount);
  });
});
