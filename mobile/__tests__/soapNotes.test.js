import {act, screen, waitFor, within} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {fillField, pressButton, pressRole, setIsConnected} from './support/interactions';
import {renderApp} from './support/renderApp';
import {buildInstant} from './support/times';
import {addMember, createAppointment, createBookedPractice, updateStatus} from '../../test-support/records';
import {createNote, createSignedNote} from '../../test-support/soapNotes';

const createSession = () => createBookedPractice(buildInstant('10:00'));

const createSecondSession = async () => {
  const {owner, service, appointment} = await createSession();
  const previousAppointment = await createAppointment(owner, service, buildInstant('10:00', '2027-05-10'), {
    clientId: appointment.clientId,
  });
  await createSignedNote(owner, previousAppointment, {plan: 'Recheck rotation.'});
  return {owner, appointment};
};

const openNote = (actor, appointment) => renderApp({actor, path: `notes/soap-note/${appointment.id}`});

const expectStoredNote = (owner, expectedFields) =>
  waitFor(async () => expect(await owner.listItems('/soap-notes')).toMatchObject([expectedFields]));

const signNote = async () => {
  await pressButton('Sign note');
  await pressButton('Sign and lock');
};

const moveAppToBackground = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

test('a signed note is locked and takes an addendum', async () => {
  const {owner, appointment} = await createSession();
  await createNote(owner, appointment);
  await openNote(owner, appointment);

  await signNote();
  await pressButton('Add addendum');
  await fillField('Addendum', 'Sore the next day.');
  await pressButton('Save addendum');

  expect(await screen.findByText('Sore the next day.')).toBeOnTheScreen();
  expect(screen.getByText('Stiff neck.')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Stiff neck.')).not.toBeOnTheScreen();
});

test('autosaves the text, body areas and pressure', async () => {
  const {owner, appointment} = await createSession();
  await openNote(owner, appointment);

  await fillField('Objective', 'Tight calf.');
  await pressRole('radio', 'Firm');
  await pressButton('Add area');
  await pressRole('checkbox', 'Left calf');

  await expectStoredNote(owner, {objective: 'Tight calf.', pressure: 'firm', bodyAreas: ['left_calf']});
});

test('saves the last keystroke when the screen is left', async () => {
  const {owner, appointment} = await createSession();
  await openNote(owner, appointment);

  await fillField('Plan', 'Rest.');
  await pressButton('Back');

  await expectStoredNote(owner, {plan: 'Rest.'});
});

test('stores the last keystroke at once when the app moves to the background', async () => {
  const {owner, appointment} = await createSession();
  AppState.addEventListener.mockClear();
  const {adapters} = await openNote(owner, appointment);
  await screen.findByLabelText('Plan');
  await setIsConnected(adapters, false);
  await fillField('Plan', 'Rest.');

  await moveAppToBackground();

  expect(screen.getByText('Saved on this device')).toBeOnTheScreen();
});

test('keeps both texts when another device wrote the note while this one was offline', async () => {
  const {owner, appointment} = await createSession();
  const {adapters} = await openNote(owner, appointment);
  await screen.findByLabelText('Subjective');
  await setIsConnected(adapters, false);
  await fillField('Subjective', 'Headache.');
  await screen.findByText('Saved on this device');
  await createNote(owner, appointment);

  await setIsConnected(adapters, true);

  expect(await screen.findByDisplayValue(/Stiff neck\..*Headache\./s)).toBeOnTheScreen();
});

test('copies the previous note into the empty sections and says so', async () => {
  const {owner, appointment} = await createSecondSession();
  await openNote(owner, appointment);
  await fillField('Subjective', 'Much better.');

  await pressButton('Copy last');

  expect(screen.getByText('Copied from May 10.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Recheck rotation.');
  expect(screen.getByLabelText('Subjective')).toHaveDisplayValue('Much better.');
});

test("shows the last visit's Plan on the next appointment", async () => {
  const {owner, appointment} = await createSecondSession();

  await renderApp({actor: owner, path: `notes/appointments/${appointment.id}`});

  expect(await screen.findByText('Recheck rotation.')).toBeOnTheScreen();
});

test("shares a client's signed notes as a PDF", async () => {
  const {owner, appointment} = await createSecondSession();
  const {adapters} = await renderApp({actor: owner, path: `clients/client/${appointment.clientId}`});

  await pressRole('radio', 'SOAP notes');
  await pressButton('Export as PDF');
  await pressButton('Share 1 signed note');

  await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalled());
  expect(Buffer.from(adapters.sharing.shareFile.mock.calls[0][0].bytes).toString()).toMatch(/^%PDF/);
});

test('deletes a draft together with its unsaved edit', async () => {
  const {owner, appointment} = await createSession();
  await createNote(owner, appointment);
  await openNote(owner, appointment);
  await fillField('Plan', 'Rest.');

  await pressButton('Delete draft');
  await pressButton('Delete');

  await screen.findByText('Draft deleted');
  expect(await owner.listItems('/soap-notes')).toEqual([]);
});

test('does not sign text from another device that the author has not seen', async () => {
  const {owner, appointment} = await createSession();
  const note = await createNote(owner, appointment);
  await openNote(owner, appointment);
  await pressButton('Sign note');
  await owner.put(`/soap-notes/${note.id}`, {...note, plan: 'Rest.'});

  await pressButton('Sign and lock');

  expect(await screen.findByText(/Review it, then sign/)).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Rest.')).toBeOnTheScreen();
});

test("shows a colleague's draft read-only", async () => {
  const {owner, appointment} = await createSession();
  await createNote(owner, appointment);

  await openNote(await addMember(owner, 'full'), appointment);

  expect(await screen.findByText('Stiff neck.')).toBeOnTheScreen();
  expect(screen.queryByText('Sign note')).not.toBeOnTheScreen();
});

test('lists and counts a completed session that has no note', async () => {
  const {owner, appointment} = await createSession();
  await updateStatus(owner, await updateStatus(owner, appointment, 'checked_in'), 'completed');

  await renderApp({actor: owner, path: 'notes'});

  expect(await screen.findByText('Elena Ruiz')).toBeOnTheScreen();
  expect(await within(screen.getByRole('tab', {name: 'Notes'})).findByText('1')).toBeOnTheScreen();
});

test('starts a new draft after the previous one was deleted', async () => {
  const {owner, appointment} = await createSession();
  await renderApp({actor: owner, path: `notes/appointments/${appointment.id}`});
  await pressButton('SOAP note');
  await fillField('Subjective', 'Wrong client.');
  await pressButton('Delete draft');
  await pressButton('Delete');
  await screen.findByText('Draft deleted');

  await pressButton('SOAP note');
  await fillField('Plan', 'Rest.');

  await expectStoredNote(owner, {subjective: '', plan: 'Rest.'});
});
