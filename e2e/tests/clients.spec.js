const {expect, test} = require('@playwright/test');

const {createPractice, signUpOwner} = require('../../test-support/records');
const {clickButton, openApp} = require('../support/app');

const openLongClientList = async page => {
  const owner = await signUpOwner();
  const rows = Array.from({length: 60}, (_, index) => ({
    firstName: `Guest ${100 + index}`,
    email: `guest${index}@example.com`,
  }));
  await owner.post('/clients/import', {rows, duplicateStrategy: 'skip'});
  await openApp(page, {actor: owner, path: 'clients'});
  await page.getByText('60 clients').hover();
};

test('a search in a scrolled client list shows its first match', async ({page}) => {
  await openLongClientList(page);
  await page.mouse.wheel(0, 1500);
  await expect(page.getByText('Guest 125')).toBeInViewport();

  await page.getByLabel('Search clients').fill('guest');

  await expect(page.getByText('Guest 100')).toBeInViewport();
});

test('scrolling the client list loads the next page', async ({page}) => {
  await openLongClientList(page);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Guest 159')).toBeVisible({timeout: 500});
  }).toPass();
});

test('a note for a client and an appointment that were created offline syncs', async ({page, context}) => {
  const {owner} = await createPractice();
  await openApp(page, {actor: owner, path: 'appointment-form?startsAt=2027-01-12T20:00:00Z'});
  await clickButton(page, /Choose a client/);
  await page.getByText('No clients yet').waitFor();
  await context.setOffline(true);
  await page.getByLabel('Search clients').fill('Jordan Park');
  await clickButton(page, /as a new client/);
  await clickButton(page, 'Add client');
  await clickButton(page, /^(Book|Save) /);
  await clickButton(page, /Jordan Park.*Deep tissue/);
  await clickButton(page, 'SOAP note');
  await page.getByLabel('Subjective').fill('Stiff neck.');
  await page.getByText('Saved on this device').waitFor();

  await context.setOffline(false);

  await expect
    .poll(() => owner.listItems('/soap-notes'))
    .toMatchObject([{clientName: 'Jordan Park', subjective: 'Stiff neck.'}]);
});
