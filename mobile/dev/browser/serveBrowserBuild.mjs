import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {build, preview} from 'vite';

/** Builds the browser dev entry point against `serverUrl`, and serves it on a free loopback port. */
export const serveBrowserBuild = async serverUrl => {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'effleur-browser-'));
  const config = {
    root: import.meta.dirname,
    configFile: path.join(import.meta.dirname, '../../vite.config.mjs'),
    logLevel: 'error',
    define: {'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl)},
    build: {outDir: outputDirectory, minify: false, reportCompressedSize: false},
    preview: {host: '127.0.0.1', port: 0},
  };
  await build(config);
  const server = await preview(config);

  const stopServer = async () => {
    await server.close();
    await fs.rm(outputDirectory, {recursive: true});
  };
  return {appUrl: server.resolvedUrls.local[0], stopServer};
};
