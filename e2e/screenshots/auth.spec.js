const {test} = require('@playwright/test');

const {createInvite} = require('../../test-support/invites');
const {addMember, generateEmail, PASSWORD, signUpOwner} = require('../../test-support/records');
const {clickButton, openApp} = require('../support/app');
const {captureScreen, WIDE_VIEWPORTS} = require('../support/capture');

const fillField = (page, name, text) => page.getByRole('textbox', {name, exact: true}).fill(text);

test('sign-in and sign-up', async ({page}) => {
  await openApp(page);
  await captureScreen(page.getByText('Welcome to Effleur'), 'auth-sign-in', WIDE_VIEWPORTS);
  await captureScreen(page.getByText('Welcome to Effleur'), 'auth-sign-in');

  await clickButton(page, 'Create a practice');
  await captureScreen(page.getByText('Practice name'), 'auth-sign-up');

  await clickButton(page, /^Time zone/);
  await captureScreen(page.getByText('America / Chicago'), 'auth-time-zone');
});

test('sign-in without a practice', async ({page}) => {
  const owner = await signUpOwner();
  const {member} = await addMember(owner, 'partial');
  await owner.put(`/members/${member.id}`, {status: 'deactivated'});
  await openApp(page);

  await fillField(page, 'Email', member.email);
  await fillField(page, 'Password', PASSWORD);
  await clickButton(page, 'Sign in');
  await captureScreen(page.getByText('isn’t part of a practice'), 'auth-no-practice');
});

test('sign-in code', async ({page}) => {
  await openApp(page, {path: 'request-code'});
  await fillField(page, 'Email', generateEmail());
  await captureScreen(page.getByText('No password needed'), 'auth-code-request');

  await clickButton(page, 'Send code');
  await fillField(page, 'Code', '482');
  await captureScreen(page.getByText('Check your email'), 'auth-code');

  await fillField(page, 'Code', '482913');
  await captureScreen(page.getByText('That code is wrong'), 'auth-code-invalid');
});

test('password reset link', async ({page}) => {
  await openApp(page, {path: 'reset-password?code=482913&email=maya%40example.com'});
  await captureScreen(page.getByText('Choose a new password'), 'auth-reset');
});

test('invite link', async ({page}) => {
  const {inviteToken} = await createInvite(await signUpOwner());
  await page.goto(`${process.env.TEST_SERVER_URL}/invite?code=${inviteToken}`);
  await captureScreen(page.getByText(inviteToken), 'auth-link-page');

  await openApp(page, {path: `invite?code=${inviteToken}`});
  await captureScreen(page.getByText('Join Willow Bodywork'), 'auth-invite');
});

test('expired invite link', async ({page}) => {
  await openApp(page, {path: 'invite?code=ABCD-EFGH-JKLM-2345'});
  await captureScreen(page.getByText('used or expired'), 'auth-invite-invalid');
});
