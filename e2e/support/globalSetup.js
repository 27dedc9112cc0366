const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

const {startTestServers} = require('../../test-support/servers');

// Tuesday 11:10 in the demo practice's time zone, and 14:10 in America/New_York.
const INITIAL_TIME = '2027-01-12T19:10:00Z';

module.exports = async () => {
  const {buildDesktopApp, serveDevBuild} = await import('../../mobile/dev/browser/testBuilds.mjs');
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'effleur-browser-'));

  process.env.DESKTOP_DIRECTORY = path.join(outputDirectory, 'desktop');
  await buildDesktopApp(process.env.DESKTOP_DIRECTORY);
  const stopTestServers = await startTestServers(INITIAL_TIME);
  const devBuildServer = await serveDevBuild(path.join(outputDirectory, 'dev'), process.env.TEST_SERVER_URL);
  process.env.TEST_APP_URL = devBuildServer.resolvedUrls.local[0];

  return async () => {
    await Promise.all([devBuildServer.close(), stopTestServers()]);
    await fs.rm(outputDirectory, {recursive: true});
  };
};
