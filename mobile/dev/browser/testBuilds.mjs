import path from 'node:path';

import {build, preview} from 'vite';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../..');

const createConfig = (entryDirectory, outputDirectory) => ({
  root: path.join(MOBILE_DIRECTORY, entryDirectory),
  configFile: path.join(MOBILE_DIRECTORY, 'vite.config.mjs'),
  logLevel: 'error',
  build: {outDir: outputDirectory, minify: false, reportCompressedSize: false},
});

/** Builds the desktop entry point, which the server serves at /app. */
export const buildDesktopApp = outputDirectory => build({...createConfig('desktop', outputDirectory), base: '/app/'});

/** Builds the browser dev entry point against `serverUrl`, and returns a Vite server for it on a free loopback port. */
export const serveDevBuild = async (outputDirectory, serverUrl) => {
  const config = createConfig('dev/browser', outputDirectory);
  await build({...config, define: {'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl)}});
  return preview({...config, preview: {host: '127.0.0.1', port: 0}});
};
