const {defineConfig} = require('@playwright/test');

const {CHROMIUM_LAUNCH_OPTIONS} = require('./e2e/support/chromium');

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    locale: 'en-US',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'tests', testDir: 'e2e/tests'},
    {name: 'screenshots', testDir: 'e2e/screenshots', use: {deviceScaleFactor: 1.5}},
    {name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1, timeout: 300_000},
  ],
});
