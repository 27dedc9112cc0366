const {randomUUID} = require('node:crypto');

const {test} = require('@playwright/test');

const {addMember, createAppointment, createClient, createPractice, signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen, WIDE_VIEWPORTS} = require('../support/capture');

const COLLEAGUE_NAMES = ['Bartholomew Featherstonehaugh', 'Priya Shah', 'Noor Aziz', 'Sam Lund'];

const locateAppointments = page => page.getByRole('button', {name: /, Booked/});

const selectOption = (page, name) => page.getByRole('radio', {name, exact: true}).click();

test('calendar views', async ({page}) => {
  await openApp(page, {actor: await signInToDemo()});
  await captureScreen(locateAppointments(page), 'calendar-day');

  await selectOption(page, 'List');
  await captureScreen(locateAppointments(page), 'calendar-list-all-staff');

  await selectOption(page, 'Week');
  await captureScreen(locateAppointments(page), 'calendar-week-all-staff');

  await clickButton(page, 'Showing All staff');
  await selectOption(page, 'Maya Okafor');
  await captureScreen(page.getByText('9 AM'), 'calendar-week');

  await selectOption(page, 'List');
  await page.context().setOffline(true);
  await captureScreen(page.getByText('You’re offline.'), 'calendar-list-offline');
});

test('dragging an appointment', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'calendar?date=2027-01-13'});
  await locateAppointments(page).first().hover();
  await page.mouse.down();
  await page.getByText('9:00 AM', {exact: true}).waitFor();
  await page.mouse.move(220, 560, {steps: 4});
  await captureScreen(page.getByText('Today'), 'calendar-drag', [page.viewportSize()]);
});

test('calendar in a wide window', async ({page}) => {
  await page.setViewportSize(WIDE_VIEWPORTS[0]);
  await openApp(page, {actor: await signInToDemo()});
  await captureScreen(locateAppointments(page), 'calendar-day', WIDE_VIEWPORTS);

  await selectOption(page, 'Week');
  await captureScreen(locateAppointments(page), 'calendar-week-all-staff', WIDE_VIEWPORTS);
});

test('crowded calendar', async ({page}) => {
  const {owner, service} = await createPractice();
  const [colleague] = await Promise.all(COLLEAGUE_NAMES.map(name => addMember(owner, 'full', name)));
  const client = await createClient(owner, {
    firstName: 'Maximiliana',
    lastName: 'Wolfeschlegelsteinhausen-Berg',
    medicalAlerts: 'Nut oil allergy',
  });
  await createAppointment(owner, service, '2027-01-12T19:00:00Z');
  await createAppointment(owner, service, '2027-01-12T19:30:00Z', {clientId: client.id, overrideConflict: true});
  await createAppointment(owner, service, '2027-01-12T20:45:00Z', {durationMin: 15});
  await createAppointment(colleague, service, '2027-01-12T20:00:00Z', {clientId: client.id, durationMin: 30});
  const {id, version} = await createAppointment(owner, service, '2027-01-12T21:00:00Z');
  await owner.post(`/appointments/${id}/status`, {status: 'cancelled', version});
  const lunch = {startsAt: '2027-01-12T18:00:00Z', endsAt: '2027-01-12T18:45:00Z', reason: 'Lunch'};
  await owner.put(`/time-off/${randomUUID()}`, {memberId: owner.member.id, ...lunch});
  await owner.put(`/members/${colleague.member.id}`, {...colleague.member, status: 'deactivated'});

  await openApp(page, {actor: owner});
  await captureScreen(locateAppointments(page), 'calendar-day-crowded');
});

test('new calendar', async ({page}) => {
  await openApp(page, {actor: await signUpOwner()});
  await captureScreen(page.getByText('Get ready for bookings'), 'calendar-setup');
});

test('loading calendar', async ({page}) => {
  await stallRequests(page, '/appointments');
  await openApp(page, {actor: await signInToDemo()});
  await captureScreen(page.getByText('All staff'), 'calendar-loading');
});

test('failed calendar', async ({page}) => {
  await failRequests(page, '/appointments');
  await openApp(page, {actor: await signInToDemo()});
  await captureScreen(page.getByText('Try again'), 'calendar-error');
});

test('uncached week while offline', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'calendar?date=2027-09-14'});
  await page.getByText('9 AM').waitFor();
  await page.context().setOffline(true);
  await clickButton(page, 'Next week');
  await captureScreen(page.getByText('This week isn’t on this device'), 'calendar-uncached');
});
