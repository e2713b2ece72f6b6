import { expect, test } from '@jest/globals';

import { REQUESTS_PER_MINUTE } from '../limits';
import { newSite, post } from '../testing/site';
import { isLocal } from './rateLimits';

/** Uses up a client's route requests for this minute, and gives the answer to one more. */
async function oneTooMany(url, headersFor) {
  for (let i = 0; i < REQUESTS_PER_MINUTE.route; i++) {
    expect((await post(`${url}/route`, {}, headersFor(i))).status).toBe(422);
  }
  return post(`${url}/route`, {}, headersFor(255));
}

const forwarded = (chain) => ({ 'x-forwarded-for': chain });

test('behind a proxy on this machine, each client has its own limit for each call', async () => {
  const { url } = await newSite().start();
  // The client makes up the first address; the proxy adds the second.
  const answer = await oneTooMany(url, (i) => forwarded(`198.51.100.${i % 256}, 203.0.113.1`));
  expect(answer).toEqual({ status: 429, body: { code: 'rateLimit', message: expect.any(String) } });
  expect((await post(`${url}/route`, {}, forwarded('203.0.113.2'))).status).toBe(422);
  expect((await post(`${url}/reports`, {}, forwarded('203.0.113.1'))).status).toBe(422);
});

test('the addresses that an untrusted proxy gives are not believed', async () => {
  const { url } = await newSite().start({ trustProxy: '192.0.2.1' });
  expect((await oneTooMany(url, (i) => forwarded(`198.51.100.${i % 256}`))).status).toBe(429);
});

test('a program on this machine has no limit', async () => {
  const { url } = await newSite().start();
  expect((await oneTooMany(url, () => ({}))).status).toBe(422);
});

test.each([
  ['::1', {}, true],
  ['::ffff:127.0.0.1', {}, true],
  ['127.0.0.1', { 'x-real-ip': '203.0.113.1' }, false],
  ['127.0.0.1', forwarded('127.0.0.1'), false],
  ['203.0.113.1', {}, false],
  ['::1:2', {}, false],
  [undefined, {}, false],
])('%s with %j is local: %s', (remoteAddress, headers, local) => {
  expect(isLocal({ socket: { remoteAddress }, headers })).toBe(local);
});
