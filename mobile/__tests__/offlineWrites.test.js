import {randomUUID} from 'node:crypto';

import {startDevice} from './support/devices';
import {buildInstant} from './support/times';
import {createAppointment, createClient, createPractice, updateStatus} from '../../test-support/records';
import {createSignedNote} from '../../test-support/soapNotes';
import {selectOperations, selectUnsyncedCount} from '../src/offline/queueSelectors';
import {discardChange, resubmitChange} from '../src/offline/review';

let owner, service, client, device;

beforeEach(async () => {
  ({owner, service} = await createPractice());
  client = await createClient(owner);
  device = await startDevice(owner);
});

const saveDraft = (noteId, appointment, basePlan, plan) => {
  const blankSections = {subjective: '', objective: '', assessment: ''};
  const baseContent = {...blankSections, plan: basePlan};
  return device.saveRecord('note', noteId, {
    appointmentId: appointment.id,
    version: 0,
    ...blankSections,
    plan,
    baseContent,
  });
};

test("resolves with the server's record when online", async () => {
  const appointment = await device.bookAppointment(client, service, '10:00');

  expect(appointment).toEqual(await owner.get(`/appointments/${appointment.id}`));
});

test('rejects an online refusal without leaving it for review', async () => {
  await createAppointment(owner, service, buildInstant('10:00'));

  await expect(device.bookAppointment(client, service, '10:00')).rejects.toMatchObject({code: 'slot_unavailable'});
  expect(device.selectState(selectUnsyncedCount)).toBe(0);
});

test('a response lost after the commit makes no duplicate and no conflict', async () => {
  device.proxy.failWrites('loseResponse');

  await device.bookAppointment(client, service, '10:00');
  await device.syncQueue();

  expect(await owner.listItems('/appointments')).toMatchObject([{version: 1}]);
  expect(device.listRefusedChanges()).toEqual([]);
});

test('one conflict among five queued writes leaves four synced', async () => {
  device.setIsConnected(false);
  await Promise.all(
    ['09:00', '10:00', '11:00', '12:00', '13:00'].map(time => device.bookAppointment(client, service, time)),
  );
  await createAppointment(owner, service, buildInstant('10:00'));

  await device.syncQueue();

  expect(await owner.listItems(`/appointments?clientId=${client.id}`)).toHaveLength(4);
  expect(device.listRefusedChanges()).toMatchObject([
    {error: {code: 'slot_unavailable'}, record: {startsAt: buildInstant('10:00')}},
  ]);
});

test('syncs a new client and several changes to their new appointment', async () => {
  device.setIsConnected(false);
  const appointment = await device.bookAppointment(await device.addClient(), service, '10:00');
  const movedAppointment = await device.saveRecord('appointment', appointment.id, {
    ...appointment,
    durationMin: 60,
    startsAt: buildInstant('11:00'),
  });
  await device.changeStatus(await device.changeStatus(movedAppointment, 'checked_in'), 'completed');

  await device.syncQueue();

  expect(await owner.listItems('/appointments')).toMatchObject([
    {clientName: 'Ben Carter', startsAt: buildInstant('11:00'), status: 'completed'},
  ]);
});

test('accepts the version that a screen read before its own write synced', async () => {
  device.setIsConnected(false);
  const queuedAppointment = await device.bookAppointment(client, service, '10:00');
  await device.syncQueue();

  expect(await device.changeStatus(queuedAppointment, 'checked_in')).toMatchObject({status: 'checked_in', version: 2});
});

test("a version conflict refuses the record's later edits too", async () => {
  const appointment = await createAppointment(owner, service, buildInstant('10:00'));
  await device.readWeek();
  device.setIsConnected(false);
  await device.editAppointment(await device.editAppointment(appointment, {note: 'First'}), {note: 'Second'});
  await updateStatus(owner, appointment, 'checked_in');

  await device.syncQueue();

  expect(await owner.listItems('/appointments')).toMatchObject([{note: ''}]);
  expect(device.listRefusedChanges()).toMatchObject([{error: {code: 'version_conflict'}, record: {note: 'Second'}}]);
});

test('correcting a refused client sends the appointment that waited for them', async () => {
  device.setIsConnected(false);
  await device.bookAppointment(await device.addClient({phone: '12'}), service, '10:00');
  await device.syncQueue();

  await device.dispatch(resubmitChange(device.listRefusedChanges()[0], {phone: '2025550123'}));
  await device.syncQueue();

  expect(await owner.listItems('/appointments')).toMatchObject([{clientName: 'Ben Carter'}]);
});

test("keeps a note's text after its refused appointment is discarded", async () => {
  device.setIsConnected(false);
  await saveDraft(randomUUID(), await device.bookAppointment(client, service, '10:00'), '', 'Stretch daily');
  await createAppointment(owner, service, buildInstant('10:00'));
  await device.syncQueue();

  device.dispatch(discardChange(device.listRefusedChanges()[0]));
  await device.syncQueue();

  expect(device.listRefusedChanges()).toMatchObject([{kind: 'note', record: {plan: 'Stretch daily'}}]);
});

test("an editor's repeated refusals leave one change with its latest text", async () => {
  const appointment = await createAppointment(owner, service, buildInstant('10:00'));
  const note = await createSignedNote(owner, appointment);
  await Promise.allSettled([saveDraft(note.id, appointment, '', 'Ice')]);

  await Promise.allSettled([saveDraft(note.id, appointment, '', 'Ice and rest')]);

  expect(device.listRefusedChanges()).toMatchObject([{error: {code: 'note_signed'}, record: {plan: 'Ice and rest'}}]);
});

describe('note drafts', () => {
  let noteId, appointment;

  beforeEach(async () => {
    noteId = randomUUID();
    appointment = await createAppointment(owner, service, buildInstant('10:00'), {clientId: client.id});
    device.setIsConnected(false);
    saveDraft(noteId, appointment, '', 'Ice');
    saveDraft(noteId, appointment, 'Ice', 'Ice and');
    saveDraft(noteId, appointment, 'Ice and', 'Ice and then');
    await saveDraft(noteId, appointment, 'Ice and then', 'Ice and then rest');
  });

  test('autosaves take at most two operations', () => {
    expect(device.selectState(selectOperations)).toHaveLength(2);
  });

  test('the last autosave becomes the note', async () => {
    await device.syncQueue();

    expect(await owner.listItems('/soap-notes')).toMatchObject([{plan: 'Ice and then rest'}]);
  });

  test('a conflict keeps both texts', async () => {
    await owner.put(`/soap-notes/${noteId}`, {appointmentId: appointment.id, version: 0, plan: 'Heat pack'});

    await device.syncQueue();

    expect((await owner.get(`/soap-notes/${noteId}`)).plan).toMatch(/^Heat pack\n.*\nIce and then rest$/s);
  });
});

test.each([429, 503])('retries after status %d', async status => {
  device.proxy.failWrites(status);

  await device.bookAppointment(client, service, '10:00');
  await device.syncQueue();

  expect(await owner.listItems('/appointments')).toHaveLength(1);
});

test('five 500s move a write to the review list and release the next', async () => {
  device.setIsConnected(false);
  await device.bookAppointment(client, service, '10:00');
  await device.bookAppointment(client, service, '12:00');
  device.proxy.failWrites(500, 500, 500, 500, 500);

  await device.syncQueue();

  expect(device.listRefusedChanges()).toMatchObject([{error: {status: 500}}]);
  expect(await owner.listItems('/appointments')).toMatchObject([{startsAt: buildInstant('12:00')}]);
});

test('reports a write that the device could not store', async () => {
  device.setIsConnected(false);
  jest.spyOn(device.adapters.offlineStorage, 'setItem').mockRejectedValue(new Error('the disk is full'));

  await expect(device.addClient()).rejects.toMatchObject({code: 'storage_failed'});
});

test('enables the exit guard only while work is unsynced', async () => {
  device.adapters.exitGuard = {setIsEnabled: jest.fn()};
  device.setIsConnected(false);

  await device.addClient();
  await device.syncQueue();

  expect(device.adapters.exitGuard.setIsEnabled.mock.calls).toEqual([[true], [false]]);
});
