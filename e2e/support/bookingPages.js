const {clickButton} = require('./app');
const {createPractice, updateBusiness} = require('../../test-support/records');

// `page` is a Page, or a FrameLocator for the embed. The test server's clock reads Tuesday 14:10 in New York.
const CARD_NUMBERS = {approved: '4242424242424242', declined: '4000000000000002', timeout: '4000000000000119'};
/** Friday 10:00 in New York. */
const FRIDAY_START = '2027-01-15T15:00:00Z';

const openPage = (page, path) => page.goto(process.env.TEST_SERVER_URL + path);

const clickLink = (page, name) => page.getByRole('link', {name}).click();

const createDepositPractice = async () => {
  const practice = await createPractice();
  await practice.owner.post('/payments/account');
  await updateBusiness(practice.owner, {payAtBooking: 'deposit'});
  return practice;
};

const openTimeStep = async (page, owner) => {
  await openPage(page, `/book/${owner.business.slug}`);
  await clickLink(page, 'Book Deep tissue');
};

const chooseFriday = async page => {
  await clickButton(page, 'Friday, January 15');
  await page.getByRole('radio', {name: '10:00 AM'}).check();
  await clickButton(page, 'Continue');
};

const fillDetails = async (page, email = 'jordan@example.com') => {
  await page.getByLabel('First name').fill('Jordan');
  await page.getByLabel('Last name').fill('Park');
  await page.getByLabel('Email').fill(email);
};

/** Opens the details step for FRIDAY_START, and fills it in. */
const openFilledDetails = async (page, {owner, service}) => {
  await openPage(page, `/book/${owner.business.slug}/details?serviceId=${service.id}&startsAt=${FRIDAY_START}`);
  await fillDetails(page);
};

const payWithCard = async (page, cardNumber) => {
  await page.getByLabel('Card number').fill(cardNumber);
  await page.getByLabel('Expiry').fill('12 / 30');
  await page.getByLabel('Security code').fill('123');
  await clickButton(page, 'Pay $16.00 and book');
};

/** Books FRIDAY_START at a new practice that takes deposits, and returns that practice. */
const bookWithDeposit = async (page, cardNumber) => {
  const practice = await createDepositPractice();
  await openFilledDetails(page, practice);
  await clickButton(page, 'Continue to payment');
  await payWithCard(page, cardNumber);
  return practice;
};

module.exports = {
  CARD_NUMBERS,
  FRIDAY_START,
  bookWithDeposit,
  chooseFriday,
  clickLink,
  createDepositPractice,
  fillDetails,
  openFilledDetails,
  openPage,
  openTimeStep,
  payWithCard,
};
