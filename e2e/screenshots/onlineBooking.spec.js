const fs = require('node:fs');
const path = require('node:path');

const {test} = require('@playwright/test');

const {createPractice, signUpOwner} = require('../../test-support/records');
const {createWaitlistEntry} = require('../../test-support/waitlist');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen} = require('../support/capture');

const SETTINGS_PATH = 'practice/booking-page';
const WAITLIST_PATH = 'practice/waitlist';
const PHOTO_FILE = path.join(__dirname, '../../backend/app/pages/static/cover.png');

test('booking page settings', async ({page, context}) => {
  await openApp(page, {actor: await signInToDemo(), path: SETTINGS_PATH});
  await captureScreen(page.getByText('Publish page'), 'booking-settings');

  await clickButton(page, 'Embed code');
  await captureScreen(page.getByText('<iframe'), 'booking-settings-embed');
  await clickButton(page, 'Close Embed code');

  await clickButton(page, 'QR code');
  await captureScreen(page.getByText('Share or print'), 'booking-settings-qr-code');
  await clickButton(page, 'Close QR code');

  await clickButton(page, /Link and description/);
  await page.getByLabel('Link', {exact: true}).fill('Alder Street');
  await clickButton(page, 'Save page');
  await captureScreen(page.getByText('Use lowercase letters'), 'booking-settings-form-invalid');
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');

  await clickButton(page, /Booking rules/);
  await context.setOffline(true);
  await captureScreen(page.getByText('Connect to save this.'), 'booking-settings-rules-offline');
});

test('booking page settings of a new practice', async ({page}) => {
  const owner = await signUpOwner({name: 'Willowbrook Integrative Massage Collective'});
  await owner.put('/booking-page/photo', {base64: fs.readFileSync(PHOTO_FILE, 'base64')});
  await openApp(page, {actor: owner, path: SETTINGS_PATH});
  await captureScreen(page.getByText('Nothing to book yet.'), 'booking-settings-new');
});

test('waitlist', async ({page}) => {
  const {owner, service} = await createPractice();
  await openApp(page, {actor: owner, path: WAITLIST_PATH});
  await captureScreen(page.getByText('No one is waiting'), 'waitlist-empty');

  await createWaitlistEntry(owner, service, '2027-01-15', {phone: '2025550123'});
  await createWaitlistEntry(owner, service, '2027-01-18', {
    firstName: 'Maximiliana',
    lastName: 'Featherstonehaugh-Castellanos',
    endDate: '2027-01-29',
    partOfDay: 'evening',
    memberId: owner.member.id,
  });
  await page.reload();
  await captureScreen(page.getByText('Jordan Park'), 'waitlist');

  await clickButton(page, /Jordan Park/);
  await captureScreen(page.getByText('Edit request'), 'waitlist-actions');

  await clickButton(page, 'Edit request');
  await captureScreen(page.getByText('Waiting for'), 'waitlist-form');
});

for (const [name, apiPath, screenPath] of [
  ['booking-settings', '/booking-page', SETTINGS_PATH],
  ['waitlist', '/waitlist-entries', WAITLIST_PATH],
]) {
  test(`loading ${name}`, async ({page}) => {
    await stallRequests(page, apiPath);
    await openApp(page, {actor: await signInToDemo(), path: screenPath});
    await captureScreen(page.getByRole('progressbar'), `${name}-loading`);
  });

  test(`failed ${name}`, async ({page}) => {
    await failRequests(page, apiPath);
    await openApp(page, {actor: await signInToDemo(), path: screenPath});
    await captureScreen(page.getByText('Try again'), `${name}-error`);
  });
}
