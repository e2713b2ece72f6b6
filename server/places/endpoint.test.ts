import { beforeAll, expect, test } from '@jest/globals';
import * as v from 'valibot';

import { MAX_QUERY_LENGTH, PlacesSchema } from '../../src/search/suggestion';
import { station } from '../../test/stations';
import { newSite } from '../testing/site';

const site = newSite();
let url;

beforeAll(async () => {
  site.write('data/places/codes.tsv', 'IT\t40999\tBorgo Finto\t44.3\t11.1\n');
  ({ url } = await site.start());
});

async function places(q) {
  return v.parse(PlacesSchema, await (await fetch(`${url}/places?${new URLSearchParams({ q })}`)).json());
}

test('towns are found with no dataset, and their station counts follow each new version', async () => {
  const bologna = { city: 'Bologna', lat: 44.49, lon: 11.34 };
  expect((await places('bologna'))[0]).toMatchObject({
    label: 'Bologna',
    countryCode: 'IT',
    stationCount: 0,
  });
  await site.publish([station(bologna), station(bologna)]);
  expect((await places('bologna'))[0]).toMatchObject({ label: 'Bologna', stationCount: 2 });
});

test('a village is found', async () => {
  expect((await places('Triesenberg'))[0]).toMatchObject({ kind: 'city', countryCode: 'LI' });
});

test('a postal code from the data folder is found', async () => {
  expect(await places('40999')).toMatchObject([{ kind: 'postal', label: '40999', countryCode: 'IT' }]);
});

test('a damaged postal table is named in the log, and is read again once mended', async () => {
  const damaged = newSite();
  damaged.write('data/places/codes.tsv', 'IT,40999');
  const address = `${(await damaged.start()).url}/places?q=bologna`;
  expect(await (await fetch(address)).json()).toMatchObject({ code: 'placesUnavailable' });
  expect(damaged.logged.join()).toContain('codes.tsv:1');
  damaged.write('data/places/codes.tsv', '');
  expect((await fetch(address)).status).toBe(200);
});

test.each(['', '   ', "%' OR 1=1 --", 'x'.repeat(MAX_QUERY_LENGTH)])('%j finds nothing', async (text) => {
  expect(await places(text)).toEqual([]);
});

test.each(['', '?q=a&q=b', `?q=${'x'.repeat(MAX_QUERY_LENGTH + 1)}`])(
  'the query %j is refused',
  async (query) => {
    const response = await fetch(`${url}/places${query}`);
    expect([response.status, (await response.json()).code]).toEqual([422, 'invalid']);
  },
);
