import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {fillField, pressButton, pressRole, setIsConnected} from './support/interactions';
import {renderApp} from './support/renderApp';
import {buildInstant} from './support/times';
import {
  addMember,
  createAppointment,
  createBookedPractice,
  createClient,
  createPractice,
  createService,
  updateStatus,
} from '../../test-support/records';

const NEXT_MONDAY = '2027-06-14';

/** Opens the form for the new client Jordan Park at `clockTime` today. */
const renderNewForm = async (actor, clockTime) => {
  const client = await createClient(actor, {firstName: 'Jordan', lastName: 'Park', email: 'jordan@example.com'});
  return renderApp({actor, path: `appointment-form?clientId=${client.id}&startsAt=${buildInstant(clockTime)}`});
};

const createPracticeWithBookingAtTen = () =>
  createBookedPractice(buildInstant('10:00'), {serviceFields: {bufferMin: 15}});

const listStarts = async actor => (await actor.listItems('/appointments')).map(({startsAt}) => startsAt);

test('books a regular from an empty slot with their last service and therapist', async () => {
  const {owner} = await createPractice();
  const colleague = await addMember(owner, 'full');
  const service = await createService(owner, {name: 'Hot stone', memberIds: [colleague.member.id]});
  const lastVisit = await createAppointment(colleague, service, buildInstant('10:00', '2027-05-10'));
  await updateStatus(owner, await updateStatus(owner, lastVisit, 'checked_in'), 'completed');
  await renderApp({actor: owner, path: `appointment-form?startsAt=${buildInstant('14:00')}`});

  await pressButton(/Choose a client/);
  await pressButton(/Elena Ruiz/);
  await pressButton('Book appointment');

  await screen.findByText('Elena Ruiz booked: Today, 2:00 PM');
  expect((await owner.listItems('/appointments'))[1]).toMatchObject({
    serviceName: 'Hot stone',
    memberName: 'Daniel Reyes',
  });
});

test('warns before saving that 11:00 is blocked until 11:15, and offers that time', async () => {
  const {owner} = await createPracticeWithBookingAtTen();

  await renderNewForm(owner, '11:00');

  expect(await screen.findByText('Maya is blocked until 11:15 AM')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Use 11:15 AM'})).toBeOnTheScreen();
});

test.each([
  ['Daniel Reyes', 'Book with Daniel instead'],
  ['Maya Chen', 'Book with Maya Chen instead'],
])('offers the free colleague %s as "%s"', async (displayName, expectedLabel) => {
  const {owner, service} = await createPracticeWithBookingAtTen();
  const colleague = await addMember(owner, 'full', displayName);
  await owner.put(`/services/${service.id}`, {...service, memberIds: [owner.member.id, colleague.member.id]});

  await renderNewForm(owner, '10:00');

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('lets the owner book despite a conflict', async () => {
  const {owner} = await createPracticeWithBookingAtTen();
  await renderNewForm(owner, '11:00');

  await pressButton('Book anyway');
  await pressButton('Confirm booking');

  await screen.findByText(/Jordan Park booked/);
  expect(await listStarts(owner)).toEqual([buildInstant('10:00'), buildInstant('11:00')]);
});

test('offers a partial member no override', async () => {
  const {owner} = await createPractice();

  await renderNewForm(await addMember(owner, 'partial'), '18:00');

  await screen.findByText('Use 4:00 PM');
  expect(screen.queryByText('Book anyway')).toBeNull();
});

test('offers the next free time when the slot is lost at save', async () => {
  const {owner, service} = await createPractice();
  await renderNewForm(owner, '10:00');
  await screen.findByText('Show all 29 free times');
  await createAppointment(owner, service, buildInstant('10:00'));

  await pressButton('Book appointment');

  expect(await screen.findByText('Use 11:00 AM')).toBeOnTheScreen();
  expect(await screen.findByText('Show all 22 free times')).toBeOnTheScreen();
});

test('keeps the input after a stale version, and then saves it over the latest one', async () => {
  const {owner, appointment} = await createPracticeWithBookingAtTen();
  await renderApp({actor: owner, path: `appointment-form/${appointment.id}`});
  await fillField('Note', 'Prefers unscented oil');
  await owner.put(`/appointments/${appointment.id}`, {...appointment, startsAt: buildInstant('15:00')});

  await pressButton('Save changes');
  await screen.findByText(/changed on another device/);
  await pressButton('Save changes');

  await screen.findByText('Appointment updated');
  expect(await owner.listItems('/appointments')).toMatchObject([
    {note: 'Prefers unscented oil', startsAt: buildInstant('15:00')},
  ]);
});

test("shows the business's clock time in the pickers", async () => {
  const {owner, service} = await createPractice({businessFields: {timeZone: 'Europe/Berlin'}});
  const appointment = await createAppointment(owner, service, '2027-06-08T08:00:00Z');
  await renderApp({actor: owner, path: `appointment-form/${appointment.id}`});
  await screen.findByRole('radio', {name: '10:00 AM', checked: true});

  await pressRole('radio', 'Other time');

  expect(await screen.findByText('Set 10:00 AM')).toBeOnTheScreen();
});

test('books a weekly series without its conflicting visit', async () => {
  const {owner, service} = await createPractice();
  await createAppointment(owner, service, buildInstant('10:00', NEXT_MONDAY));
  await renderNewForm(owner, '10:00');

  await pressButton(/Does not repeat/);
  await pressRole('radio', /Every week/);
  await pressButton('Skip: Mon, Jun 14');
  await pressButton('Book 5 appointments');

  await screen.findByText('5 appointments booked');
  expect((await owner.listItems('/appointments')).filter(({seriesId}) => seriesId)).toHaveLength(5);
});

test('moves a visit together with the following ones', async () => {
  const {owner, appointment} = await createPracticeWithBookingAtTen();
  const recurrence = {startsAt: buildInstant('13:00'), intervalWeeks: 1, visitCount: 2};
  await owner.put(`/series/${randomUUID()}`, {...appointment, ...recurrence});
  await renderApp({actor: owner, path: `appointment-form/${(await owner.listItems('/appointments'))[1].id}`});

  await pressRole('radio', '3:15 PM');
  await pressRole('radio', 'This and following');
  await pressButton('Save 2 appointments');

  await screen.findByText('2 appointments updated');
  expect((await listStarts(owner)).slice(1)).toEqual([buildInstant('15:15'), buildInstant('15:15', NEXT_MONDAY)]);
});

test('says that repeating visits need a connection', async () => {
  const {owner} = await createPractice();
  const {adapters} = await renderNewForm(owner, '10:00');
  await screen.findByText('Show all 29 free times');

  await setIsConnected(adapters, false);

  expect(await screen.findByText('Repeating needs a connection')).toBeOnTheScreen();
});

test('opens the form at an afternoon opening from Find a time', async () => {
  const {owner} = await createPractice({serviceFields: {durationMin: 240}});
  await renderApp({actor: owner, path: 'find-time'});

  await pressRole('radio', 'Afternoon');
  await pressButton('Tomorrow, 12:00 PM with Maya Okafor');

  expect(await screen.findByRole('radio', {name: '12:00 PM', checked: true})).toBeOnTheScreen();
});
