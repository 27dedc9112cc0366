const {expect, test} = require('@playwright/test');

const {clickButton} = require('../support/app');
const {CARD_NUMBERS, bookWithDeposit, createDepositPractice, openFilledDetails} = require('../support/bookingPages');

const expectOnePaidDeposit = async (page, owner) => {
  await expect(page.getByText('$16.00 paid · $64.00 due at your visit')).toBeVisible();
  expect(await owner.listItems('/payments')).toMatchObject([{amountCents: 1600, kind: 'deposit', status: 'succeeded'}]);
  expect(await owner.listItems('/appointments')).toMatchObject([{paymentState: 'deposit_paid'}]);
};

test('the default deposit on 8000 cents is 1600', async ({page}) => {
  const {owner} = await bookWithDeposit(page, CARD_NUMBERS.approved);

  await expectOnePaidDeposit(page, owner);
});

test('a declined card leaves no appointment', async ({page}) => {
  const {owner} = await bookWithDeposit(page, CARD_NUMBERS.declined);

  await expect(page.getByText('Your card was declined.')).toBeVisible();
  expect(await owner.listItems('/appointments')).toEqual([]);
});

test('reloading a pending payment and continuing charges once', async ({page}) => {
  const {owner} = await bookWithDeposit(page, CARD_NUMBERS.timeout);
  await page.getByText('Your payment is pending').waitFor();
  await page.waitForLoadState();

  await page.reload();
  await clickButton(page, 'Continue to payment');

  await expectOnePaidDeposit(page, owner);
});

test('a card number that the gateway rejects is marked', async ({page}) => {
  await bookWithDeposit(page, '4242');

  await expect(page.getByText('Enter the long number on your card.')).toBeVisible();
});

test('the card number goes only to the tokenization URL', async ({page}) => {
  const requests = [];
  page.on('request', request => requests.push(request));

  await bookWithDeposit(page, CARD_NUMBERS.approved);

  await page.getByText('You’re booked').waitFor();
  const cardRequests = requests.filter(request =>
    `${request.url()} ${request.postData()}`.replace(/\D/g, '').includes(CARD_NUMBERS.approved),
  );
  expect(cardRequests.map(request => new URL(request.url()).pathname)).toEqual(['/dev/card-tokens']);
});

test.describe('with JavaScript off', () => {
  test.use({javaScriptEnabled: false});

  test('the payment step shows a notice instead of card fields', async ({page}) => {
    await openFilledDetails(page, await createDepositPractice());

    await clickButton(page, 'Continue to payment');

    await expect(page.getByRole('status')).toBeVisible();
    await expect(page.getByLabel('Card number')).toBeHidden();
  });
});
