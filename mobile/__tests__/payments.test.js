import {randomUUID} from 'node:crypto';

import {screen, waitFor} from '@testing-library/react-native';

import {fillField, pressButton, pressRole} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createTestAdapters} from './support/testAdapters';
import {buildInstant} from './support/times';
import {createUnpaidVisit, payByCard} from '../../test-support/payments';
import {addMember, createAppointment, signUpOwner} from '../../test-support/records';
import {createFakeCardReader} from '../dev/fakeCardReader';

const STARTS_AT = buildInstant('13:00');
const SETTINGS_PATH = 'payments/payment-settings';

const createPaidVisit = async clientFields => {
  const {owner, appointment} = await createUnpaidVisit(STARTS_AT, {clientFields});
  return {owner, payment: await payByCard(owner, appointment, {amountCents: 9250, tipCents: 1250})};
};

test('shows this week, and steps back to the previous one', async () => {
  const {owner} = await createPaidVisit();
  await renderApp({actor: owner, path: 'payments'});
  await screen.findByText('Best day: Monday, $92.50');

  await pressButton('Previous week');

  expect(await screen.findByText('No payments in this period')).toBeOnTheScreen();
  expect(screen.getByText('May 31 – Jun 6')).toBeOnTheScreen();
});

test('exports the selected period', async () => {
  const {owner} = await createPaidVisit();
  const {adapters} = await renderApp({actor: owner, path: 'payments'});
  await pressRole('radio', 'Month');

  await pressButton('Export payments');

  await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalled());
  const [{fileName, bytes}] = adapters.sharing.shareFile.mock.lastCall;
  expect(fileName).toBe('payments-2027-06-01-to-2027-06-30.csv');
  expect(Buffer.from(bytes).toString()).toContain('80.00,0.00,12.50,92.50');
});

test('refunds part of a payment from the list', async () => {
  const {owner} = await createPaidVisit();
  await renderApp({actor: owner, path: 'payments'});

  await pressButton(/Elena Ruiz/);
  await pressButton(/Issue a refund/);
  await fillField('Amount', '20');
  await pressButton('Refund $20.00');

  expect(await screen.findByText('−$20.00')).toBeOnTheScreen();
});

test.each([
  [2000, 'Partly refunded'],
  [8000, 'Refunded in full'],
])('labels a payment of 8000 cents with a refund of %i as "%s"', async (amountCents, expectedLabel) => {
  const {owner, appointment} = await createUnpaidVisit(STARTS_AT);
  const paymentId = randomUUID();
  await owner.post('/payments', {id: paymentId, appointmentId: appointment.id, amountCents: 8000, method: 'cash'});
  await owner.post(`/payments/${paymentId}/refund`, {id: randomUUID(), amountCents});

  await renderApp({actor: owner, path: `payments/payment/${paymentId}`});

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('offers a partial member no refund', async () => {
  const {owner, service} = await createUnpaidVisit(STARTS_AT);
  const partialMember = await addMember(owner, 'partial');
  const payment = await payByCard(partialMember, await createAppointment(partialMember, service, STARTS_AT));

  await renderApp({actor: partialMember, path: `payments/payment/${payment.id}`});

  await screen.findByText('Share receipt');
  expect(screen.queryByText('Issue a refund')).toBeNull();
});

test('asks where to send the receipt when the client has no email', async () => {
  const {owner, payment} = await createPaidVisit({email: null});
  await renderApp({actor: owner, path: `payments/payment/${payment.id}`});

  await pressButton(/Email receipt/);
  await fillField('Email', 'claims@example.com');
  await pressButton('Send receipt');

  expect(await screen.findByText('Receipt is on its way to claims@example.com')).toBeOnTheScreen();
});

test('connects the account and then asks for a deposit', async () => {
  const owner = await signUpOwner();
  await renderApp({actor: owner, path: SETTINGS_PATH});

  await pressButton('Connect payment account');
  await pressRole('radio', /Deposit/);

  await screen.findByText('Payment at booking saved');
  expect(await owner.listItems('/businesses')).toMatchObject([{payAtBooking: 'deposit'}]);
});

test('saves a fractional tax rate exactly', async () => {
  const owner = await signUpOwner();
  await renderApp({actor: owner, path: SETTINGS_PATH});

  await pressButton(/Tax rate/);
  await fillField('Rate', '8.875');
  await pressButton('Save tax rate');

  await screen.findByText('8.875%');
  expect(await owner.listItems('/businesses')).toMatchObject([{taxRatePpm: 88750}]);
});

test('remembers the paired reader across a restart until it is forgotten', async () => {
  const {owner} = await createUnpaidVisit(STARTS_AT);
  const {adapters, unmount} = await renderApp({actor: owner, path: SETTINGS_PATH});
  await pressButton('Pair a reader');
  await pressButton(/Front desk reader/);
  await screen.findByText('Paired with this device');
  unmount();
  await renderApp({actor: owner, path: SETTINGS_PATH, adapters});

  await pressButton('Forget reader');

  expect(await screen.findByText('Swiping a card needs a separate reader device.')).toBeOnTheScreen();
});

test('leads to Settings when Bluetooth permission is refused', async () => {
  const {owner} = await createUnpaidVisit(STARTS_AT);
  const cardReader = {
    ...createFakeCardReader(),
    scanForReaders: jest.fn().mockRejectedValue({problem: 'permission_denied'}),
    openSettings: jest.fn(),
  };
  await renderApp({actor: owner, path: SETTINGS_PATH, adapters: createTestAdapters({cardReader})});

  await pressButton('Pair a reader');
  await pressButton('Open Settings');

  expect(cardReader.openSettings).toHaveBeenCalledWith('permission_denied');
});
