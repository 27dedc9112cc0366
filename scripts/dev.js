// Starts the server's dev entry point, the mail catcher, Metro and the browser build. Ctrl-C stops all of them.
const fs = require('node:fs');
const path = require('node:path');

const {concurrently} = require('concurrently');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const {HOST = '127.0.0.1', PORT = 8000} = process.env;
const SERVER_URL = `http://localhost:${PORT}`;

const COMMANDS = [
  {name: 'server', cwd: BACKEND_DIRECTORY, command: '.venv/bin/python -m dev'},
  {name: 'mail', cwd: ROOT_DIRECTORY, command: 'node_modules/.bin/maildev --ip 127.0.0.1 --web-ip 127.0.0.1'},
  {
    name: 'metro',
    cwd: MOBILE_DIRECTORY,
    command: `node_modules/.bin/react-native start --host ${HOST} --no-interactive`,
  },
  {
    name: 'browser',
    cwd: MOBILE_DIRECTORY,
    command: 'node_modules/.bin/vite dev/browser --config vite.config.mjs --strictPort --clearScreen false',
    env: {VITE_SERVER_URL: SERVER_URL},
  },
];

if (!fs.existsSync(path.join(BACKEND_DIRECTORY, '.venv/bin/uvicorn'))) {
  console.error('The packages in backend/.venv are missing. Run "poetry -C backend install", as in README.md.');
  process.exit(1);
}

console.log(`
  App in a browser   http://localhost:5173
  Booking page       ${SERVER_URL}/book/alder-street-bodywork
  Mail catcher       http://localhost:1080
  API                ${SERVER_URL}
  Metro              http://localhost:8081
`);

concurrently(COMMANDS, {killOthersOn: ['failure', 'success'], prefixColors: ['auto']}).result.catch(() => {
  process.exitCode = 1;
});
