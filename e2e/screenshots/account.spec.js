const {test} = require('@playwright/test');

const {createInvite} = require('../../test-support/invites');
const {signIn, signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo} = require('../support/app');
const {captureScreen} = require('../support/capture');

test('practice tab and details', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'practice'});
  await captureScreen(page.getByText('this month'), 'practice-tab');

  await clickButton(page, 'Practice details');
  await captureScreen(page.getByText('Street address'), 'practice-details');

  await clickButton(page, 'Delete practice');
  await captureScreen(page.getByText('All records are erased'), 'practice-delete');
});

test('practice tab and account deletion with partial access', async ({page}) => {
  await openApp(page, {actor: await signInToDemo('partial'), path: 'practice'});
  await captureScreen(page.getByText('this month'), 'practice-tab-partial');

  await clickButton(page, 'Account and devices');
  await clickButton(page, 'Delete account');
  await captureScreen(page.getByText('Delete account forever'), 'account-delete');
});

test('unverified email', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: 'practice'});
  await captureScreen(page.getByText('We sent a code'), 'practice-tab-unverified');

  await clickButton(page, /Verify your email/);
  await captureScreen(page.getByText('Wrong address?'), 'account-verify-email');

  await clickButton(page, /Wrong address/);
  await captureScreen(page.getByText('Correct your email'), 'account-email');
});

test('account of a person with two practices', async ({page}) => {
  const owner = await signUpOwner();
  const otherOwner = await signUpOwner({name: 'Northwest Integrative Bodywork Collective'});
  const invite = await createInvite(otherOwner, {email: owner.member.email});
  await openApp(page, {actor: await owner.post('/auth/invite/join', invite), path: 'practice/account'});
  await captureScreen(page.getByText('Willow Bodywork'), 'account');

  await clickButton(page, 'Password');
  await captureScreen(page.getByText('New password'), 'account-password');
  await clickButton(page, 'Close');

  await clickButton(page, 'Sign out');
  await captureScreen(page.getByText('Sign out now'), 'account-sign-out');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Delete account');
  await captureScreen(page.getByText('Delete your practice first'), 'account-delete-owner');
  await clickButton(page, 'Close');

  await clickButton(page, /Willow Bodywork/);
  await captureScreen(page.getByText('Add a service'), 'account-switched');
});

test('devices', async ({page}) => {
  const owner = await signUpOwner();
  await (await signIn(owner.member.email)).post('/auth/session/renew', {deviceName: 'Pixel 9'});
  await openApp(page, {actor: owner, path: 'practice/devices'});
  await captureScreen(page.getByText('Pixel 9'), 'account-devices');
});

test('failed device list', async ({page}) => {
  await failRequests(page, '/account/devices');
  await openApp(page, {actor: await signInToDemo(), path: 'practice/devices'});
  await captureScreen(page.getByText('Try again'), 'account-devices-error');
});

test('calendar feed', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: 'practice/calendar-feed'});
  await captureScreen(page.getByText('Turn on feed'), 'account-feed-off');

  await clickButton(page, 'Turn on feed');
  await captureScreen(page.getByText('Your private address'), 'account-feed-on');
});
