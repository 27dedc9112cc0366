import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {fillField, pressButton, pressRole} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createPrivateUrlAdapters} from './support/testAdapters';
import {buildInstant} from './support/times';
import {
  addMember,
  createAppointment,
  createBookedPractice,
  createClient,
  createPractice,
  updateStatus,
} from '../../test-support/records';

const STARTS_AT = buildInstant('10:00');

const renderDetail = (actor, appointment, adapters) =>
  renderApp({actor, adapters, path: `practice/appointments/${appointment.id}`});

const payDeposit = (actor, appointment) =>
  actor.post('/payments', {id: randomUUID(), appointmentId: appointment.id, amountCents: 1600, method: 'cash'});

const chooseMenuAction = async name => {
  await pressButton('More actions');
  await pressButton(name);
};

test("shows the time in the business's zone", async () => {
  const {owner, service} = await createPractice({businessFields: {timeZone: 'Europe/Berlin'}});

  await renderDetail(owner, await createAppointment(owner, service, '2027-06-08T08:00:00Z'));

  expect(await screen.findByText('Tomorrow, 10:00 – 11:00 AM')).toBeOnTheScreen();
});

test('leads from check-in through completion to the checkout', async () => {
  const {owner, appointment} = await createBookedPractice(STARTS_AT);
  await renderDetail(owner, appointment);

  await pressButton('Check in');
  await pressButton('Complete');

  expect(await screen.findByText('Check out $80.00')).toBeOnTheScreen();
});

test('undoes a status change from the snackbar', async () => {
  const {owner, appointment} = await createBookedPractice(STARTS_AT);
  await renderDetail(owner, appointment);
  await pressButton('Check in');

  await pressButton('Undo');

  await screen.findByText('Change undone');
  expect(await owner.listItems('/appointments')).toMatchObject([{status: 'booked'}]);
});

test('cancels with a reason and refunds the prepayment', async () => {
  const {owner, appointment} = await createBookedPractice(STARTS_AT);
  await payDeposit(owner, appointment);
  await renderDetail(owner, appointment);

  await chooseMenuAction(/Cancel appointment/);
  await fillField('Reason', 'Car broke down');
  await pressButton('Cancel appointment and refund $16.00');

  await screen.findByText('Appointment cancelled');
  expect(await owner.listItems('/appointments')).toMatchObject([
    {cancelReason: 'Car broke down', paymentState: 'refunded'},
  ]);
});

test('keeps the prepayment when a partial member cancels', async () => {
  const {owner, service} = await createPractice();
  const partialMember = await addMember(owner, 'partial');
  const appointment = await createAppointment(partialMember, service, buildInstant('10:00'));
  await payDeposit(owner, appointment);
  await renderDetail(partialMember, appointment);

  await chooseMenuAction(/Cancel appointment/);
  await pressButton('Cancel appointment');

  await screen.findByText('Appointment cancelled');
  expect(await owner.listItems('/appointments')).toMatchObject([{paidCents: 1600}]);
});

test("copies the client's manage link with the server's public URL", async () => {
  const {owner, appointment} = await createBookedPractice(STARTS_AT);
  const {adapters} = await renderDetail(owner, appointment, createPrivateUrlAdapters());

  await chooseMenuAction(/Copy the client’s link/);

  expect(adapters.clipboard.writeText).toHaveBeenCalledWith(
    `${process.env.TEST_SERVER_URL}/manage/${appointment.manageToken}`,
  );
});

test('warns before restoring a cancellation whose slot was taken', async () => {
  const {owner, service, appointment} = await createBookedPractice(STARTS_AT);
  await updateStatus(owner, appointment, 'cancelled');
  await createAppointment(owner, service, buildInstant('10:00'));
  await renderDetail(owner, appointment);

  await chooseMenuAction(/Undo cancellation/);
  await screen.findByText(/Maya is blocked until 11:00 AM/);
  await pressButton('Restore anyway');

  expect(await screen.findByText('Check in')).toBeOnTheScreen();
});

test('shows an appointment whose client the member may no longer see', async () => {
  const {owner, service} = await createPractice();
  const partialMember = await addMember(owner, 'partial');
  const client = await createClient(owner, {medicalAlerts: 'Nut oil allergy.'});
  const fields = {memberId: partialMember.member.id, clientId: client.id};
  const appointment = await createAppointment(owner, service, buildInstant('10:00'), fields);
  await updateStatus(owner, appointment, 'cancelled');

  await renderDetail(partialMember, appointment);

  expect(await screen.findByText('Deep tissue, 60 min')).toBeOnTheScreen();
});

test('cancels a visit together with the following ones', async () => {
  const {owner, appointment} = await createBookedPractice(STARTS_AT);
  const recurrence = {startsAt: buildInstant('14:00'), intervalWeeks: 2, visitCount: 3};
  await owner.put(`/series/${randomUUID()}`, {...appointment, ...recurrence});
  await renderDetail(owner, (await owner.listItems('/appointments'))[2]);

  await chooseMenuAction(/Cancel appointment/);
  await pressRole('radio', 'This and following');
  await pressButton('Cancel 2 appointments');

  await screen.findByText('2 appointments cancelled');
  const statuses = (await owner.listItems('/appointments')).map(({status}) => status);
  expect(statuses).toEqual(['booked', 'booked', 'cancelled', 'cancelled']);
});
