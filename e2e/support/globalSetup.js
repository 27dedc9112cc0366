const {startTestServers} = require('../../test-support/servers');

// Tuesday 11:10 in the demo practice's time zone, and 14:10 in America/New_York.
const INITIAL_TIME = '2027-01-12T19:10:00Z';

module.exports = async () => {
  const stopTestServers = await startTestServers(INITIAL_TIME);
  const {serveBrowserBuild} = await import('../../mobile/dev/browser/serveBrowserBuild.mjs');
  const {appUrl, stopServer} = await serveBrowserBuild(process.env.TEST_SERVER_URL);
  process.env.TEST_APP_URL = appUrl;
  return () => Promise.all([stopServer(), stopTestServers()]);
};
