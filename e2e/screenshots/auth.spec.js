const {test} = require('@playwright/test');

const {clickButton, openApp} = require('../support/app');
const {captureScreen} = require('../support/capture');

test('sign-in and sign-up', async ({page}) => {
  await openApp(page);
  await captureScreen(page.getByText('Welcome to Effleur'), 'auth-sign-in');

  await clickButton(page, 'Create a practice');
  await captureScreen(page.getByText('Practice name'), 'auth-sign-up');

  await clickButton(page, /^Time zone/);
  await captureScreen(page.getByText('America / Chicago'), 'auth-time-zone');
});
