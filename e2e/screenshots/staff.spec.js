const {test} = require('@playwright/test');

const {addMember, createAppointment, createService, generateEmail, signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen} = require('../support/capture');

const STAFF_PATH = 'practice/staff';
const LONG_NAME = 'Anastasia Wolkenstein-Featherstonehaugh';

test('staff list and member', async ({page, context}) => {
  await openApp(page, {actor: await signInToDemo(), path: STAFF_PATH});
  await captureScreen(page.getByText('Priya Shah'), 'staff-list');

  await clickButton(page, /Priya Shah/);
  await captureScreen(page.getByText('Daily limit'), 'staff-member');

  await clickButton(page, 'Edit');
  await captureScreen(page.getByText('Biography'), 'staff-form');
  await clickButton(page, 'Close');

  await context.setOffline(true);
  await captureScreen(page.getByText('Needs a connection'), 'staff-member-offline');
});

test('invite', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: STAFF_PATH});
  await captureScreen(page.getByText('Just you so far'), 'staff-solo');

  await clickButton(page, 'Invite staff');
  await page.getByLabel('Name').fill(LONG_NAME);
  await page.getByLabel('Email').fill(generateEmail());
  await captureScreen(page.getByText('Send invite'), 'staff-invite');

  await clickButton(page, 'Send invite');
  await captureScreen(page.getByText('Invite code'), 'staff-invite-sent');

  await clickButton(page, 'Done');
  await captureScreen(page.getByText('Waiting to join'), 'staff-list-long');

  await clickButton(page, /Anastasia/);
  await clickButton(page, /Resend invite/);
  await captureScreen(page.getByText('New invite sent'), 'staff-invite-resent');
});

test('deactivation', async ({page}) => {
  const owner = await signUpOwner();
  const colleague = await addMember(owner, 'full');
  const service = await createService(owner, {memberIds: [colleague.member.id]});
  await createAppointment(colleague, service, '2099-06-08T14:00:00Z');
  await openApp(page, {actor: owner, path: `${STAFF_PATH}/${colleague.member.id}`});

  await clickButton(page, 'Deactivate member');
  await captureScreen(page.getByText('Deactivate Daniel Reyes?'), 'staff-deactivate');

  await clickButton(page, 'Deactivate');
  await captureScreen(page.getByText('Reassign 1 appointment'), 'staff-deactivated');
});

test('loading staff list', async ({page}) => {
  await stallRequests(page, '/members');
  await openApp(page, {actor: await signInToDemo(), path: STAFF_PATH});
  await captureScreen(page.getByText('Invite staff'), 'staff-loading');
});

test('failed staff list', async ({page}) => {
  await failRequests(page, '/members');
  await openApp(page, {actor: await signInToDemo(), path: STAFF_PATH});
  await captureScreen(page.getByText('Try again'), 'staff-error');
});
