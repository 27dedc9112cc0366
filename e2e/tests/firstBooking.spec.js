const {expect, test} = require('@playwright/test');

const {generateEmail, listEmails, PASSWORD} = require('../../test-support/records');
const {clickButton, openDesktopApp} = require('../support/app');
const {chooseFriday, clickLink, fillDetails, openPage} = require('../support/bookingPages');

test.use({timezoneId: 'America/New_York'});

const signUp = async page => {
  await clickButton(page, 'Create a practice');
  await page.getByLabel('Your name').fill('Noor Haddad');
  await page.getByRole('textbox', {name: 'Email'}).fill(generateEmail());
  await page.getByRole('textbox', {name: 'Password'}).fill(PASSWORD);
  await page.getByLabel('Practice name').fill('Juniper Massage');
  await clickButton(page, 'Create practice');
};

const completeChecklist = async page => {
  await clickButton(page, 'Add a service');
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill('Swedish');
  await page.getByLabel('Price').fill('85');
  await clickButton(page, 'Save service');
  await clickButton(page, 'Set your hours');
  await clickButton(page, 'Save hours');
  await clickButton(page, 'Publish your booking page');
  await page.getByRole('switch', {name: 'Publish page'}).click();
  await expect(page.getByRole('switch', {name: 'Publish page'})).toBeChecked();
  await clickButton(page, 'Back');
};

const bookAsCustomer = async (page, email) => {
  await openPage(page, '/book/juniper-massage');
  await clickLink(page, 'Book Swedish');
  await chooseFriday(page);
  await fillDetails(page, email);
  await clickButton(page, 'Confirm booking');
};

test("a new practice's first online booking reaches the open calendar and the customer's inbox", async ({page}) => {
  const customerEmail = generateEmail();
  await openDesktopApp(page);
  await signUp(page);
  await completeChecklist(page);
  await page.getByRole('radio', {name: 'Friday, January 15'}).click();

  await bookAsCustomer(await page.context().newPage(), customerEmail);

  await expect(page.getByRole('button', {name: /Jordan Park/})).toBeVisible();
  await expect.poll(() => listEmails(customerEmail)).toHaveLength(1);
});
