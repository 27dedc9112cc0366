const {test} = require('@playwright/test');

const {createAppointment, createPractice, signUpOwner} = require('../../test-support/records');
const {createSignedNote} = require('../../test-support/soapNotes');
const {clickButton, openApp, signInToDemo} = require('../support/app');
const {captureScreen, WIDE_VIEWPORTS} = require('../support/capture');

const openSecondSessionNote = async page => {
  const {owner, service} = await createPractice();
  const firstAppointment = await createAppointment(owner, service, '2027-01-04T18:00:00Z');
  await createSignedNote(owner, firstAppointment, {
    subjective: 'Neck stiff after travel, 5 of 10. Two headaches this week.',
    objective: 'Right rotation limited. Trigger point in right upper trapezius.',
    assessment: 'Rotation improved. Pain 2 of 10 after.',
    bodyAreas: ['neck', 'right_trapezius', 'lower_back'],
    pressure: 'firm',
  });
  const {id} = await createAppointment(owner, service, '2027-01-12T18:00:00Z', {clientId: firstAppointment.clientId});
  await openApp(page, {actor: owner, path: `notes/soap-note/${id}`});
};

test('note lists', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'notes'});
  await captureScreen(page.getByText('Write', {exact: true}), 'notes-to-write');

  await clickButton(page, 'My notes');
  await page.getByRole('radio', {name: 'All staff'}).click();
  await page.getByRole('radio', {name: 'Signed'}).click();
  await captureScreen(page.getByText(/· Priya/), 'notes-signed-list');

  await page.getByRole('radio', {name: 'Drafts'}).click();
  await clickButton(page, /Daniel/);
  await captureScreen(page.getByText('Only Daniel Reyes'), 'notes-colleague');
});

test('empty note list', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: 'notes'});
  await captureScreen(page.getByText('Nothing to write'), 'notes-empty');
});

test('editing, signing and an addendum', async ({page}) => {
  await openSecondSessionNote(page);
  await captureScreen(page.getByText('Copy last'), 'notes-editor-blank');

  await clickButton(page, 'Copy last');
  await captureScreen(page.getByText('Draft saved'), 'notes-editor');

  await clickButton(page, 'Add area');
  await page.getByRole('dialog').locator('#chest').first().click();
  await captureScreen(page.getByText('Right chest'), 'notes-body-areas');

  await clickButton(page, 'Done');
  await clickButton(page, 'Sign note');
  await captureScreen(page.getByText('Sign this note?'), 'notes-sign');

  await clickButton(page, 'Sign and lock');
  await clickButton(page, 'Add addendum');
  await page.getByLabel('Addendum', {exact: true}).fill('Mild soreness the next day, gone by evening.');
  await captureScreen(page.getByText('Save addendum'), 'notes-addendum');

  await clickButton(page, 'Save addendum');
  await captureScreen(page.getByText('Addenda'), 'notes-signed');
});

test('previous note beside the editor', async ({page}) => {
  await openSecondSessionNote(page);
  await captureScreen(page.getByText('Copy last'), 'notes-editor-wide', WIDE_VIEWPORTS);
});

test('offline editor', async ({page, context}) => {
  await openSecondSessionNote(page);
  await page.getByLabel('Subjective').waitFor();
  await context.setOffline(true);
  await page.getByLabel('Subjective').fill('No headaches since the last visit.');
  await captureScreen(page.getByText('Saved on this device'), 'notes-editor-offline');
});
