import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach(stopProxy => stopProxy()));

/**
 * A loopback proxy in front of the test server. `proxy.selectFault(request)` selects each HTTP request's fault: "hang",
 * "loseResponse" (after the server has committed), a status code, or undefined to forward it.
 */
export const startFaultProxy = async () => {
  const {hostname, port} = new URL(process.env.TEST_SERVER_URL);
  const sockets = new Set();
  const proxy = {selectFault: () => undefined, requestPaths: []};

  const trackSocket = socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
  };

  const handleRequest = (request, response) => {
    const {method, url: path, headers} = request;
    const fault = proxy.selectFault(request);
    proxy.requestPaths.push(path);
    if (typeof fault === 'number') {
      response.writeHead(fault).end();
    } else if (fault !== 'hang') {
      const upstreamRequest = http.request({hostname, port, method, path, headers, agent: false}, upstreamResponse => {
        if (fault === 'loseResponse') {
          upstreamResponse.destroy();
          response.destroy();
        } else {
          upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
        }
      });
      request.pipe(upstreamRequest.on('error', () => response.destroy()));
    }
  };

  const handleUpgrade = ({url, headers}, socket) => {
    const upstreamSocket = net.connect(port, hostname);
    trackSocket(upstreamSocket);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstreamSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    socket.pipe(upstreamSocket).pipe(socket);
  };

  const server = http.createServer(handleRequest).on('connection', trackSocket).on('upgrade', handleUpgrade);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  stopFunctions.push(() => server.close(), dropConnections);

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    dropConnections,
    /** Applies `faults` to the next requests that are not GETs, in order. */
    failWrites(...faults) {
      proxy.selectFault = request => (request.method === 'GET' ? undefined : faults.shift());
    },
  });
};
