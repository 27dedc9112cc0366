// Builds the release bundles and the desktop app into build/, and runs the native checks that need no SDK.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {TEST_LOGINS, TEST_PASSWORD} = require('../mobile/dev/testLogins');

const MOBILE_DIRECTORY = path.join(__dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(__dirname, '../build');
const PLATFORMS = ['ios', 'android'];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const DEV_ONLY_STRINGS = [TEST_PASSWORD, ...Object.values(TEST_LOGINS).map(login => login.email)];

const runCommand = (executablePath, args) =>
  execFileSync(path.join(MOBILE_DIRECTORY, executablePath), args, {cwd: MOBILE_DIRECTORY, encoding: 'utf8'});

const runReactNative = (command, options = {}) =>
  runCommand('node_modules/.bin/react-native', [
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);

const checkHasNoTestLogin = filePath => {
  const source = fs.readFileSync(filePath, 'utf8');
  const leakedString = DEV_ONLY_STRINGS.find(devOnlyString => source.includes(devOnlyString));
  if (leakedString) {
    throw new Error(`release bundle ${filePath} contains the test login value "${leakedString}"`);
  }
};

const hasPodspec = packageName =>
  fs
    .readdirSync(path.join(MOBILE_DIRECTORY, 'node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));

const checkAutolinking = () => {
  const linkedPackages = JSON.parse(runReactNative('config')).dependencies;
  const nativePackageNames = Object.keys(require('../mobile/package.json').dependencies).filter(
    packageName => packageName !== 'react-native' && hasPodspec(packageName),
  );
  for (const packageName of nativePackageNames) {
    const unlinkedPlatform = PLATFORMS.find(platform => !linkedPackages[packageName]?.platforms[platform]);
    if (unlinkedPlatform) {
      throw new Error(`package ${packageName} is not autolinked for platform=${unlinkedPlatform}`);
    }
  }
  console.log(`${nativePackageNames.length} native packages are autolinked for both platforms`);
};

const buildPlatform = platform => {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  fs.rmSync(platformDirectory, {recursive: true, force: true});
  fs.mkdirSync(platformDirectory, {recursive: true});

  runReactNative('codegen', {platform, outputPath: path.join(platformDirectory, 'codegen')});
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'assets-dest': platformDirectory,
  });
  checkHasNoTestLogin(bundlePath);
  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(`Built build/${platform}/index.bundle.hbc`);
};

const buildDesktopApp = () => {
  const desktopDirectory = path.join(OUTPUT_DIRECTORY, 'desktop');
  runCommand('node_modules/.bin/vite', [
    'build',
    'desktop',
    '--config=vite.config.mjs',
    '--base=/app/',
    `--outDir=${desktopDirectory}`,
  ]);
  fs.readdirSync(desktopDirectory, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .forEach(fileName => checkHasNoTestLogin(path.join(desktopDirectory, fileName)));
  console.log('Built build/desktop');
};

buildDesktopApp();
if (!process.argv.includes('--desktop-only')) {
  checkAutolinking();
  PLATFORMS.forEach(buildPlatform);
}
