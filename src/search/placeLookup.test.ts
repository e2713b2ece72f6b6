import { beforeAll, describe, expect, it } from '@jest/globals';

import { gazetteerOf } from '../../test/gazetteer';
import { station } from '../../test/stations';
import { createFinder } from './finder';
import { createLocalLookup, mergeSuggestions } from './placeLookup';

const codes = [
  ['IT', '40010', 'Bentivoglio', 44.63, 11.42],
  ['IT', '40011', 'Anzola', 44.55, 11.2],
  ['IT', '40012', 'Calderara', 44.56, 11.27],
  ['ES', '40001', 'Segovia', 40.95, -4.12],
];
const stations = [station({ city: 'Imola', lat: 44.36, lon: 11.68 })];

let phone, backend;
beforeAll(async () => {
  phone = createFinder(stations, await gazetteerOf({ population: 200_000, codes }));
  const all = await gazetteerOf({ population: 50_000, codes, postalKinds: ['area', 'code'] });
  backend = createLocalLookup(createFinder(stations, all));
});

describe('the lookup', () => {
  it('tells codes from names', async () => {
    expect((await backend.lookup('I-40010'))[0]).toMatchObject({
      kind: 'postal',
      detail: 'Bentivoglio',
      lat: 44.63,
    });
    expect((await backend.lookup('Cesena'))[0]).toMatchObject({ kind: 'city', label: 'Cesena' });
    expect((await backend.lookup('99999 Cesena'))[0]).toMatchObject({ kind: 'city', label: 'Cesena' });
  });
});

describe('merging', () => {
  it('keeps the local order, drops twins and appends the rest', async () => {
    const local = phone.suggest('city', 'Bo');
    const merged = mergeSuggestions(
      local,
      (await backend.lookup('Bo')).reverse().concat(await backend.lookup('Bolzano')),
    );
    expect(merged.slice(0, local.length)).toEqual(local);
    expect(merged.filter(({ label }) => label === 'Bologna')).toHaveLength(1);
    expect(merged.map(({ label }) => label)).toContain('Bolzano');
  });

  it("knows a station's city as the twin of a town that only the backend lists", async () => {
    const local = phone.suggest('city', 'Imola');
    const [remote] = await backend.lookup('Imola');
    expect(remote.key).not.toBe(local[0].key);
    expect(mergeSuggestions(local, [remote])).toEqual(local);
    expect(phone.search(remote).own).toBe(true);
  });

  it('puts the exact place in the row of its postal area', async () => {
    const local = phone.suggest('postal', '40010', { near: { lat: 41, lon: -4 } });
    const merged = mergeSuggestions(local, await backend.lookup('40010'));
    expect(merged.map((s) => [s.countryCode, s.detail, s.postalArea])).toEqual([
      ['ES', 'Segovia', true],
      ['IT', 'Bentivoglio', undefined],
    ]);
  });
});
