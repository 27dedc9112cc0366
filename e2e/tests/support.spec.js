const {test: baseTest, expect} = require('@playwright/test');

const {signUpOwner} = require('../../test-support/records');
const {openApp} = require('../support/app');
const {openConsole, sendChatMessage} = require('../support/supportConsole');

// The console gets its own window, because Chromium throttles a background tab.
const test = baseTest.extend({
  consolePage: async ({browser}, provideFixture) => {
    const consolePage = await browser.newPage();
    await openConsole(consolePage);
    await provideFixture(consolePage);
    await consolePage.close();
  },
});

const startConversation = async (page, consolePage, question) => {
  await openApp(page, {actor: await signUpOwner(), path: 'practice/support'});
  await sendChatMessage(page, question);
  await consolePage.getByRole('link', {name: question}).click();
};

const sendReply = async (consolePage, text) => {
  await consolePage.getByLabel('Reply').fill(text);
  await consolePage.getByRole('button', {name: 'Send'}).click();
};

test('the app and the console exchange messages without a reload', async ({page, consolePage}) => {
  await startConversation(page, consolePage, 'How do I add a service?');

  await sendReply(consolePage, 'Open Practice, then Services.');
  await expect(page.getByText('Open Practice, then Services.')).toBeVisible();
  await sendChatMessage(page, 'Found it, thanks.');

  await expect(consolePage.getByRole('log')).toContainText('Found it, thanks.');
});

test('a reply shows as unread on the Practice tab', async ({page, consolePage}) => {
  await startConversation(page, consolePage, 'Can I change my hours?');
  await page.getByRole('button', {name: 'Back'}).click();

  await sendReply(consolePage, 'Yes, under Availability.');

  await expect(page.getByText('1 new reply')).toBeVisible();
});
