const {expect} = require('@playwright/test');

const {TEST_LOGINS, TEST_PASSWORD} = require('../../mobile/dev/testLogins');
const {signIn} = require('../../test-support/records');

/** Signs in to the demo practice. Tests share it, so a test that changes data creates its own practice. */
const signInToDemo = (role = 'owner') => signIn(TEST_LOGINS[role].email, TEST_PASSWORD);

/** Opens the app's deep link `path`, signed in as `actor` when given, with the test server's clock. */
const openApp = async (page, {actor, path = '', appUrl = process.env.TEST_APP_URL} = {}) => {
  await page.addInitScript(
    ({clockOffsetMs, storedSession}) => {
      const getSystemTime = Date.now;
      Date.now = () => getSystemTime() + clockOffsetMs;
      if (storedSession) {
        localStorage.setItem('session', JSON.stringify(storedSession));
      }
    },
    {
      clockOffsetMs: Number(process.env.TEST_CLOCK_OFFSET_MS),
      storedSession: actor && {token: actor.token, memberId: actor.member.id},
    },
  );
  page.on('pageerror', error => expect.soft(error).toBeUndefined());
  await page.goto(appUrl + path);
};

/** Like openApp, for the production desktop build that the server serves. */
const openDesktopApp = (page, options) => openApp(page, {...options, appUrl: `${process.env.TEST_SERVER_URL}/app/`});

const matchApiPath = pathPrefix => url =>
  url.origin === process.env.TEST_SERVER_URL && url.pathname.startsWith(pathPrefix);

/** Leaves the API requests under `pathPrefix` unanswered, which holds a screen in its loading or saving state. */
const stallRequests = (page, pathPrefix) => page.route(matchApiPath(pathPrefix), () => {});

/** Answers the API requests under `pathPrefix` with status 500. */
const failRequests = (page, pathPrefix) => page.route(matchApiPath(pathPrefix), route => route.fulfill({status: 500}));

const clickButton = (page, name) => page.getByRole('button', {name, exact: true}).click();

module.exports = {clickButton, failRequests, openApp, openDesktopApp, signInToDemo, stallRequests};
