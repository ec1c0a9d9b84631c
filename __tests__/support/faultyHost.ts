import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

/** Ways for the host to answer. Each takes the body that it should have sent. */
export const replies = {
  whole: (body) => (response) => response.end(body),
  status: (status) => (response) => response.writeHead(status).end('No'),
  silence: () => () => {},
  stallMidBody: (body) => (response) => sendHalf(response, body),
  cutOff: (body) => (response) => sendHalf(response, body, () => response.destroy()),
  captivePortal: () => (response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Please sign in</html>'),
  drip: (body, pauseMs) => async (response) => {
    for (const byte of body) {
      response.write(Uint8Array.of(byte));
      await sleep(pauseMs);
    }
    response.end();
  },
  /** Sends half, and the rest once `released` resolves. */
  held: (body, released) => async (response) => {
    sendHalf(response, body);
    await released;
    response.end(body.subarray(body.length >> 1));
  },
};

function sendHalf(response, body, then = () => {}) {
  response.writeHead(200, { 'Content-Length': body.length });
  response.write(body.subarray(0, body.length >> 1), then);
}

/** A real HTTP server on loopback whose every answer a test chooses. Anything else is a 404. */
export async function startFaultyHost() {
  const routes = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ path: request.url, headers: request.headers, closed: once(response, 'close') });
    void (routes.get(request.url) ?? replies.status(404))(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    requests,
    answer: (pathOrUrl, reply) => routes.set(pathOrUrl.replace(url, ''), reply),
    nextRequest: () => once(server, 'request'),
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
