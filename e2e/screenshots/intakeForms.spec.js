const {test} = require('@playwright/test');

const {createAppointment, createClient, createPractice} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {FRIDAY_START} = require('../support/bookingPages');
const {captureScreen} = require('../support/capture');

const openDemoClient = async (page, pathPrefix) => {
  const actor = await signInToDemo();
  const [client] = await actor.listItems('/clients?query=Grace');
  await openApp(page, {actor, path: `clients/${pathPrefix}/${client.id}`});
};

test('submitted health forms', async ({page, context}) => {
  await openDemoClient(page, 'client');
  await page.getByRole('radio', {name: 'Forms'}).click();
  await page.getByText('Signed by').last().scrollIntoViewIfNeeded();
  await captureScreen(page.getByText('Signed by'), 'intake-list');

  await page.getByText('3 alerts').click();
  await captureScreen(page.getByText('Show with medical alerts'), 'intake-form');

  await page.getByText('Show with medical alerts').click();
  await captureScreen(page.getByText('Hide this form’s alerts?'), 'intake-hide-alerts');
  await clickButton(page, 'Cancel');

  await context.setOffline(true);
  await page.getByText('Typed signature').scrollIntoViewIfNeeded();
  await captureScreen(page.getByText('this saved form'), 'intake-form-offline');
});

test('missing health form', async ({page, context}) => {
  const {owner, service} = await createPractice();
  const client = await createClient(owner, {email: 'elena@example.com'});
  const appointment = await createAppointment(owner, service, FRIDAY_START, {clientId: client.id});
  await openApp(page, {actor: owner, path: `calendar/appointments/${appointment.id}`});
  await captureScreen(page.getByText('No health form yet.'), 'intake-missing');

  await clickButton(page, /No health form yet/);
  await failRequests(page, '/intake-links');
  await clickButton(page, /Send by email/);
  await captureScreen(page.getByText('Something went wrong'), 'intake-send-failed');

  await page.goto(`${process.env.TEST_APP_URL}clients/client/${client.id}`);
  await page.getByRole('radio', {name: 'Forms'}).click();
  await page.getByText('Send health form').scrollIntoViewIfNeeded();
  await captureScreen(page.getByText('signed consent'), 'intake-empty');

  await context.setOffline(true);
  await clickButton(page, 'Send health form');
  await captureScreen(page.getByText('Needs a connection'), 'intake-send-offline');
});

test('consent text', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'practice'});
  await clickButton(page, 'Health form and consent');
  await captureScreen(page.getByText('Preview the form'), 'intake-consent');
});

test('loading health form', async ({page}) => {
  await stallRequests(page, '/intake-forms');
  await openDemoClient(page, 'health-forms');
  await captureScreen(page.getByRole('progressbar'), 'intake-form-loading');
});

test('failed health form', async ({page}) => {
  await failRequests(page, '/intake-forms');
  await openDemoClient(page, 'health-forms');
  await captureScreen(page.getByText('Try again'), 'intake-form-error');
});
