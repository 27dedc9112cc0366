import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';

import {startFaultProxy} from './support/faultProxy';
import {fillField, pressButton, pressRole, setIsConnected} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createTestAdapters} from './support/testAdapters';
import {buildInstant} from './support/times';
import {createUnpaidVisit, payByCard, TEST_CARDS} from '../../test-support/payments';
import {createAppointment, createClient, createPractice} from '../../test-support/records';

const STARTS_AT = buildInstant('13:00');

const openCheckout = ({owner, appointment}, adapters) =>
  renderApp({actor: owner, path: `checkout/${appointment.id}`, adapters});

const chargeCard = async cardNumber => {
  await fillField('Card number', cardNumber);
  await fillField('Expiry', '1235');
  await fillField('Security code', '123');
  await pressButton(/^Charge/);
};

const bookOtherClient = async ({owner, service}, startsAt) =>
  createAppointment(owner, service, startsAt, {clientId: (await createClient(owner, {firstName: 'Sam'})).id});

afterEach(() => jest.restoreAllMocks());

test('pays and rebooks a regular in five taps, at the same local time across a clock change', async () => {
  const {owner, appointment} = await createUnpaidVisit(buildInstant('13:00', '2027-10-25'));
  await renderApp({actor: owner, path: `payments/appointments/${appointment.id}`});

  await pressButton(/^Collect payment\./);
  await pressRole('radio', '20% tip');
  await pressRole('radio', /Cash/);
  await pressRole('radio', /4 weeks/);
  await pressButton('Record $96.00 and book Nov 22');

  await screen.findByText('Next visit booked.');
  expect(await owner.listItems('/payments')).toMatchObject([{amountCents: 9600, tipCents: 1600, method: 'cash'}]);
  expect(await owner.listItems('/appointments')).toMatchObject([
    {paymentState: 'paid'},
    {startsAt: buildInstant('13:00', '2027-11-22')},
  ]);
});

test('asks for the balance after the deposit and discount, with no tip preselected', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await payByCard(visit.owner, visit.appointment, {amountCents: 1600});
  await openCheckout(visit);

  await pressButton('Add discount');
  await fillField('Amount off', '10');
  await pressButton('Apply discount');

  expect(await screen.findByText('Charge $54.00')).toBeOnTheScreen();
});

test('sends card details to the tokenization URL without the session token', async () => {
  const postRequest = jest.spyOn(axios, 'post');
  await openCheckout(await createUnpaidVisit(STARTS_AT));

  await chargeCard(TEST_CARDS.approved);

  await screen.findByText('Paid in full');
  const {config} = await postRequest.mock.results[0].value;
  expect([config.url, config.headers.has('Authorization')]).toEqual(['/dev/card-tokens', false]);
});

test('takes another card after a decline', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await openCheckout(visit);
  await chargeCard(TEST_CARDS.declined);
  await screen.findByText(/The card was declined/);

  await chargeCard(TEST_CARDS.approved);

  await screen.findByText('Paid in full');
  expect(await visit.owner.listItems('/payments')).toMatchObject([{status: 'succeeded'}, {status: 'failed'}]);
});

test('retries a pending payment without a second charge', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await openCheckout(visit);
  await chargeCard(TEST_CARDS.timeout);

  await pressButton('Try again');

  await screen.findByText('Paid in full');
  expect(await visit.owner.listItems('/payments')).toMatchObject([{status: 'succeeded'}]);
});

test('keeps a payment with an unknown outcome open when its retry is rate limited', async () => {
  const proxy = await startFaultProxy();
  const visit = await createUnpaidVisit(STARTS_AT);
  await openCheckout(visit, createTestAdapters({serverUrl: proxy.url}));
  await pressRole('radio', /Cash/);
  proxy.failWrites(504, 429);

  await pressButton('Record $80.00');
  await pressButton('Try again');
  await pressButton('Try again');

  await screen.findByText('Paid in full');
  expect(await visit.owner.listItems('/payments')).toHaveLength(1);
});

test('records one payment for a double tap', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await openCheckout(visit);
  await pressButton('Split payment');
  await fillField('Amount for this payment', '30');
  await pressRole('radio', /Cash/);
  const button = screen.getByRole('button', {name: 'Record $30.00'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('$30.00 received');
  expect(await visit.owner.listItems('/payments')).toHaveLength(1);
});

test('splits the balance between cash and a newly paired reader', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await openCheckout(visit);

  await pressButton('Split payment');
  await fillField('Amount for this payment', '30');
  await pressRole('radio', /Cash/);
  await pressButton('Record $30.00');
  await screen.findByText('$30.00 received');
  await pressRole('radio', /Reader/);
  await pressButton('Pair a reader');
  await pressButton(/Front desk reader/);
  await pressButton('Charge $50.00');

  await screen.findByText('Paid in full');
  expect(await visit.owner.listItems('/payments')).toMatchObject([
    {method: 'reader', amountCents: 5000},
    {method: 'cash', amountCents: 3000},
  ]);
});

test('does not offer a next visit that is taken', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await bookOtherClient(visit, buildInstant('13:00', '2027-06-28'));

  await openCheckout(visit);

  await screen.findByText('Taken');
  expect(screen.getByRole('radio', {name: /3 weeks/})).toBeDisabled();
});

test('shows the successful payment when the rebooking fails', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await openCheckout(visit);
  await pressRole('radio', /2 weeks/);
  await bookOtherClient(visit, buildInstant('13:00', '2027-06-21'));

  await chargeCard(TEST_CARDS.approved);

  await screen.findByText('The payment went through, but the next visit isn’t booked.');
  expect(screen.getByText('Paid in full')).toBeOnTheScreen();
});

test('rebooks a client who has prepaid in full', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await payByCard(visit.owner, visit.appointment);
  await openCheckout(visit);

  await pressButton('Add a tip or book the next visit');
  await pressRole('radio', /2 weeks/);
  await pressButton('Book Jun 21');

  expect(await screen.findByText('Next visit booked.')).toBeOnTheScreen();
});

test('ends by offering the SOAP note', async () => {
  await openCheckout(await createUnpaidVisit(STARTS_AT));
  await chargeCard(TEST_CARDS.approved);

  await pressButton(/SOAP note/);

  expect(await screen.findByLabelText('Subjective')).toBeOnTheScreen();
});

test('ends by offering the receipt', async () => {
  const visit = await createUnpaidVisit(STARTS_AT);
  await payByCard(visit.owner, visit.appointment);
  const {adapters} = await openCheckout(visit);

  await pressButton(/Share receipt/);

  await waitFor(() =>
    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({fileName: 'receipt-1.pdf'})),
  );
});

test('explains on the desktop that swiping needs a reader and the phone app', async () => {
  await openCheckout(await createUnpaidVisit(STARTS_AT), createTestAdapters({cardReader: {isSupported: false}}));

  await pressRole('radio', /Reader/);

  expect(await screen.findByText('Pairing needs the phone app')).toBeOnTheScreen();
  expect(screen.getByText('Swiping a card needs a separate reader device.')).toBeOnTheScreen();
});

test('says that cards are not set up without a payment account', async () => {
  const {owner, service} = await createPractice();
  await openCheckout({owner, appointment: await createAppointment(owner, service, STARTS_AT)});

  await pressRole('radio', /Card/);

  expect(await screen.findByText('Cards aren’t set up')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Charge $80.00'})).toBeDisabled();
});

test('says offline that payments need a connection', async () => {
  const {adapters} = await openCheckout(await createUnpaidVisit(STARTS_AT));
  await pressRole('radio', /Cash/);

  await setIsConnected(adapters, false);

  expect(await screen.findByText(/Payments need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Record $80.00'})).toBeDisabled();
});
