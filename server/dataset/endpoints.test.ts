import { createHash } from 'node:crypto';

import { beforeAll, expect, test } from '@jest/globals';

import { station } from '../../test/stations';
import { newSite } from '../testing/site';

const site = newSite();
let url, manifest, file;

beforeAll(async () => {
  manifest = await site.publish([station(), station()]);
  ({ url } = await site.start());
  file = `${url}/dataset/${manifest.version}`;
});

const bytes = async (response) => Buffer.from(await response.arrayBuffer());
const sha256 = (buffer) => createHash('sha256').update(buffer).digest('hex');

test('a download in ranges adds up to the checksum in the manifest', async () => {
  expect(await (await fetch(`${url}/dataset/meta`)).json()).toEqual(manifest);
  const chunks = [];
  for (let first = 0; first < manifest.bytes; first += 300) {
    const response = await fetch(file, { headers: { range: `bytes=${first}-${first + 299}` } });
    const last = Math.min(first + 299, manifest.bytes - 1);
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes ${first}-${last}/${manifest.bytes}`);
    expect(response.headers.get('content-encoding')).toBeNull();
    chunks.push(await bytes(response));
  }
  expect(sha256(Buffer.concat(chunks))).toBe(manifest.sha256);
});

test('the ETag decides If-Range and If-None-Match', async () => {
  const etag = (await fetch(file, { method: 'HEAD' })).headers.get('etag');
  const range = 'bytes=10-';
  expect((await fetch(file, { headers: { range, 'if-range': etag } })).status).toBe(206);
  expect((await fetch(file, { headers: { 'if-none-match': etag } })).status).toBe(304);
  const whole = await fetch(file, { headers: { range, 'if-range': '"another"' } });
  expect([whole.status, sha256(await bytes(whole))]).toEqual([200, manifest.sha256]);
});

test('a range past the end is 416, with the length', async () => {
  const response = await fetch(file, { headers: { range: `bytes=${manifest.bytes}-` } });
  expect([response.status, response.headers.get('content-range')]).toEqual([
    416,
    `bytes */${manifest.bytes}`,
  ]);
});

test.each(['1', '0', 'latest', 'latest.json', '..%2Fbundle%2Fstations.dat'])(
  'version %s is not found',
  async (name) => {
    expect((await fetch(`${url}/dataset/${name}`)).status).toBe(404);
  },
);

test('a page on another origin may ask for ranges and read their headers', async () => {
  const origin = 'http://localhost:1234';
  const preflight = await fetch(file, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'GET', 'access-control-request-headers': 'if-range' },
  });
  expect(preflight.headers.get('access-control-allow-headers')).toBe('if-range');
  const { headers } = await fetch(file, { headers: { origin } });
  expect(headers.get('access-control-allow-origin')).toBe('*');
  expect(headers.get('access-control-allow-credentials')).toBeNull();
  expect(headers.get('access-control-expose-headers')).toMatch(/Content-Range, ETag/);
});

test('the first and each later version are served without a restart, and the old one stays', async () => {
  const empty = newSite();
  const server = await empty.start();
  const meta = () => fetch(`${server.url}/dataset/meta`);
  expect(await (await meta()).json()).toMatchObject({ code: 'noDataset' });

  const first = await empty.publish([station()]);
  expect(await (await meta()).json()).toEqual(first);
  const second = await empty.publish([station(), station()]);
  expect(await (await meta()).json()).toEqual(second);
  for (const { version, sha256: checksum } of [first, second]) {
    expect(sha256(await bytes(await fetch(`${server.url}/dataset/${version}`)))).toBe(checksum);
  }
});
