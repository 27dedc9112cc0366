// Starts the servers that Jest and Playwright test against. Every port is free and on loopback.
const {spawn} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

const findFreePort = async () => {
  const server = net.createServer().listen(0, HOST);
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

const waitUntilReachable = async (url, childProcess) => {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline || childProcess.exitCode !== null) {
      throw new Error(`url=${url} did not become reachable; exitCode=${childProcess.exitCode}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};

const startProcess = (command, args, options) => {
  const childProcess = spawn(command, args, {stdio: ['ignore', 'ignore', 'inherit'], ...options});
  process.once('exit', () => childProcess.kill());
  return childProcess;
};

const stopProcess = async childProcess => {
  if (childProcess.kill()) {
    await once(childProcess, 'exit');
  }
};

/**
 * Starts the mail catcher, and the server on a temporary database with its clock at `initialTime`. Sets
 * TEST_SERVER_URL, TEST_MAIL_URL and TEST_CLOCK_OFFSET_MS, and returns the function that stops both.
 */
const startTestServers = async initialTime => {
  const [serverPort, smtpPort, mailPort] = await Promise.all([findFreePort(), findFreePort(), findFreePort()]);
  const serverUrl = `http://${HOST}:${serverPort}`;
  const mailUrl = `http://${HOST}:${mailPort}`;

  const mailArgs = ['--ip', HOST, '--smtp', smtpPort, '--web-ip', HOST, '--web', mailPort];
  const mailProcess = startProcess(path.join(ROOT_DIRECTORY, 'node_modules/.bin/maildev'), mailArgs);
  const serverProcess = startProcess('.venv/bin/python', ['-m', 'dev', '--temporary-database'], {
    cwd: BACKEND_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      LOG_LEVEL: 'error',
      PORT: serverPort,
      PUBLIC_URL: serverUrl,
      SMTP_URL: `smtp://${HOST}:${smtpPort}`,
      PUBLIC_RATE_LIMIT: '100000/minute',
      INITIAL_TIME: initialTime,
    },
  });
  await Promise.all([
    waitUntilReachable(`${serverUrl}/health`, serverProcess),
    waitUntilReachable(mailUrl, mailProcess),
  ]);

  process.env.TEST_SERVER_URL = serverUrl;
  process.env.TEST_MAIL_URL = mailUrl;
  process.env.TEST_CLOCK_OFFSET_MS = Date.parse(initialTime) - Date.now();
  return () => Promise.all([stopProcess(serverProcess), stopProcess(mailProcess)]);
};

module.exports = {startTestServers};
