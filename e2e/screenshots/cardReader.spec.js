const {test} = require('@playwright/test');

const {createUnpaidVisit} = require('../../test-support/payments');
const {clickButton, openApp} = require('../support/app');
const {captureScreen} = require('../support/capture');

const TITLES_BY_PROBLEM = {
  permission_denied: 'Allow Bluetooth',
  bluetooth_off: 'Bluetooth is off',
  reader_unreachable: 'We can’t reach the reader',
};

const startPairing = async page => {
  const {owner, appointment} = await createUnpaidVisit('2027-01-12T18:00:00Z');
  await openApp(page, {actor: owner, path: `checkout/${appointment.id}`});
  await page.getByRole('radio', {name: /Reader/}).click();
  await clickButton(page, 'Pair a reader');
};

const failScan = problem => {
  window.cardReaderOverrides = {scanForReaders: () => Promise.reject({problem})};
};

const stallCardRead = () => {
  window.cardReaderOverrides = {readCardToken: () => new Promise(() => {})};
};

for (const [problem, title] of Object.entries(TITLES_BY_PROBLEM)) {
  test(`card reader guidance for ${problem}`, async ({page}) => {
    await page.addInitScript(failScan, problem);
    await startPairing(page);
    await captureScreen(page.getByText(title), `reader-${problem.replaceAll('_', '-')}`);
  });
}

test('card reader waiting for a card', async ({page}) => {
  await page.addInitScript(stallCardRead);
  await startPairing(page);
  await clickButton(page, /Front desk reader/);
  await clickButton(page, /^Charge/);
  await captureScreen(page.getByText('Tap, insert or swipe'), 'reader-waiting');
});
