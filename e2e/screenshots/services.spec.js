const {test} = require('@playwright/test');

const {signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen} = require('../support/capture');

const SERVICES_PATH = 'practice/services';

test('service list and form', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: SERVICES_PATH});
  await captureScreen(page.getByText('Hot stone'), 'services-list');

  await clickButton(page, /Hot stone/);
  await captureScreen(page.getByText('Offered by'), 'services-form');

  await page.getByLabel('Duration').fill('5');
  await clickButton(page, 'Save service');
  await captureScreen(page.getByText('Enter 15 or more.'), 'services-form-invalid');

  await clickButton(page, 'Close');
  await captureScreen(page.getByText('Discard your changes?'), 'services-form-discard');
});

test('empty service list', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: SERVICES_PATH});
  await captureScreen(page.getByText('No services yet'), 'services-empty');
});

test('loading service list', async ({page}) => {
  await stallRequests(page, '/services');
  await openApp(page, {actor: await signInToDemo(), path: SERVICES_PATH});
  await captureScreen(page.getByText('Add service'), 'services-loading');
});

test('failed service list', async ({page}) => {
  await failRequests(page, '/services');
  await openApp(page, {actor: await signInToDemo(), path: SERVICES_PATH});
  await captureScreen(page.getByText('Try again'), 'services-error');
});
