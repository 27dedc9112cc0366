import {NavigationIndependentTree} from '@react-navigation/native';
import {render, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {startDevice, waitForPrefetch} from './support/devices';
import {fillField, pressButton, pressRole, setIsConnected} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createTestAdapters} from './support/testAdapters';
import {buildInstant} from './support/times';
import {createIdleWebSocket, createLiveWebSocket} from './support/webSockets';
import {createAppointment, createClient, createPractice, signIn} from '../../test-support/records';
import {createNote} from '../../test-support/soapNotes';
import App from '../App';
import {writeStoredSession} from '../src/store/storedSession';

let owner, service, client;

beforeEach(async () => {
  ({owner, service} = await createPractice());
  client = await createClient(owner, {firstName: 'Jordan', lastName: 'Park', medicalAlerts: 'Takes warfarin.'});
});

const expectServerItems = (path, expectedItems) =>
  waitFor(async () => expect(await owner.listItems(path)).toMatchObject(expectedItems));

/** Returns the adapters of a phone that synced, lost its connection, ran `queueWrites(device)` and was closed. */
const prepareOfflinePhone = async queueWrites => {
  const device = await startDevice(owner, {isLive: true});
  await waitForPrefetch(device.adapters);
  device.setIsConnected(false);
  const result = await queueWrites?.(device);
  device.stopApp();
  return {adapters: device.adapters, result};
};

const reconnectAndReview = async adapters => {
  await setIsConnected(adapters, true);
  await renderApp({adapters, path: 'sync'});
};

const writeNoteAndQuit = async (adapters, appointment, plan) => {
  const {unmount} = await renderApp({adapters, path: `notes/soap-note/${appointment.id}`});
  await fillField('Plan', plan);
  await screen.findByText('Saved on this device');
  unmount();
};

const renderSecondDevice = async () => {
  const adapters = createTestAdapters({createWebSocket: createLiveWebSocket});
  await writeStoredSession(adapters.secureStorage, owner);
  Linking.getInitialURL.mockResolvedValue(null);
  const view = render(<App adapters={adapters} />, {wrapper: NavigationIndependentTree});
  await view.findByRole('button', {name: 'New appointment'});
  return view;
};

describe('a search on a phone that has synced', () => {
  let device;

  beforeEach(async () => {
    await createClient(owner, {firstName: 'Ben', lastName: 'Carter'});
    device = await startDevice(owner, {isLive: true});
    await waitForPrefetch(device.adapters);
    device.stopApp();
    await renderApp({adapters: {...device.adapters, createWebSocket: createIdleWebSocket}, path: 'clients'});
    await screen.findByText('2 clients');
  });

  test('shows the matches without waiting for the server', async () => {
    device.proxy.selectFault = () => 'hang';

    await fillField('Search clients', 'jo');

    expect(screen.getByText(/Park|Carter/)).toHaveTextContent('Jordan Park');
  });

  test('adds a match that only the server has', async () => {
    await createClient(owner, {firstName: 'Josie', lastName: 'Bell'});

    await fillField('Search clients', 'jo');

    expect(await screen.findByText('Josie Bell')).toBeOnTheScreen();
  });
});

test('an appointment created offline syncs and appears on a second device', async () => {
  const {adapters} = await prepareOfflinePhone();
  const secondDevice = await renderSecondDevice();
  await renderApp({adapters, path: `appointment-form?clientId=${client.id}&startsAt=${buildInstant('10:00')}`});
  await pressButton('Book appointment');
  await screen.findByLabelText(/Jordan Park.*Waiting to sync/);
  await screen.findByText(/Showing your calendar as of 8:\d\d AM\. 1 change is waiting to sync\./);

  await setIsConnected(adapters, true);

  expect(await secondDevice.findByLabelText(/Jordan Park.*Booked/)).toBeTruthy();
  await waitFor(() => expect(screen.queryByLabelText(/Waiting to sync/)).toBeNull());
});

test('starts offline, searches the clients and shows a medical alert', async () => {
  await createClient(owner);
  const {adapters} = await prepareOfflinePhone();
  await renderApp({adapters, path: 'clients'});
  await screen.findByText('Elena Ruiz');

  await fillField('Search clients', 'park');
  await waitFor(() => expect(screen.queryByText('Elena Ruiz')).toBeNull());
  await pressButton(/Jordan Park/);

  expect(await screen.findByText('Takes warfarin.')).toBeOnTheScreen();
});

test('warns offline of an overlap with a queued appointment', async () => {
  const {adapters} = await prepareOfflinePhone(device => device.bookAppointment(client, service, '10:00'));

  await renderApp({adapters, path: `appointment-form?clientId=${client.id}&startsAt=${buildInstant('10:30')}`});

  expect(await screen.findByText('Maya is blocked until 11:00 AM')).toBeOnTheScreen();
});

test('three notes written offline survive restarts and a booking conflict', async () => {
  const firstVisit = await createAppointment(owner, service, buildInstant('09:00'));
  const secondVisit = await createAppointment(owner, service, buildInstant('10:00'));
  const {adapters, result: walkIn} = await prepareOfflinePhone(device =>
    device.bookAppointment(client, service, '12:00'),
  );
  await writeNoteAndQuit(adapters, firstVisit, 'Ice.');
  await writeNoteAndQuit(adapters, walkIn, 'Stretch.');
  await writeNoteAndQuit(adapters, secondVisit, 'Rest.');
  await createAppointment(owner, service, buildInstant('12:00'));

  await reconnectAndReview(adapters);
  await screen.findByText('On hold');
  await pressButton('Book anyway');

  await expectServerItems('/soap-notes', [{plan: 'Stretch.'}, {plan: 'Rest.'}, {plan: 'Ice.'}]);
});

test('a note written offline is held for review when its appointment went to another client', async () => {
  const appointment = await createAppointment(owner, service, buildInstant('09:00'));
  const {adapters} = await prepareOfflinePhone();
  await writeNoteAndQuit(adapters, appointment, 'Ice.');
  await owner.put(`/appointments/${appointment.id}`, {...appointment, clientId: client.id});

  await reconnectAndReview(adapters);

  await screen.findByText(/now for another client/);
  expect(screen.getByText('Ice.')).toBeOnTheScreen();
  expect(await owner.listItems('/soap-notes')).toEqual([]);
});

test('shows both prices when an offline price change meets a version conflict', async () => {
  const appointment = await createAppointment(owner, service, buildInstant('09:00'));
  const {adapters} = await prepareOfflinePhone();
  await renderApp({adapters, path: `appointment-form/${appointment.id}`});
  await fillField('Price', '70');
  await pressButton('Save changes');
  await owner.put(`/appointments/${appointment.id}`, {...appointment, priceCents: 9000});

  await setIsConnected(adapters, true);
  await pressButton(/didn’t sync/);

  expect(await screen.findByText(/Deep tissue, 60 min · \$90/)).toBeOnTheScreen();
  expect(screen.getByText(/Deep tissue, 60 min · \$70/)).toBeOnTheScreen();
});

describe('a booking whose time was taken', () => {
  beforeEach(async () => {
    const {adapters} = await prepareOfflinePhone(device => device.bookAppointment(client, service, '09:00'));
    await createAppointment(owner, service, buildInstant('09:00'));
    await setIsConnected(adapters, true);
    await renderApp({adapters, path: 'clients'});
    await pressButton(/1 change didn’t sync/);
    await screen.findByText('Maya is blocked until 10:00 AM by Elena Ruiz’s 9:00 AM appointment.');
  });

  test('syncs at another time', async () => {
    await pressButton('Change time');
    await pressRole('radio', '10:00 AM');
    await pressButton('Save and sync');

    await expectServerItems(`/appointments?clientId=${client.id}`, [{startsAt: buildInstant('10:00')}]);
  });

  test('can be discarded', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

test("shows another device's edit before replacing it", async () => {
  const appointment = await createAppointment(owner, service, buildInstant('10:00'));
  const {adapters} = await prepareOfflinePhone(device => device.editAppointment(appointment, {note: 'Room 2'}));
  await owner.put(`/appointments/${appointment.id}`, {...appointment, note: 'Room 1'});
  await reconnectAndReview(adapters);

  await screen.findByText(/“Room 1”/);
  await pressButton('Use my change');

  await expectServerItems('/appointments', [{note: 'Room 2'}]);
});

test("does not offer a check-in that would undo another device's completion", async () => {
  const appointment = await createAppointment(owner, service, buildInstant('10:00'));
  const {adapters} = await prepareOfflinePhone(device => device.changeStatus(appointment, 'checked_in'));
  await owner.post(`/appointments/${appointment.id}/status`, {status: 'checked_in', version: 1});
  await owner.post(`/appointments/${appointment.id}/status`, {status: 'completed', version: 2});

  await reconnectAndReview(adapters);

  await screen.findByText('Completed');
  expect(screen.queryByRole('button', {name: 'Use my change'})).toBeNull();
});

test('adds a draft as an addendum when its note was signed meanwhile', async () => {
  const note = await createNote(owner, await createAppointment(owner, service, buildInstant('10:00')));
  const {adapters} = await prepareOfflinePhone(device => device.saveRecord('note', note.id, {...note, plan: 'Rest.'}));
  await owner.post(`/soap-notes/${note.id}/sign`, {version: note.version});
  await reconnectAndReview(adapters);

  await pressButton('Add as addendum');

  await expectServerItems('/soap-notes', [{addenda: [{text: 'Subjective: Stiff neck.\n\nPlan: Rest.'}]}]);
});

test('syncs an appointment that was edited in the form while offline', async () => {
  const appointment = await createAppointment(owner, service, buildInstant('10:00'));
  const {adapters} = await prepareOfflinePhone();
  await renderApp({adapters, path: `appointment-form/${appointment.id}`});
  await fillField('Note', 'Room 2');
  await pressButton('Save changes');
  await screen.findByText(/Saved on this device/);

  await setIsConnected(adapters, true);

  await expectServerItems('/appointments', [{note: 'Room 2'}]);
});

test('syncs a refused client after their phone number is corrected', async () => {
  const {adapters} = await prepareOfflinePhone(device => device.addClient({phone: '12'}));
  await reconnectAndReview(adapters);

  await pressButton('Fix details');
  await fillField('Phone', '202 555 0123');
  await pressButton('Save and sync');

  await expectServerItems('/clients?query=Carter', [{phone: '+12025550123'}]);
});

test('keeps the last keystrokes of a note when the sign-in expires', async () => {
  const appointment = await createAppointment(owner, service, buildInstant('10:00'));
  const {adapters} = await prepareOfflinePhone();
  const {unmount} = await renderApp({adapters, path: `notes/soap-note/${appointment.id}`});
  await owner.post('/auth/logout');
  await fillField('Plan', 'Rest.');
  await setIsConnected(adapters, true);
  await screen.findByText('Welcome to Effleur');
  unmount();

  owner = await signIn(owner.member.email);
  await renderApp({actor: owner, adapters});

  await expectServerItems('/soap-notes', [{plan: 'Rest.'}]);
});
