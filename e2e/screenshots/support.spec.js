const {test} = require('@playwright/test');

const {signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen, WIDE_VIEWPORTS} = require('../support/capture');
const {openConsole, sendChatMessage} = require('../support/supportConsole');

const SUPPORT_PATH = 'practice/support';

test('empty support chat and email form', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: SUPPORT_PATH});
  await captureScreen(page.getByText('How can we help?'), 'support-empty');

  await clickButton(page, 'Email us');
  await captureScreen(page.getByText('What do you need help with?'), 'support-email');
});

test('support chat, online and offline', async ({page, context}) => {
  await openConsole(page);
  await openApp(page, {actor: await signInToDemo(), path: SUPPORT_PATH});
  await captureScreen(page.getByText('Perfect, thank you!'), 'support-chat');

  await context.setOffline(true);
  await sendChatMessage(page, 'One more thing: can I print a QR code for the front desk?');
  await captureScreen(page.getByText('Not sent'), 'support-not-sent');

  await clickButton(page, 'Send by email');
  await captureScreen(page.getByText('Open in mail app'), 'support-mail-app');
});

test('loading support chat', async ({page}) => {
  await stallRequests(page, '/support');
  await openApp(page, {actor: await signInToDemo(), path: SUPPORT_PATH});
  await captureScreen(page.getByText('Effleur support'), 'support-loading');
});

test('failed support chat', async ({page}) => {
  await failRequests(page, '/support');
  await openApp(page, {actor: await signInToDemo(), path: SUPPORT_PATH});
  await captureScreen(page.getByText('Chat isn’t available'), 'support-error');
});

test('support console', async ({page}) => {
  const member = await signInToDemo('partial');
  await member.post('/support/messages', {text: 'How do I block out next Friday afternoon for a course?'});
  await page.goto(`${process.env.TEST_SERVER_URL}/support/console`);
  await captureScreen(page.getByText('Support console'), 'console-sign-in');

  await openConsole(page);
  await page.getByRole('link', {name: 'Perfect, thank you!'}).click();
  await captureScreen(page.getByRole('log'), 'console-conversation', WIDE_VIEWPORTS);
  await captureScreen(page.getByRole('log'), 'console-conversation');
});
