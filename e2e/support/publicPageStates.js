// Visits every state of the public pages, for the screenshots and for the accessibility tests.
const {expect} = require('@playwright/test');

const {clickButton} = require('./app');
const {
  CARD_NUMBERS,
  FRIDAY_START,
  bookWithDeposit,
  clickLink,
  fillDetails,
  openFilledDetails,
  openPage,
  openTimeStep,
  payWithCard,
} = require('./bookingPages');
const {visitHealthForm} = require('./healthFormStates');
const {createBookingBlock} = require('../../test-support/bookingBlocks');
const {
  createAppointment,
  createClient,
  createPractice,
  listEmails,
  updateBusiness,
} = require('../../test-support/records');

const LONG_NAME = 'Willowbrook Integrative Massage and Craniosacral Therapy Collective';
// The worker offers this demo customer a time when the server starts, and its next run is 15 minutes later.
const OFFER_RECIPIENT = 'noor.haddad@example.com';

const visitDirectory = async (page, inspectState) => {
  await openPage(page, '/directory?query=nowhere');
  await inspectState(page.getByText('No practices match'), 'directory-no-matches');
  await clickLink(page, 'See all practices');
  await inspectState(page.getByText('Alder Street Bodywork'), 'directory');
  await clickLink(page, 'Alder Street Bodywork');
  await inspectState(page.getByText('Next opening'), 'practice');
  await openPage(page, '/book/alder-street-bodywork/services');
  await inspectState(page.getByText('Choose a service'), 'embed');
  await clickLink(page, 'Book Swedish');
  await inspectState(page.getByText('Choose a therapist'), 'provider');
  await clickLink(page, 'Any therapist');
  await page.getByRole('radio').first().check();
  await inspectState(page.getByText('Choose a time'), 'time');
};

const visitDetails = async (page, inspectState) => {
  const practice = await createPractice();
  await openFilledDetails(page, practice);
  await page.getByLabel('Mobile phone').fill('555');
  await clickButton(page, 'Confirm booking');
  await inspectState(page.getByText('with its area code'), 'details');
  await createAppointment(practice.owner, practice.service, FRIDAY_START);
  await page.getByLabel('Mobile phone').clear();
  await clickButton(page, 'Confirm booking');
  await inspectState(page.getByText('slot no longer available'), 'lost-slot');
};

const visitPayment = async (page, inspectState) => {
  await bookWithDeposit(page, CARD_NUMBERS.declined);
  await inspectState(page.getByText('Your card was declined.'), 'payment-declined');
  await payWithCard(page, CARD_NUMBERS.timeout);
  await inspectState(page.getByText('Your payment is pending'), 'payment-pending');
  await clickButton(page, 'Try again');
  await inspectState(page.getByText('You’re booked'), 'confirmation');
  await clickLink(page, 'Reschedule');
  await inspectState(page.getByText('Choose a new time'), 'reschedule');
  await clickLink(page, 'Back');
  await clickLink(page, 'Cancel appointment');
  await inspectState(page.getByText('Cancel this appointment?'), 'cancel');
  await clickButton(page, 'Cancel appointment');
  await inspectState(page.getByText('This appointment is cancelled'), 'cancelled');
};

const visitUnavailablePractice = async (page, inspectState) => {
  const {owner, service} = await createPractice({businessFields: {name: LONG_NAME}});
  const {manageToken} = await createAppointment(owner, service, FRIDAY_START);
  await updateBusiness(owner, {cancelCutoffHours: 168, leadTimeMin: 10080, windowDays: 1, phone: '2025550123'});
  await openPage(page, `/manage/${manageToken}`);
  await inspectState(page.getByText('too close to your appointment'), 'cutoff');
  await openTimeStep(page, owner);
  await inspectState(page.getByText('Fully booked'), 'fully-booked');
  await clickLink(page, 'Join the waitlist');
  await inspectState(page.getByText('Time of day'), 'waitlist');
  await updateBusiness(owner, {isPublished: false});
  await page.reload();
  await inspectState(page.getByText('Online booking is closed'), 'unpublished');
  await openPage(page, (await owner.get('/booking-page')).previewPath);
  await inspectState(page.getByText('This is a preview.'), 'preview');
};

const visitBlockedBooking = async (page, inspectState) => {
  const practice = await createPractice();
  await updateBusiness(practice.owner, {phone: '2025550123'});
  await createBookingBlock(practice.owner, await createClient(practice.owner, {email: 'jordan@example.com'}));
  await openFilledDetails(page, practice);
  await clickButton(page, 'Confirm booking');
  await inspectState(page.getByText('Please contact us to book'), 'contact');
};

const visitWaitlist = async (page, inspectState) => {
  const {owner, service} = await createPractice();
  await openPage(page, `/book/${owner.business.slug}/waitlist?serviceId=${service.id}`);
  await fillDetails(page);
  await clickButton(page, 'Join the waitlist');
  await inspectState(page.getByText('You’re on the waitlist'), 'waitlist-joined');
  await expect.poll(() => listEmails(OFFER_RECIPIENT)).toHaveLength(1);
  const [offerEmail] = await listEmails(OFFER_RECIPIENT);
  await openPage(page, offerEmail.text.match(/\/waitlist\/\S+/)[0]);
  await inspectState(page.getByText('Leave the waitlist?'), 'waitlist-leave');
  await openPage(page, '/waitlist/already-left');
  await inspectState(page.getByText('You’re off the waitlist'), 'waitlist-left');
};

/** Each function calls `inspectState(readyLocator, stateName)` in every state that it reaches. */
const PAGE_VISITS = {
  'directory and first steps': visitDirectory,
  'details step': visitDetails,
  'payment and manage pages': visitPayment,
  'unavailable practice': visitUnavailablePractice,
  'blocked customer': visitBlockedBooking,
  'joining and leaving the waitlist': visitWaitlist,
  'health form': visitHealthForm,
};

module.exports = {PAGE_VISITS};
