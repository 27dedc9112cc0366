const {expect, test} = require('@playwright/test');

const {createPractice} = require('../../test-support/records');
const {clickButton} = require('../support/app');
const {clickLink, openFilledDetails} = require('../support/bookingPages');
const {signHealthForm} = require('../support/healthFormStates');

test.use({javaScriptEnabled: false});

test('a new client sends the health form from the confirmation, without JavaScript', async ({page}) => {
  const practice = await createPractice();
  await openFilledDetails(page, practice);
  await clickButton(page, 'Confirm booking');

  await clickLink(page, 'Fill in your health form');
  await page.getByLabel('Allergies').fill('Almond oil');
  await page.getByLabel('Diabetes').check();
  await page.getByLabel('Possibly').check();
  await signHealthForm(page);

  await expect(page.getByRole('heading', {name: 'Your health form is sent'})).toBeVisible();
  expect(await practice.owner.listItems('/clients')).toMatchObject([
    {reportedAlerts: 'Allergies: Almond oil. Possibly pregnant. Diabetes.'},
  ]);
});
