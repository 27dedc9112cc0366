const {AxeBuilder} = require('@axe-core/playwright');
const {expect, test} = require('@playwright/test');

const {createPractice} = require('../../test-support/records');
const {openPage} = require('../support/bookingPages');
const {PAGE_VISITS} = require('../support/publicPageStates');

const MAX_REQUEST_COUNT = 4;
const MAX_TRANSFERRED_BYTES = 40_000;

const expectNoViolations = async (readyLocator, stateName) => {
  const page = readyLocator.page();
  await expect(readyLocator).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    // Legacy mode saves opening a second tab for each run, and these pages have no frames.
    const {violations} = await new AxeBuilder({page}).setLegacyMode().options({preload: false}).analyze();
    const summaries = violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`);
    expect.soft(summaries, `${stateName} in ${colorScheme}`).toEqual([]);
  }
};

const expectWithinWeightBudget = async (page, path) => {
  const requests = [];
  page.on('request', request => requests.push(request));
  await openPage(page, path);
  const sizes = await Promise.all(requests.map(request => request.sizes()));

  expect(sizes.length).toBeLessThanOrEqual(MAX_REQUEST_COUNT);
  expect(sizes.reduce((sum, size) => sum + size.responseBodySize, 0)).toBeLessThan(MAX_TRANSFERRED_BYTES);
};

for (const [title, visitPages] of Object.entries(PAGE_VISITS)) {
  test(`axe finds no violation in light or dark: ${title}`, ({page}) => visitPages(page, expectNoViolations));
}

test('the practice page is within the weight budget', async ({page}) => {
  await expectWithinWeightBudget(page, '/book/alder-street-bodywork');
});

test('the time step is within the weight budget', async ({page}) => {
  const {owner, service} = await createPractice();

  await expectWithinWeightBudget(page, `/book/${owner.business.slug}/time?serviceId=${service.id}&date=2027-01-15`);
});
