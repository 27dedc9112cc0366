// Hermes lacks these globals and methods, and the browser build would hide their use.
const NON_HERMES_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'process',
  'Buffer',
  'TextDecoder',
  'structuredClone',
  'Intl',
];

const NON_HERMES_METHODS = ['toSorted', 'groupBy', 'fromAsync'];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-ble-plx',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-webview',
];

const DEV_IMPORT_PATTERNS = ['**/dev/*'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['/build/', '/test-results/', 'mobile/src/api/generated/', 'mobile/ios/', 'mobile/android/'],
  settings: {react: {version: '19.2'}, 'import/ignore': ['node_modules']},
  rules: {
    'import/named': 'error',
    'import/default': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        'newlines-between': 'always',
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: {jsx: true}},
    },
    {
      files: ['mobile/{App,index}.js', 'mobile/{components,navigation,screens,src}/**'],
      rules: {
        'no-restricted-globals': ['error', ...NON_HERMES_GLOBALS],
        'no-restricted-properties': ['error', ...NON_HERMES_METHODS.map(property => ({property}))],
        'no-restricted-imports': ['error', {paths: NATIVE_LIBRARIES, patterns: DEV_IMPORT_PATTERNS}],
      },
    },
    {
      files: ['mobile/src/adapters/**', 'mobile/desktop/**'],
      rules: {'no-restricted-imports': ['error', {patterns: DEV_IMPORT_PATTERNS}]},
    },
    {files: ['mobile/desktop/**', 'mobile/dev/browser/**', 'backend/**', 'e2e/**'], env: {browser: true}},
    {
      files: ['scripts/**', 'test-support/**', 'e2e/**', 'mobile/__tests__/**', '*.config.js', '.eslintrc.js'],
      env: {node: true},
    },
  ],
};
