const {test} = require('@playwright/test');

const {createBookingBlock} = require('../../test-support/bookingBlocks');
const {
  addMember,
  createAppointment,
  createClient,
  createPractice,
  createService,
} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {FRIDAY_START} = require('../support/bookingPages');
const {captureScreen} = require('../support/capture');

const BLOCKS_PATH = 'practice/blocked-clients';

test('blocking a client', async ({page}) => {
  const {owner, service} = await createPractice();
  await addMember(owner, 'partial');
  const client = await createClient(owner, {firstName: 'Maximilian', lastName: 'Featherstonehaugh-Castellanos'});
  await createAppointment(owner, service, FRIDAY_START, {clientId: client.id});
  await openApp(page, {actor: owner, path: BLOCKS_PATH});
  await captureScreen(page.getByText('No one is blocked'), 'blocks-empty');

  await clickButton(page, 'Block a client');
  await clickButton(page, /Maximilian/);
  await createBookingBlock(owner, client);
  await clickButton(page, 'Block client');
  await captureScreen(page.getByText('already has that block'), 'blocks-form-invalid');
});

test('a client who is blocked for one therapist', async ({page}) => {
  const {owner} = await createPractice();
  const {member} = await addMember(owner, 'partial');
  const service = await createService(owner, {name: 'Swedish', memberIds: [owner.member.id, member.id]});
  const client = await createClient(owner, {firstName: 'Rex', lastName: 'Dalton', email: 'rex@example.com'});
  await createAppointment(owner, service, FRIDAY_START, {clientId: client.id});
  await createBookingBlock(owner, client, {memberId: member.id});
  await openApp(page, {actor: owner, path: `clients/client/${client.id}`});
  await captureScreen(page.getByText('Blocked from booking'), 'blocks-client');

  await clickButton(page, 'Book');
  await captureScreen(page.getByText('Book appointment'), 'blocks-appointment-form');

  await page.goto(`${process.env.TEST_APP_URL}reassignment/${owner.member.id}`);
  await captureScreen(page.getByText('this client is blocked'), 'blocks-reassignment');
});

test('blocked clients', async ({page, context}) => {
  await openApp(page, {actor: await signInToDemo(), path: BLOCKS_PATH});
  await captureScreen(page.getByText('Rex Dalton'), 'blocks');

  await clickButton(page, /Rex Dalton/);
  await clickButton(page, 'Lift block');
  await captureScreen(page.getByText('Keep the block'), 'blocks-lift');
  await clickButton(page, 'Keep the block');

  await context.setOffline(true);
  await clickButton(page, /Rex Dalton/);
  await captureScreen(page.getByText('Connect to lift'), 'blocks-sheet-offline');
});

test('loading blocked clients', async ({page}) => {
  await stallRequests(page, '/booking-blocks');
  await openApp(page, {actor: await signInToDemo(), path: BLOCKS_PATH});
  await captureScreen(page.getByRole('progressbar'), 'blocks-loading');
});

test('failed blocked clients', async ({page}) => {
  await failRequests(page, '/booking-blocks');
  await openApp(page, {actor: await signInToDemo(), path: BLOCKS_PATH});
  await captureScreen(page.getByText('Try again'), 'blocks-error');
});
