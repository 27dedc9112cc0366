const {test} = require('@playwright/test');

const {createUnpaidVisit, payByCard, TEST_CARDS} = require('../../test-support/payments');
const {createAppointment, createClient, signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen, WIDE_VIEWPORTS} = require('../support/capture');

const STARTS_AT = '2027-01-12T18:00:00Z';

const chooseOption = (page, name) => page.getByRole('radio', {name}).click();

const chargeCard = async (page, cardNumber) => {
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByLabel('Expiry').fill('1235');
  await page.getByLabel('Security code').fill('123');
  await clickButton(page, /^Charge/);
};

test('checkout with a reader', async ({page}) => {
  const {owner, service, appointment} = await createUnpaidVisit(STARTS_AT, {serviceFields: {priceCents: 9500}});
  await payByCard(owner, appointment, {amountCents: 1900});
  const otherClient = await createClient(owner, {firstName: 'Sam'});
  await createAppointment(owner, service, '2027-02-02T18:00:00Z', {clientId: otherClient.id});
  await openApp(page, {actor: owner, path: `checkout/${appointment.id}`});

  await chooseOption(page, '20% tip');
  await chooseOption(page, /Reader/);
  await chooseOption(page, /4 weeks/);
  await captureScreen(page.getByText('No reader paired'), 'checkout-no-reader');

  await clickButton(page, 'Pair a reader');
  await captureScreen(page.getByText('Nearby'), 'checkout-pairing');

  await clickButton(page, /Front desk reader/);
  await captureScreen(page.getByText('Paired with this device'), 'checkout-form');

  await clickButton(page, /^Charge/);
  await captureScreen(page.getByText('Next visit booked.'), 'checkout-result');
});

test('checkout by card, with long names', async ({page}) => {
  const {owner, appointment} = await createUnpaidVisit(STARTS_AT, {
    clientFields: {firstName: 'Maximiliana-Alexandrina', lastName: 'Featherstonehaugh'},
    serviceFields: {name: 'Manual lymphatic drainage with aromatherapy', priceCents: 124_550},
  });
  await openApp(page, {actor: owner, path: `checkout/${appointment.id}`});

  await clickButton(page, 'Add discount');
  await page.getByLabel('Amount off').fill('45.50');
  await captureScreen(page.getByText('Apply discount'), 'checkout-discount');
  await clickButton(page, 'Apply discount');
  await page.getByText('Edit discount').waitFor();

  await chargeCard(page, TEST_CARDS.declined);
  await captureScreen(page.getByText(/The card was declined/), 'checkout-declined');

  await failRequests(page, '/payments');
  await chargeCard(page, TEST_CARDS.approved);
  await captureScreen(page.getByText('Payment pending'), 'checkout-pending');
});

test('split checkout while offline', async ({page, context}) => {
  const {owner, appointment} = await createUnpaidVisit(STARTS_AT);
  await openApp(page, {actor: owner, path: `checkout/${appointment.id}`});
  await clickButton(page, 'Split payment');
  await page.getByLabel('Amount for this payment').fill('30');
  await chooseOption(page, /Cash/);

  await context.setOffline(true);
  await captureScreen(page.getByText(/Payments need a connection/), 'checkout-offline');
});

test('payments tab, breakdown and detail', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'payments'});
  await clickButton(page, 'Previous week');
  await captureScreen(page.getByText('Saturday, Jan 9'), 'payments-week');

  await clickButton(page, /By staff, service and method/);
  await captureScreen(page.getByText('By service', {exact: true}), 'payments-breakdown');
  await clickButton(page, 'Back');

  await chooseOption(page, 'Day');
  await captureScreen(page.getByText(/Best hour/), 'payments-day');

  await chooseOption(page, 'Month');
  await captureScreen(page.getByText('January 2027'), 'payments-month');

  await clickButton(page, /Session started late/);
  await clickButton(page, /Original payment/);
  await captureScreen(page.getByText('Issue a refund'), 'payments-detail');

  await clickButton(page, 'Issue a refund');
  await captureScreen(page.getByText(/^Up to/), 'payments-refund');
});

test('payment report in a wide window', async ({page}) => {
  await page.setViewportSize(WIDE_VIEWPORTS[0]);
  await openApp(page, {actor: await signInToDemo(), path: 'payments'});
  await chooseOption(page, 'Month');
  await clickButton(page, 'Previous month');
  await captureScreen(page.getByText('By service', {exact: true}), 'payments-report', WIDE_VIEWPORTS);
});

test('new practice and payment settings', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: 'payments'});
  await captureScreen(page.getByText('No payments in this period'), 'payments-empty');

  await clickButton(page, 'Payment settings');
  await captureScreen(page.getByText('Cards aren’t set up'), 'payments-settings-new');

  await clickButton(page, 'Connect payment account');
  await captureScreen(page.getByText('Connected', {exact: true}), 'payments-settings');

  await clickButton(page, /Tax rate/);
  await page.getByLabel('Rate', {exact: true}).fill('8.875');
  await captureScreen(page.getByText('Save tax rate'), 'payments-tax-rate');
});

test('receipt for a client without an email', async ({page}) => {
  const {owner, appointment} = await createUnpaidVisit(STARTS_AT, {clientFields: {email: null}});
  const payment = await payByCard(owner, appointment);
  await openApp(page, {actor: owner, path: `payments/payment/${payment.id}`});
  await clickButton(page, 'Email receipt');
  await captureScreen(page.getByText('Send receipt'), 'payments-receipt-email');
});

test('loading payments', async ({page}) => {
  await stallRequests(page, '/reports');
  await openApp(page, {actor: await signInToDemo(), path: 'payments'});
  await captureScreen(page.getByText('Jan 11 – 17'), 'payments-loading');
});

test('failed payments', async ({page}) => {
  await failRequests(page, '/reports');
  await openApp(page, {actor: await signInToDemo(), path: 'payments'});
  await captureScreen(page.getByText('Try again'), 'payments-error');
});
