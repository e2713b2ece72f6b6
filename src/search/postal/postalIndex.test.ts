import { beforeAll, describe, expect, it } from '@jest/globals';

import { AT, foundIds, gazetteerOf } from '../../../test/gazetteer';
import { station } from '../../../test/stations';
import { createFinder } from '../finder';

/** A country, a stored code, its town and place, and what a driver may type for it. */
const CODES = [
  [
    'DE',
    '01067',
    'Dresden',
    51.05,
    13.73,
    '01067; D-01067; D01067; DE 01067; 01067 Dresden; Dresden 01067; ０１０６７',
  ],
  ['AT', '1067', 'Wien', 48.2, 16.37, '1067; A-1067; A 1067 Wien; 1067 AT; 1067 Vienna'],
  ['CZ', '140 00', 'Praha', 50.04, 14.45, '14000; 140 00; CZ-140 00; 140 00 Praha 4'],
  ['NL', '1234AB', 'Kortenhoef', 52.24, 5.1, '1234ab; 1234 AB; NL-1234 AB; 1234 AB Kortenhoef; 1234 a; 1234'],
  ['PL', '00-950', 'Warszawa', 52.23, 21.01, '00950; 00-950; 00 950; PL-00-950; 00–950'],
  ['PT', '1000-001', 'Lisboa', 38.72, -9.13, '1000001; 1000-001; P-1000-001'],
  ['GB', 'SE1 4PR', 'London', 51.5, -0.09, 'se14pr; SE1 4PR; UK SE1 4PR; London SE1 4PR'],
  ['GB', 'E1 6AN', 'London', 51.52, -0.07, 'E1 6AN; e16an'],
  ['IE', 'D02 X285', 'Dublin', 53.34, -6.26, 'd02x285; D02 X285; D02'],
  ['LV', 'LV-1057', 'Rīga', 56.9, 24.2, 'LV-1057; lv1057; 1057'],
  ['FR', '75008 CEDEX 2', 'Paris', 48.87, 2.31, '75008; F-75008; 75008 Paris Cedex 2'],
  [
    'IT',
    '40024',
    'Castel San Pietro Terme',
    44.4,
    11.59,
    'I-40024; IT-40024; 40024 Castel San Pietro; 40024, Italien; Via Roma 12, 40024 Castel San Pietro',
  ],
  ['ES', '40024', 'Segovia', 40.95, -4.12, 'E-40024; 40024 Segovia; 40024 ES; 40024 España'],
  ['IT', '40026', 'Imola', 44.35, 11.71, '40026; 40026 Nirgendwo; 40026 Bo'],
];
const AREAS = [
  ['IT', '40010', 'Bentivoglio', 44.63, 11.42],
  ['IT', '40011', 'Anzola', 44.55, 11.2],
  ['IT', '40012', 'Calderara', 44.56, 11.27],
  ['IS', '400', 'Ísafjörður', 66.07, -23.12],
  ['CH', '4001', 'Basel', 47.56, 7.59],
  ['FI', '02100', 'Espoo', 60.18, 24.8],
  ['PL', '02100', 'Warszawa', 52.2, 20.98],
  ['DE', '04109', 'Leipzig', 51.34, 12.37],
  ['IT', '04100', 'Latina', 41.47, 12.9],
  ['FR', '69001', 'Lyon 01', 45.77, 4.83],
  ['FR', '69002', 'Lyon 02', 45.75, 4.83],
  ['GB', 'N1', 'Islington', 51.54, -0.1],
  ['GB', 'N19', 'Archway', 51.57, -0.13],
];

let finder;
beforeAll(async () => {
  const stations = CODES.map(([countryCode, postalCode, city, lat, lon]) =>
    station({ id: `${countryCode} ${postalCode}`, countryCode, postalCode, city, lat, lon }),
  );
  finder = createFinder(stations, await gazetteerOf({ population: 20_000, codes: AREAS }));
});

const listed = (text, options) =>
  finder.suggest('postal', text, options).map((s) => `${s.countryCode} ${s.label}`);

describe('postal code search', () => {
  it.each(
    CODES.flatMap(([country, code, , , , texts]) =>
      texts.split('; ').map((text) => [text, `${country} ${code}`]),
    ),
  )('%s is %s', (text, id) => {
    expect(foundIds(finder, 'postal', text)).toEqual([id]);
  });

  it('keeps a leading zero', () => {
    expect(listed('01067')).toEqual(['DE 01067']);
    expect(listed('1067')).toEqual(['AT 1067']);
  });

  it('lists a code of several countries, the near one first, unless the text names one', () => {
    expect(listed('40024', { near: AT.madrid })).toEqual(['ES 40024', 'IT 40024']);
    expect(listed('I-40024', { near: AT.madrid })).toEqual(['IT 40024']);
    expect(listed('40024 Castel San Pietro', { near: AT.madrid })).toEqual(['IT 40024']);
  });

  it('lists the codes that start so by country, ahead of a distant whole code', () => {
    expect(listed('400', { near: AT.bologna })).toEqual(['IT 40024', 'IT 40026', 'ES 40024', 'IS 400']);
    expect(listed('4002', { near: AT.bologna })[0]).toBe('IT 40024');
    expect(listed('4002', { near: { lat: 47.5, lon: 7.6 } })[0]).toBe('CH 4002');
  });

  it('gives the marked area of a whole code that no station has, never another code', () => {
    const found = finder.suggest('postal', '40025');
    expect(found).toMatchObject([
      { label: '40025', postalArea: true, stationCount: 0, lat: 44.56, lon: 11.27 },
    ]);
    expect(finder.search(found[0])).toMatchObject({ own: false, radiusKm: 25 });
    expect(listed('01068')).toEqual([]);
    expect(listed('106 7000')).toEqual([]);
  });

  it('puts the country that has the code before one that has only its area', () => {
    expect(listed('04109')).toEqual(['DE 04109', 'IT 04109']);
    expect(listed('04100')).toEqual(['IT 04100', 'DE 04100']);
    expect(listed('04109', { near: { lat: 41.5, lon: 12.9 } })[0]).toBe('IT 04109');
  });

  it('names an area after its town, not after one of its districts', () => {
    expect(finder.suggest('postal', '69002')).toMatchObject([{ detail: 'Lyon' }]);
  });

  it("reads a country's own spacing, and a British area by its outward code", () => {
    expect(listed('02-150')[0]).toBe('PL 02-150');
    expect(finder.suggest('postal', 'N1 9GU')).toMatchObject([{ label: 'N1 9GU', detail: 'Islington' }]);
  });
});
