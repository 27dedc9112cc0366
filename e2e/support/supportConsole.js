const {expect} = require('@playwright/test');

const {clickButton} = require('./app');
const {TEST_PASSWORD} = require('../../mobile/dev/testLogins');

/** Signs in to the support console as the demo agent. */
const openConsole = async page => {
  await page.goto(`${process.env.TEST_SERVER_URL}/support/console`);
  await page.getByLabel('Email').fill('agent@example.com');
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await clickButton(page, 'Sign in');
  await expect(page.getByText('Online as Robin Hale')).toBeVisible();
};

/** Sends `text` from the app's Support screen. */
const sendChatMessage = async (page, text) => {
  await page.getByLabel('Message', {exact: true}).fill(text);
  await clickButton(page, 'Send');
};

module.exports = {openConsole, sendChatMessage};
