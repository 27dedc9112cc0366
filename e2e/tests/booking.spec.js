const {once} = require('node:events');
const http = require('node:http');

const {expect, test} = require('@playwright/test');

const {createAppointment, createPractice, generateEmail, updateBusiness} = require('../../test-support/records');
const {clickButton} = require('../support/app');
const {
  FRIDAY_START,
  chooseFriday,
  clickLink,
  fillDetails,
  openFilledDetails,
  openPage,
  openTimeStep,
} = require('../support/bookingPages');

const confirmBooking = async page => {
  await clickButton(page, 'Confirm booking');
  await expect(page.getByRole('heading', {name: 'You’re booked'})).toBeVisible();
};

const bookFriday = async (page, email) => {
  await chooseFriday(page);
  await fillDetails(page, email);
  await confirmBooking(page);
};

const readOutcome = page => page.getByText(/You’re booked, Jordan|slot no longer available/).textContent();

const denyStorageAccess = () =>
  Object.defineProperty(window, 'sessionStorage', {
    get() {
      throw new DOMException('access is denied for this document', 'SecurityError');
    },
  });

/** Serves `html` from localhost, which is a different site from the test server's 127.0.0.1. */
const openOnAnotherSite = async (page, html) => {
  const server = http.createServer((request, response) => response.setHeader('Content-Type', 'text/html').end(html));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await page.goto(`http://localhost:${server.address().port}`);
  server.close();
};

test('a booking creates an online appointment and logs its confirmation as sent', async ({page}) => {
  const {owner} = await createPractice();
  const recipient = generateEmail();
  await openTimeStep(page, owner);

  await bookFriday(page, recipient);

  const [appointment] = await owner.listItems('/appointments');
  expect(appointment).toMatchObject({source: 'online', status: 'booked', startsAt: FRIDAY_START});
  await expect
    .poll(() => owner.listItems(`/message-logs?appointmentId=${appointment.id}`))
    .toContainEqual(expect.objectContaining({recipient, kind: 'confirmed', status: 'sent'}));
});

test('one of two browsers that confirm the same slot gets it', async ({page, browser}) => {
  const practice = await createPractice();
  const otherPage = await browser.newPage();
  await openFilledDetails(page, practice);
  await openFilledDetails(otherPage, practice);

  await Promise.all([clickButton(page, 'Confirm booking'), clickButton(otherPage, 'Confirm booking')]);

  const outcomes = [await readOutcome(page), await readOutcome(otherPage)];
  expect(outcomes.sort()).toEqual(['Sorry, slot no longer available.', 'You’re booked, Jordan']);
  await otherPage.close();
});

test('the details survive going back to the times and reloading', async ({page}) => {
  await openFilledDetails(page, await createPractice());

  await clickLink(page, 'Back');
  await clickButton(page, 'Continue');
  await page.getByLabel('Email').waitFor();
  await page.reload();

  await expect(page.getByLabel('Email')).toHaveValue('jordan@example.com');
});

test('submitting again after a lost response and a reload books once', async ({page}) => {
  const practice = await createPractice();
  await openFilledDetails(page, practice);
  const form = await page.evaluate(() => Object.fromEntries(new FormData(document.forms[0])));
  await page.request.post(page.url(), {form, failOnStatusCode: true});

  await page.reload();
  await confirmBooking(page);

  expect(await practice.owner.listItems('/appointments')).toHaveLength(1);
});

test('going back from the confirmation and submitting again books once', async ({page}) => {
  const practice = await createPractice();
  await openFilledDetails(page, practice);
  await confirmBooking(page);

  await page.goBack();
  await confirmBooking(page);

  expect(await practice.owner.listItems('/appointments')).toHaveLength(1);
});

test('going back from the confirmation and changing the name is a separate booking', async ({page}) => {
  await openFilledDetails(page, await createPractice());
  await confirmBooking(page);

  await page.goBack();
  await page.getByLabel('First name').fill('Sam');
  await clickButton(page, 'Confirm booking');

  await expect(page.getByText('slot no longer available')).toBeVisible();
});

test('the embed books from another site without storage', async ({page}) => {
  const {owner} = await createPractice();
  await page.addInitScript(denyStorageAccess);
  await openOnAnotherSite(page, (await owner.get('/booking-page')).embedSnippet);

  await bookFriday(page.frameLocator('iframe'));

  expect(await owner.listItems('/appointments')).toMatchObject([{source: 'website'}]);
});

test('a customer joins the waitlist from the time step', async ({page}) => {
  const {owner} = await createPractice();
  await openTimeStep(page, owner);

  await clickLink(page, 'Join the waitlist');
  await fillDetails(page);
  await page.getByRole('radio', {name: 'Evening'}).check();
  await clickButton(page, 'Join the waitlist');

  await expect(page.getByText('You’re on the waitlist')).toBeVisible();
  expect(await owner.listItems('/waitlist-entries')).toMatchObject([{firstName: 'Jordan', partOfDay: 'evening'}]);
});

test('the manage link moves 10:00 to 10:15', async ({page}) => {
  const {owner, service} = await createPractice();
  await openPage(page, `/manage/${(await createAppointment(owner, service, FRIDAY_START)).manageToken}`);

  await clickLink(page, 'Reschedule');
  await page.getByRole('radio', {name: '10:15 AM'}).check();
  await clickButton(page, 'Reschedule');

  await expect(page.getByText('10:15 AM – 11:15 AM')).toBeVisible();
});

test('cancelling 10 hours ahead is refused with the contact message', async ({page}) => {
  const {owner, service} = await createPractice({businessFields: {timeZone: 'Asia/Dubai'}});
  await updateBusiness(owner, {cancelCutoffHours: 24, contactMessage: 'Please call the front desk.'});
  const {manageToken} = await createAppointment(owner, service, '2027-01-13T05:15:00Z');

  await openPage(page, `/manage/${manageToken}/cancel`);

  await expect(page.getByText('Please call the front desk.')).toBeVisible();
  await expect(page.getByText('Cancel appointment')).toHaveCount(0);
});

test.describe('in a browser in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('the first Monday slot of a practice in Auckland is 9:00 there', async ({page}) => {
    const {owner, service} = await createPractice({businessFields: {timeZone: 'Pacific/Auckland'}});
    await updateBusiness(owner, {windowDays: 365});
    await openPage(page, `/book/${owner.business.slug}/time?serviceId=${service.id}&date=2027-06-07`);
    const firstSlot = page.getByRole('radio').first();

    await firstSlot.check();

    await expect(page.getByText('Mon, Jun 7, 9:00 AM')).toBeVisible();
    expect(new Date(await firstSlot.inputValue())).toEqual(new Date('2027-06-06T21:00:00Z'));
  });
});

test.describe('with JavaScript off', () => {
  test.use({javaScriptEnabled: false});

  test('a booking from the Facebook link records its source', async ({page}) => {
    const {owner} = await createPractice();
    await page.goto((await owner.get('/booking-page')).facebookUrl);

    await clickLink(page, 'Book Deep tissue');
    await bookFriday(page);

    expect(await owner.listItems('/appointments')).toMatchObject([{source: 'facebook'}]);
  });

  test('the loser of a race books another day without typing again', async ({page}) => {
    const {owner, service} = await createPractice();
    await openFilledDetails(page, {owner, service});
    await createAppointment(owner, service, FRIDAY_START);
    await clickButton(page, 'Confirm booking');

    await clickButton(page, 'Saturday, January 16');
    await page.getByRole('radio', {name: '10:00 AM'}).check();
    await confirmBooking(page);

    const [, appointment] = await owner.listItems('/appointments');
    expect(appointment).toMatchObject({clientName: 'Jordan Park', startsAt: '2027-01-16T15:00:00Z'});
  });
});
