const fs = require('node:fs/promises');

const {expect, test} = require('@playwright/test');

const {signUpOwner} = require('../../test-support/records');
const {clickButton, openDesktopApp, signInToDemo} = require('../support/app');

test.use({viewport: {width: 1440, height: 900}, permissions: ['clipboard-read', 'clipboard-write']});

const openDemo = async (page, path) => openDesktopApp(page, {actor: await signInToDemo(), path});

test('a reload keeps the open client', async ({page}) => {
  await openDemo(page, 'clients');
  await clickButton(page, /Ana Silva/);
  await page.waitForURL(/\/app\/clients\/client\//);

  await page.reload();

  await expect(page.getByText('ana@example.com')).toBeVisible();
});

test("the browser's Back button closes the open client", async ({page}) => {
  await openDemo(page, 'clients');
  await clickButton(page, /Ana Silva/);
  await page.waitForURL(/\/client\//);

  await page.goBack();

  await expect(page.getByText('Choose a client')).toBeVisible();
});

test('choosing another client in the list replaces the open one', async ({page}) => {
  await openDemo(page, 'clients');
  await clickButton(page, /Ana Silva/);

  await clickButton(page, /Ben Carter/);
  await clickButton(page, 'Back');

  await expect(page.getByText('Choose a client')).toBeVisible();
});

for (const width of [390, 1024]) {
  test(`the note list keeps its scroll position under a note, at width ${width}`, async ({page}) => {
    await page.setViewportSize({width, height: 768});
    await openDemo(page, 'notes');
    await page.getByRole('radio', {name: 'Signed'}).click();
    await page.getByText('Sat, Jan 9').hover();
    await page.mouse.wheel(0, 900);
    await expect(page.getByText('Wed, Jan 6')).toBeInViewport();

    await page.mouse.click(250, 400);
    await page.getByText('Signed by').waitFor();
    await clickButton(page, 'Back');

    await expect(page.getByText('Wed, Jan 6')).toBeInViewport();
  });
}

test('the keyboard operates the side rail', async ({page}) => {
  await openDemo(page, 'clients');
  await page.getByRole('tab', {name: 'Clients'}).focus();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(/\/app\/notes$/);
});

test('the Tab key skips a covered tab', async ({page}) => {
  await openDemo(page, 'calendar');
  await page.getByRole('tab', {name: 'Clients'}).click();
  await page.getByRole('tab', {name: 'Practice'}).focus();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', {name: 'Import'})).toBeFocused();
});

test('the Tab key enters an open sheet', async ({page}) => {
  await openDemo(page, 'calendar');
  await clickButton(page, /choose a date/);
  await page.getByText('Go to date').waitFor();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', {name: 'Close modal'})).toBeFocused();
});

test('exporting clients downloads a file', async ({page}) => {
  await openDemo(page, 'clients');

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export')]);

  expect(await fs.readFile(await download.path(), 'utf8')).toContain('Muñoz');
});

test('importing clients reads the chosen file', async ({page}) => {
  await openDesktopApp(page, {actor: await signUpOwner(), path: 'client-import'});
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Choose a CSV file')]);

  await fileChooser.setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name,Email\nZoë,z@example.com'),
  });

  await expect(page.getByText('z@example.com')).toBeVisible();
});

test('Copy link writes the booking address to the clipboard', async ({page}) => {
  await openDemo(page, 'practice');

  await clickButton(page, 'Copy link');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('/book/alder-street-bodywork');
});

test('Preview opens the booking page in a new tab', async ({context, page}) => {
  await openDemo(page, 'practice');

  const [previewPage] = await Promise.all([context.waitForEvent('page'), clickButton(page, 'Preview')]);

  await expect(previewPage.getByRole('heading', {name: 'Alder Street Bodywork'})).toBeVisible();
});

test('the payment settings say that pairing a reader needs the phone app', async ({page}) => {
  await openDemo(page, 'practice/payment-settings');

  await expect(page.getByText('Pairing needs the phone app')).toBeVisible();
});
