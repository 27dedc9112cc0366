const {test} = require('@playwright/test');

const {clickButton, openDesktopApp, signInToDemo} = require('../support/app');
const {captureScreen, WIDE_VIEWPORTS} = require('../support/capture');

test.use({viewport: WIDE_VIEWPORTS[0], deviceScaleFactor: 1});

const selectTab = (page, name) => page.getByRole('tab', {name}).click();

test('each tab with its detail pane', async ({page}) => {
  await openDesktopApp(page, {actor: await signInToDemo(), path: 'calendar'});
  await clickButton(page, /Kate Brennan/);
  await captureScreen(page.getByText('Collect payment'), 'wide-calendar', WIDE_VIEWPORTS);

  await clickButton(page, /Collect payment/);
  await captureScreen(page.getByText('Add discount'), 'wide-checkout', WIDE_VIEWPORTS);
  await clickButton(page, 'Close');

  await selectTab(page, 'Clients');
  await captureScreen(page.getByText('Ana Silva'), 'wide-clients-empty', WIDE_VIEWPORTS);
  await clickButton(page, /Elena Ruiz/);
  await captureScreen(page.getByText('Completed'), 'wide-clients', WIDE_VIEWPORTS);

  await selectTab(page, 'Payments');
  await page
    .getByRole('button', {name: /In full/})
    .first()
    .click();
  await captureScreen(page.getByRole('button', {name: 'Issue a refund'}), 'wide-payments', WIDE_VIEWPORTS);

  await selectTab(page, 'Practice');
  await clickButton(page, /^Staff/);
  await captureScreen(page.getByText('Priya Shah'), 'wide-practice', WIDE_VIEWPORTS);
});
