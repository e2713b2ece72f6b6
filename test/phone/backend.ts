import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import { afterAll, beforeAll, beforeEach } from '@jest/globals';

import { newSite } from '../../server/testing/site';
import { phone } from './phone';

/** Ways for the relay to pass an answer on. */
export const whole = ({ status, headers, body }, response) => response.writeHead(status, headers).end(body);
export const never = () => {};
export const dropped = (_answer, response) => response.destroy();
export const refused = (status) => (_answer, response) => response.writeHead(status).end();
export const altered = (change) => (answer, response) => {
  const body = change(answer.body);
  whole({ ...answer, body, headers: { ...answer.headers, 'content-length': body.length } }, response);
};
export const stalledAfter =
  (bytes, then = () => {}) =>
  ({ status, headers, body }, response) =>
    response.writeHead(status, headers).write(body.subarray(0, bytes), () => then(response));
export const cutAfter = (bytes) => stalledAfter(bytes, (response) => response.destroy());

async function ask(url, { method, headers }, body) {
  const [answer] = await once(http.request(url, { method, headers, agent: false }).end(body), 'response');
  return { status: answer.statusCode, headers: answer.headers, body: await buffer(answer) };
}

/** Runs the real backend for a test file, behind a relay that records requests and can spoil answers. */
export function relayedBackend() {
  const site = newSite();
  const backend = {
    site,
    /** The requests so far whose path matches. */
    requests: (pattern) => backend.log.filter(({ url }) => pattern.test(url)),
    /** Passes the next answers for a path on in these ways, one each. */
    next: (pattern, ...ways) => backend.planned.push(...ways.map((way) => ({ pattern, way }))),
  };
  let server;

  const relay = http.createServer(async (request, response) => {
    const { url, method, headers } = request;
    const at = backend.planned.findIndex(({ pattern }) => pattern.test(url));
    const way = at < 0 ? whole : backend.planned.splice(at, 1)[0].way;
    const { log, ignoresRange } = backend;
    const body = await buffer(request);
    const entry = { url, range: headers.range, body: body.length > 0 ? JSON.parse(body) : undefined };
    if (ignoresRange) delete headers.range;
    const answer = await ask(server.url + url, { method, headers }, body);
    log.push(entry);
    way(answer, response);
  });

  beforeAll(async () => {
    server = await site.spawn();
    await once(relay.listen(0, '127.0.0.1'), 'listening');
  });
  beforeEach(() => {
    Object.assign(backend, { log: [], planned: [], ignoresRange: false });
    phone.backendUrl = `http://127.0.0.1:${relay.address().port}`;
  });
  afterAll(() => {
    relay.close().closeAllConnections();
  });
  return backend;
}
