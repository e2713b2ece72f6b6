import { writeFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { station } from '../test/stations';
import { describeError } from './log';
import { osmXml } from './routing/osmXml';
import { newSite, post, submission } from './testing/site';

test('an error is described without its message', () => {
  const description = describeError(
    Object.assign(new TypeError('secret\n    at secret'), { code: 'E_KIND' }),
  );
  expect(description).toMatch(/^TypeError E_KIND\n {4}at .*log\.test\.ts/);
  expect(description).not.toContain('secret');
  expect(describeError('secret')).toBe('Error');
});

test('the output holds no address, query or position, whether calls succeed or fail', async () => {
  const [start, destination] = [
    { lat: 45.4321, lon: 9.8765 },
    { lat: 45.4987, lon: 9.8765 },
  ];
  const site = newSite();
  await site.publish([station({ id: 'IT-1' })]);
  const server = await site.spawn({ CNG_ROADS: site.write('roads.osm', osmXml([[start, destination]])) });
  const headers = { 'x-forwarded-for': '203.0.113.77' };

  async function callEverything() {
    const answers = [
      await fetch(`${server.url}/places?q=Secretville`, { headers }),
      await fetch(`${server.url}/%E0%A4%A?q=Secretville`, { headers }),
      await post(`${server.url}/reports`, submission({ comment: 'Secretville' }), headers),
      await post(`${server.url}/route`, { start, destination }, headers),
      await post(`${server.url}/route`, { start, destination: { lat: 47.4321, lon: 9.8765 } }, headers),
      await post(`${server.url}/route`, '{"start":{"lat":45.4321,', headers),
    ];
    return answers.map(({ status }) => status);
  }

  expect(await callEverything()).toEqual([200, 400, 201, 200, 422, 422]);
  writeFileSync(site.paths.manifest, 'damaged');
  expect(await callEverything()).toEqual([500, 400, 500, 200, 422, 422]);
  await server.stop();

  const output = server.output().replace(`Listening on ${server.url}`, '');
  expect(output).toContain('/places failed: SyntaxError');
  expect(output).not.toMatch(/Secretville|203\.0\.113|127\.0\.0\.1|\.4321|\.8765/);
});
