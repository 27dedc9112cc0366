const {randomUUID} = require('node:crypto');

const {test} = require('@playwright/test');

const {addMember, createAppointment, createClient, createPractice, signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen} = require('../support/capture');

// The Wednesday after the test clock's date, in New York.
const buildStart = (clockTime, localDate = '2027-01-13') => new Date(`${localDate}T${clockTime}-05:00`).toISOString();

const getDetailPath = appointment => `calendar/appointments/${appointment.id}`;

const scrollToTop = locator => locator.evaluate(element => element.scrollIntoView());

/** A practice of two, in which Elena Ruiz is booked with the owner at 13:00. */
const createBookedPractice = async (clientFields, serviceFields) => {
  const {owner, service} = await createPractice({serviceFields: {bufferMin: 15, priceCents: 9500, ...serviceFields}});
  const colleague = await addMember(owner, 'full');
  await owner.put(`/services/${service.id}`, {...service, memberIds: [owner.member.id, colleague.member.id]});
  const client = await createClient(owner, {
    email: 'elena@example.com',
    phone: '+12025550123',
    smsOptIn: true,
    medicalAlerts: 'Nut oil allergy. Avoid deep work on the left knee.',
    ...clientFields,
  });
  const fields = {clientId: client.id, note: 'Gift from her sister. Prefers the quiet room.'};
  const appointment = await createAppointment(owner, service, buildStart('13:00'), fields);
  return {owner, colleague, service, appointment};
};

test('new appointment', async ({page}) => {
  const {owner} = await createBookedPractice();
  await createClient(owner, {firstName: 'Jordan', lastName: 'Park'});
  await openApp(page, {actor: owner, path: 'appointment-form?date=2027-01-14'});
  await captureScreen(page.getByText('2:00 PM'), 'appointment-form');

  await clickButton(page, 'Book appointment');
  await captureScreen(page.getByText('A client is required.'), 'appointment-form-invalid');

  await clickButton(page, /Choose a client/);
  await clickButton(page, /Jordan Park/);
  await page.getByRole('radio', {name: '2:00 PM', exact: true}).click();
  await page.getByRole('radio', {name: 'Wednesday, January 13'}).click();
  await captureScreen(page.getByText('Book anyway'), 'appointment-form-conflict');

  await clickButton(page, 'Book anyway');
  await captureScreen(page.getByText('Confirm booking'), 'appointment-form-override');

  await clickButton(page, 'Go back');
  await page.context().setOffline(true);
  await captureScreen(page.getByText('Free times need a connection'), 'appointment-form-offline');
});

test('recurring appointment', async ({page}) => {
  const {owner, service, appointment} = await createBookedPractice();
  await createAppointment(owner, service, buildStart('10:00', '2027-01-27'), {clientId: appointment.clientId});
  const client = await createClient(owner, {firstName: 'Jordan', lastName: 'Park'});
  await openApp(page, {actor: owner, path: `appointment-form?clientId=${client.id}&startsAt=${buildStart('10:00')}`});
  await clickButton(page, /Does not repeat/);
  await page.getByRole('radio', {name: 'Every 2 weeks'}).click();
  await scrollToTop(page.getByText('1 conflict'));
  await scrollToTop(page.getByRole('button', {name: 'Every 2 weeks'}));
  await captureScreen(page.getByText('Skip 1 date'), 'appointment-series-conflict');

  await clickButton(page, 'Move: Wed, Jan 27');
  await page.getByRole('radio', {name: '11:15 AM'}).click();
  await captureScreen(page.getByText('Move this appointment'), 'appointment-series-move');

  await clickButton(page, /Move to/);
  await page.getByText('Book 6 appointments').waitFor();
  await failRequests(page, '/series/');
  await clickButton(page, 'Book 6 appointments');
  await captureScreen(page.getByText('The dates weren’t checked.'), 'appointment-series-failure');
});

test('edit with a stale version', async ({page}) => {
  const {owner, appointment} = await createBookedPractice();
  await openApp(page, {actor: owner, path: `appointment-form/${appointment.id}`});
  await page.getByLabel('Price').fill('85');
  await scrollToTop(page.getByLabel('Note', {exact: true}));
  await captureScreen(page.getByText('Save changes'), 'appointment-form-edit');

  await owner.put(`/appointments/${appointment.id}`, {...appointment, startsAt: buildStart('15:00')});
  await clickButton(page, 'Save changes');
  await captureScreen(page.getByText('changed on another device'), 'appointment-form-stale');
});

test('appointment detail and cancellation', async ({page}) => {
  const {owner, service, appointment} = await createBookedPractice();
  await owner.post('/payments', {id: randomUUID(), appointmentId: appointment.id, amountCents: 1900, method: 'cash'});
  await openApp(page, {actor: owner, path: getDetailPath(appointment)});
  await captureScreen(page.getByText('Nut oil allergy.'), 'appointment-detail');

  await clickButton(page, 'More actions');
  await captureScreen(page.getByText('Mark as no-show'), 'appointment-menu');

  await clickButton(page, /Cancel appointment/);
  await page.getByRole('radio', {name: 'Client asked'}).click();
  await captureScreen(page.getByText('Refund it'), 'appointment-cancel');

  await clickButton(page, /^Cancel appointment/);
  await captureScreen(page.getByText('Reason for cancelling'), 'appointment-cancelled');

  await createAppointment(owner, service, appointment.startsAt);
  await clickButton(page, 'More actions');
  await clickButton(page, /Undo cancellation/);
  await captureScreen(page.getByText('Restore anyway'), 'appointment-undo-conflict');
});

test('appointment with long names that needs reassignment', async ({page}) => {
  const {owner, colleague, appointment} = await createBookedPractice(
    {firstName: 'Maria Guadalupe', lastName: 'Featherstonehaugh-Okonkwo'},
    {name: 'Myofascial release and craniosacral therapy'},
  );
  await owner.put(`/appointments/${appointment.id}`, {...appointment, memberId: colleague.member.id});
  await owner.put(`/members/${colleague.member.id}`, {...colleague.member, status: 'deactivated'});
  await openApp(page, {actor: owner, path: getDetailPath(appointment)});
  await captureScreen(page.getByText('Nut oil allergy.'), 'appointment-detail-long');

  await page.context().setOffline(true);
  await clickButton(page, 'More actions');
  await clickButton(page, /Mark as no-show/);
  await captureScreen(page.getByText('Confirm no-show'), 'appointment-no-show');

  await clickButton(page, 'Confirm no-show');
  await captureScreen(page.getByText('Book again'), 'appointment-detail-offline');
});

test('appointment dragged onto another', async ({page}) => {
  const {owner, service} = await createBookedPractice();
  const client = await createClient(owner, {firstName: 'Jordan', lastName: 'Park'});
  await createAppointment(owner, service, buildStart('11:00'), {clientId: client.id});
  await openApp(page, {actor: owner, path: 'calendar?date=2027-01-13'});
  await page.getByRole('button', {name: /Jordan Park/}).hover();
  const target = await page.getByRole('button', {name: /Elena Ruiz/}).boundingBox();
  await page.mouse.down();
  await page.getByText('11:00 AM', {exact: true}).waitFor();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, {steps: 4});
  await page.mouse.up();
  await captureScreen(page.getByText('Move anyway'), 'appointment-move-conflict');
});

test('find a time', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'find-time'});
  await captureScreen(page.getByText('Show later dates'), 'find-time');

  await clickButton(page, /^Deep tissue/);
  await page.getByRole('radio', {name: 'Reiki'}).click();
  await page.getByRole('radio', {name: 'Evening'}).click();
  await captureScreen(page.getByText('No openings'), 'find-time-empty');

  await page.context().setOffline(true);
  await captureScreen(page.getByText('Finding a time needs a connection'), 'find-time-offline');
});

test('appointment form without services', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: 'appointment-form'});
  await captureScreen(page.getByText('Nothing to book yet'), 'appointment-form-empty');
});

test('loading appointment', async ({page}) => {
  await stallRequests(page, '/appointments/');
  await openApp(page, {actor: await signUpOwner(), path: getDetailPath({id: randomUUID()})});
  await captureScreen(page.getByRole('heading', {name: 'Appointment', exact: true}), 'appointment-detail-loading');
});

test('failed appointment', async ({page}) => {
  await failRequests(page, '/appointments/');
  await openApp(page, {actor: await signUpOwner(), path: getDetailPath({id: randomUUID()})});
  await captureScreen(page.getByText('Try again'), 'appointment-detail-error');
});
