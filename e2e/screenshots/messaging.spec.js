const {test, expect} = require('@playwright/test');

const {bookAsCustomer} = require('../../test-support/messages');
const {
  createPractice,
  generateEmail,
  listEmails,
  signUpOwner,
  updateBusiness,
  updateStatus,
} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen} = require('../support/capture');

const ACTIVITY_PATH = 'practice/activity';

/** Passes the server's answers for `pathname` through `editBody`, for a state that the test server cannot reach. */
const editResponses = (page, pathname, editBody) =>
  page.route(`${process.env.TEST_SERVER_URL}${pathname}*`, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: editBody(await response.json())});
  });

const captureEmail = async (page, recipient, subjectStart, name) => {
  const findEmail = async () => (await listEmails(recipient)).find(({subject}) => subject.startsWith(subjectStart));
  await expect.poll(findEmail).toBeDefined();
  await page.setContent((await findEmail()).html);
  await captureScreen(page.getByRole('heading'), name);
};

test('reminder settings', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'reminder-settings'});
  await captureScreen(page.getByText('Email reminders'), 'reminders');

  await clickButton(page, 'Add email reminder');
  await captureScreen(page.getByText('2 days before'), 'reminders-add');

  await page.getByRole('radio', {name: '2 days before'}).click();
  await page.getByRole('radio', {name: 'Text'}).click();
  await page.getByLabel('Insert Manage link').scrollIntoViewIfNeeded();
  await captureScreen(page.getByText(/About \d+ characters/), 'reminders-text');

  await page.getByLabel('Text reminder wording').fill('Hi {nickname}, see you at {time}.');
  await clickButton(page, 'Save reminders');
  await captureScreen(page.getByText(/We can’t fill in/), 'reminders-invalid');
});

test('reminder settings without an SMS gateway', async ({page}) => {
  await editResponses(page, '/reminder-settings', settings => ({...settings, isSmsAvailable: false}));
  await openApp(page, {actor: await signInToDemo(), path: 'reminder-settings'});
  await captureScreen(page.getByText('Text messages are off'), 'reminders-no-sms');
});

test('activity', async ({page, context}) => {
  await openApp(page, {actor: await signInToDemo('full'), path: ACTIVITY_PATH});
  await captureScreen(page.getByText('New booking'), 'activity');

  await context.setOffline(true);
  await captureScreen(page.getByText(/offline/), 'activity-offline');
});

test('empty activity', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: ACTIVITY_PATH});
  await captureScreen(page.getByText('No activity yet'), 'activity-empty');
});

test('loading activity', async ({page}) => {
  await stallRequests(page, '/notifications');
  await openApp(page, {actor: await signInToDemo(), path: ACTIVITY_PATH});
  await captureScreen(page.getByText('Activity'), 'activity-loading');
});

test('failed activity', async ({page}) => {
  await failRequests(page, '/notifications');
  await openApp(page, {actor: await signInToDemo(), path: ACTIVITY_PATH});
  await captureScreen(page.getByText('Try again'), 'activity-error');
});

test('messages of an appointment', async ({page}) => {
  const {owner, service} = await createPractice();
  const {appointmentId} = await bookAsCustomer(owner, service, '2027-01-15T15:00:00Z', {smsOptIn: true});
  const failConfirmation = log =>
    log.kind === 'confirmed' && !log.isForStaff ? {...log, status: 'failed', canResend: true} : log;
  await editResponses(page, '/message-logs', ({items}) => ({items: items.map(failConfirmation)}));
  await openApp(page, {actor: owner, path: `practice/appointments/${appointmentId}`});

  await page.getByText('Show 2 staff messages').scrollIntoViewIfNeeded();
  await captureScreen(page.getByText('Send again'), 'appointment-messages');
});

test('emails', async ({page}) => {
  const {owner, service} = await createPractice();
  await updateBusiness(owner, {streetAddress: '48 Willow Lane', city: 'Albany', region: 'NY', phone: '5185550100'});
  const email = generateEmail();
  const {appointmentId} = await bookAsCustomer(owner, service, '2027-01-15T15:00:00Z', {email});
  await captureEmail(page, email, 'You’re booked', 'email-booked');
  await captureEmail(page, owner.member.email, 'New booking', 'email-staff');

  const path = `/appointments/${appointmentId}`;
  const appointment = await owner.put(path, {...(await owner.get(path)), startsAt: '2027-01-18T19:00:00Z'});
  await captureEmail(page, email, 'Appointment rescheduled', 'email-rescheduled');

  await updateStatus(owner, appointment, 'cancelled');
  await captureEmail(page, email, 'Appointment cancelled', 'email-cancelled');
});
