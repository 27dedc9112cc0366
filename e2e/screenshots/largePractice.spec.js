const {test} = require('@playwright/test');

const {payByCard} = require('../../test-support/payments');
const {
  addMember,
  createAppointment,
  createClient,
  createPractice,
  updateBusiness,
} = require('../../test-support/records');
const {clickButton, openApp} = require('../support/app');
const {clickLink, openPage} = require('../support/bookingPages');
const {captureScreen} = require('../support/capture');

const STARTS_AT = '2027-01-12T20:00:00Z';
const COLLEAGUE_NAMES = [
  'Bartholomew-Alexander Featherstonehaugh',
  'Maya Chen',
  'Maria Guadalupe Hernández de la Cruz Ruiz',
  'Daniel Reyes',
  'Daniel Roth',
  'Priya Subramanian',
  'Oluwafunmilayo Adebayo-Williamson',
  'Jo Li',
  'Christopher Montgomery',
  'Anastasia Konstantinopoulou',
  'Noor Haddad',
];

/** Creates 12 members, each with a paid appointment, and a practice, service and client with 40-character names. */
const createLargePractice = async () => {
  const {owner, service} = await createPractice({
    businessFields: {name: 'Willowbrook Integrative Massage Therapies'},
    serviceFields: {name: 'Manual lymphatic drainage & aromatherapy', priceCents: 124_550},
  });
  await owner.post('/payments/account');
  await updateBusiness(owner, {taxRatePpm: 88_750, city: 'Rancho Santa Margarita', region: 'California'});
  const memberIds = [owner.member.id];
  for (const displayName of COLLEAGUE_NAMES) {
    memberIds.push((await addMember(owner, 'partial', displayName)).member.id);
  }
  await owner.put(`/services/${service.id}`, {...service, memberIds});
  const client = await createClient(owner, {firstName: 'Wilhelmina-Alexandrina', lastName: 'Featherstonehaugh'});
  for (const memberId of memberIds) {
    await payByCard(owner, await createAppointment(owner, service, STARTS_AT, {clientId: client.id, memberId}));
  }
  return owner;
};

test('12 staff and long names', async ({page}) => {
  const owner = await createLargePractice();
  await openApp(page, {actor: owner, path: 'calendar'});
  await captureScreen(page.getByText(/Wilhelmina/), 'large-day');

  await page.getByRole('radio', {name: 'Week'}).click();
  await captureScreen(page.getByText('1 appointment · 1 h'), 'large-week');

  await page.getByRole('radio', {name: 'List'}).click();
  await captureScreen(page.getByText('12 appointments'), 'large-list');

  await clickButton(page, /All staff/);
  await captureScreen(page.getByText('Show calendar for'), 'large-staff-filter');

  await openApp(page, {actor: owner, path: 'payments'});
  await captureScreen(page.getByText('Best day'), 'large-payments');

  await clickButton(page, /By staff, service and method/);
  await captureScreen(page.getByText('By staff', {exact: true}), 'large-breakdown');

  await openPage(page, `/book/${owner.business.slug}`);
  await captureScreen(page.getByText('Next opening'), 'large-public-practice');

  await clickLink(page, 'Book Manual');
  await captureScreen(page.getByText('Choose a therapist'), 'large-public-provider');
});
