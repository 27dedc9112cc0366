const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is unset. See "What to have first" in README.md.');
  }
  return executablePath;
};

const CHROMIUM_LAUNCH_OPTIONS = {executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic']};

module.exports = {CHROMIUM_LAUNCH_OPTIONS};
