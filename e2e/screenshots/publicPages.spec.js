const {test} = require('@playwright/test');

const {clickLink, openPage} = require('../support/bookingPages');
const {captureScreen, WIDE_VIEWPORTS} = require('../support/capture');
const {PAGE_VISITS} = require('../support/publicPageStates');

test.use({contextOptions: {reducedMotion: 'reduce'}});

for (const [title, visitPages] of Object.entries(PAGE_VISITS)) {
  test(title, ({page}) => visitPages(page, (readyLocator, name) => captureScreen(readyLocator, `public-${name}`)));
}

test('wide pages', ({page}) =>
  PAGE_VISITS['directory and first steps'](page, (readyLocator, name) =>
    captureScreen(readyLocator, `public-${name}`, WIDE_VIEWPORTS.slice(0, 1)),
  ));

test('practice hours and contact', async ({page}) => {
  await openPage(page, '/book/alder-street-bodywork');
  await clickLink(page, 'Hours');
  await captureScreen(page.getByText('Cancellation policy'), 'public-practice-hours');
});
