import {dumpStorage, startDevice, waitForPrefetch, waitUntil} from './support/devices';
import {addMember, createClient, signIn, signUpOwner} from '../../test-support/records';
import {selectUnsyncedCount} from '../src/offline/queueSelectors';
import {createStore} from '../src/store/createStore';
import {endRefusedSession, restoreSession, signOut, startSession} from '../src/store/sessionThunks';

const startWithQueuedClient = async actor => {
  const device = await startDevice(actor, {isLive: true});
  device.setIsConnected(false);
  await device.addClient();
  return device;
};

const waitForSessionEnd = device => {
  device.setIsConnected(true);
  return waitUntil(() => device.selectState(state => state.session.endCode));
};

const expireSession = async (device, actor) => {
  await actor.post('/auth/logout');
  await waitForSessionEnd(device);
};

const deactivateMember = (owner, {member}) => owner.put(`/members/${member.id}`, {...member, status: 'deactivated'});

test("an invalid session keeps the queue for that member's return", async () => {
  const owner = await signUpOwner();
  const device = await startWithQueuedClient(owner);
  await expireSession(device, owner);

  const returningOwner = await signIn(owner.member.email);
  await device.dispatch(startSession(returningOwner));
  await device.syncQueue();

  expect(await returningOwner.listItems('/clients')).toMatchObject([{fullName: 'Ben Carter'}]);
});

test('the next person on the phone neither sees nor sends the queue', async () => {
  const owner = await signUpOwner();
  const colleague = await addMember(owner, 'full');
  const device = await startWithQueuedClient(owner);
  await expireSession(device, owner);

  await device.dispatch(startSession(colleague));

  expect(device.selectState(selectUnsyncedCount)).toBe(0);
  expect(await device.readQuery('listClients', {})).toMatchObject({items: []});
});

test('signing out deletes the files that were shared', async () => {
  const device = await startDevice(await signUpOwner());

  await device.dispatch(signOut());

  expect(device.adapters.sharing.deleteSharedFiles).toHaveBeenCalled();
});

test('switching practice keeps the queue and erases the cache', async () => {
  const owner = await signUpOwner();
  const device = await startWithQueuedClient(owner);

  await device.dispatch(startSession(await signUpOwner()));

  expect(await device.adapters.offlineStorage.getAllKeys()).toEqual([`v1/${owner.member.id}/queue`]);
});

test('a revoked session erases the cache and the queue', async () => {
  const owner = await signUpOwner();
  const colleague = await addMember(owner, 'full');
  const device = await startWithQueuedClient(colleague);

  await deactivateMember(owner, colleague);
  await waitForSessionEnd(device);

  await waitUntil(async () => (await device.adapters.offlineStorage.getAllKeys()).length === 0);
});

test('signing out erases the cache and the queue when the keychain cannot delete the token', async () => {
  const device = await startWithQueuedClient(await signUpOwner());
  jest.spyOn(device.adapters.secureStorage, 'removeItem').mockRejectedValueOnce(new Error('the keychain is locked'));

  await Promise.allSettled([device.dispatch(signOut())]);

  await waitUntil(async () => (await device.adapters.offlineStorage.getAllKeys()).length === 0);
});

test("a change to partial access erases colleagues' records from the cache", async () => {
  const owner = await signUpOwner();
  const {id: clientId} = await createClient(owner);
  const colleague = await addMember(owner, 'full');
  const device = await startDevice(colleague, {isLive: true});
  await device.readQuery('getClient', {clientId});
  await waitForPrefetch(device.adapters);
  device.stopApp();

  await owner.put(`/members/${colleague.member.id}`, {...colleague.member, role: 'partial'});
  await device.restartApp();

  await waitUntil(async () => !(await dumpStorage(device.adapters)).includes(clientId));
});

test('signing out on a silent network erases the stored data and its key', async () => {
  const owner = await signUpOwner();
  const device = await startWithQueuedClient(owner);
  device.proxy.selectFault = () => 'hang';

  await device.dispatch(signOut());

  expect(await device.adapters.offlineStorage.getAllKeys()).toEqual([]);
  expect(await device.adapters.secureStorage.getItem(`offlineKey.${owner.member.id}`)).toBeNull();
});

test('a late 401 for an old token leaves the newer session', async () => {
  const owner = await signUpOwner();
  const device = await startDevice(owner);
  const newSession = await signIn(owner.member.email);

  device.dispatch(startSession(newSession));
  await device.dispatch(endRefusedSession({token: owner.token, code: 'session_revoked'}));

  expect(device.selectState(state => state.session.token)).toBe(newSession.token);
});

test("a write by the previous member cannot enter the next member's queue", async () => {
  const device = await startDevice(await signUpOwner());

  await device.dispatch(startSession(await signUpOwner()));

  await expect(device.addClient()).rejects.toMatchObject({code: 'invalid_session'});
});

test("the exit guard stays enabled until an expired session's queue has synced", async () => {
  const owner = await signUpOwner();
  const device = await startWithQueuedClient(owner);
  device.adapters.exitGuard = {setIsEnabled: jest.fn()};

  await expireSession(device, owner);
  await device.dispatch(startSession(await signIn(owner.member.email)));
  await device.syncQueue();

  expect(device.adapters.exitGuard.setIsEnabled.mock.calls).toEqual([[false]]);
});

describe('a keychain that cannot read the encryption key', () => {
  let owner, device, failingRead;

  beforeEach(async () => {
    owner = await signUpOwner();
    device = await startWithQueuedClient(owner);
    device.stopApp();
    const {secureStorage} = device.adapters;
    const {getItem} = secureStorage;
    const encryptionKey = await getItem(`offlineKey.${owner.member.id}`);
    const rejectKey = value => (value === encryptionKey ? Promise.reject(new Error('decryption failed')) : value);
    failingRead = jest.spyOn(secureStorage, 'getItem').mockImplementation(key => getItem(key).then(rejectKey));
  });

  test('keeps the queue for the next launch', async () => {
    await createStore(device.adapters).dispatch(restoreSession());
    failingRead.mockRestore();

    await device.restartApp();

    expect(device.selectState(selectUnsyncedCount)).toBe(1);
  });

  test('does not prevent a sign-in', async () => {
    await device.dispatch(restoreSession());

    await device.dispatch(startSession(owner));

    expect(device.selectState(state => state.session.token)).toBe(owner.token);
  });
});
