const os = require('node:os');

const {transform} = require('@react-native/jest-preset');

// These packages publish ES modules or JSX only.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  '@exodus',
  'react-redux',
  'react-error-boundary',
  'immer',
  'uuid',
  'color',
];

// These files of those packages are already compiled.
const COMMONJS_PATTERNS = ['/react-native-(paper|screens|svg)/lib/commonjs/', '\\.cjs$'];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupTests.js'],
  transform: {...transform, '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  // A lookup of a global is slow inside Jest's sandbox, and React uses these for each element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  transformIgnorePatterns: [
    '/test-support/',
    ...COMMONJS_PATTERNS,
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/__tests__/support/globalSetup.js',
  globalTeardown: '<rootDir>/__tests__/support/globalTeardown.js',
  // A test spends much of its time waiting for the server, so two cores get three workers.
  maxWorkers: Math.min(os.availableParallelism() + 1, 3),
  testTimeout: 120_000,
};
