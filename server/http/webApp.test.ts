import path from 'node:path';

import { beforeAll, expect, test } from '@jest/globals';

import { station } from '../../test/stations';
import { newSite } from '../testing/site';

const PAGE = '<!doctype html><title>App</title>';
let url, manifest;

beforeAll(async () => {
  const site = newSite();
  manifest = await site.publish([station()]);
  for (const name of ['sqlite.wasm', 'worker.mjs', 'assets/.store/icon.png']) site.write(`web/${name}`, 'x');
  ({ url } = await site.start({ webDir: path.dirname(site.write('web/index.html', PAGE)) }));
});

const visit = (address) => fetch(url + address, { headers: { accept: 'text/html,*/*' } });

test.each(['/', '/routes', '/routes/7', '/report/IT-1.2', '/station/a%2Fb.json', '/search?mode=city'])(
  '%s opens the app',
  async (address) => {
    const response = await visit(address);
    expect([response.status, await response.text()]).toEqual([200, PAGE]);
  },
);

test.each([
  ['/sqlite.wasm', /^application\/wasm/],
  ['/worker.mjs', /^(text|application)\/javascript/],
  ['/assets/.store/icon.png', /^image\/png/],
])('%s has its type', async (address, type) => {
  expect((await fetch(url + address)).headers.get('content-type')).toMatch(type);
});

test('the bundled data and the calls share the origin', async () => {
  expect(await (await visit('/bundle/manifest.dat')).json()).toEqual(manifest);
  expect(await (await visit('/dataset/meta')).json()).toEqual(manifest);
});

test('a missing file is not answered with the page', async () => {
  const responses = [
    await fetch(`${url}/missing.js`),
    await visit('/bundle/missing.dat'),
    await visit('/dataset/1'),
  ];
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('files outside the two folders are not served', async () => {
  for (const address of ['/..%2Fstate%2Freports.db', '/bundle/..%2F..%2Fstate%2Freports.db']) {
    expect([403, 404]).toContain((await fetch(url + address)).status);
  }
});

test('files count against no rate limit', async () => {
  const counted = async (address) =>
    (await fetch(url + address, { headers: { 'x-forwarded-for': '203.0.113.1' } })).headers.has(
      'x-ratelimit-limit',
    );
  expect(await Promise.all(['/', '/bundle/manifest.dat', '/dataset/meta'].map(counted))).toEqual([
    false,
    false,
    true,
  ]);
});
