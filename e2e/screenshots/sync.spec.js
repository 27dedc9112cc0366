const {expect, test} = require('@playwright/test');

const {createAppointment, createClient, createPractice} = require('../../test-support/records');
const {createNote} = require('../../test-support/soapNotes');
const {clickButton, openApp} = require('../support/app');
const {captureScreen} = require('../support/capture');

const STARTS_AT = '2027-01-12T20:00:00Z';
const EARLIER_START = '2027-01-12T16:00:00Z';

const openAndDisconnect = async (page, actor, path) => {
  const lastPartitionResponse = page.waitForResponse(/\/sync\/clients\/f$/);
  await openApp(page, {actor, path});
  await lastPartitionResponse;
  await page.context().setOffline(true);
};

test('a booking made offline', async ({page}) => {
  const {owner, service} = await createPractice();
  const client = await createClient(owner, {firstName: 'Maximiliana', lastName: 'Featherstonehaugh-Castellanos'});
  await openAndDisconnect(page, owner, `appointment-form?clientId=${client.id}&startsAt=${STARTS_AT}`);
  await clickButton(page, 'Book appointment');
  await page.getByRole('radio', {name: 'List'}).click();
  await captureScreen(page.getByText('Waiting to sync', {exact: true}), 'sync-offline-calendar');

  await clickButton(page, /1 change is waiting/);
  await captureScreen(page.getByText(/back online/), 'sync-waiting');

  await clickButton(page, 'Close');
  await createAppointment(owner, service, STARTS_AT);
  await page.context().setOffline(false);
  await captureScreen(page.getByText(/didn’t sync/), 'sync-refused-banner');

  await clickButton(page, /didn’t sync/);
  await captureScreen(page.getByText('Book anyway'), 'sync-refused-booking');

  await clickButton(page, 'Discard');
  await captureScreen(page.getByText('Keep it'), 'sync-discard');

  await clickButton(page, 'Keep it');
  await clickButton(page, 'Change time');
  await captureScreen(page.getByRole('radio', {name: '4:00 PM'}), 'sync-correction');

  await clickButton(page, 'Save and sync');
  await expect(page.getByText('Save and sync')).toBeHidden();
  await clickButton(page, 'Book anyway');
  await captureScreen(page.getByText('Everything is synced'), 'sync-empty');
});

test('a status and a note that another device changed first', async ({page}) => {
  const {owner, service} = await createPractice();
  const appointment = await createAppointment(owner, service, EARLIER_START);
  const note = await createNote(owner, appointment);
  const notesResponse = page.waitForResponse(/\/soap-notes\?clientId/);
  await openAndDisconnect(page, owner, `calendar/appointments/${appointment.id}`);
  await notesResponse;
  await clickButton(page, 'Check in');
  await clickButton(page, /^SOAP note/);
  await page.getByRole('textbox', {name: 'Plan'}).fill('Chin tucks twice a day. Recheck rotation in two weeks.');
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await clickButton(page, 'Back');

  await owner.post(`/soap-notes/${note.id}/sign`, {version: note.version});
  await owner.put(`/appointments/${appointment.id}`, {...appointment, startsAt: STARTS_AT});
  await page.context().setOffline(false);
  await clickButton(page, /2 changes didn’t sync/);
  await captureScreen(page.getByText('Now on the calendar'), 'sync-version-conflict');

  await clickButton(page, 'Use my change');
  await captureScreen(page.getByText('Add as addendum'), 'sync-signed-note');
});
