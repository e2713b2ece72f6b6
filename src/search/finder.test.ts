import { beforeAll, describe, expect, it } from '@jest/globals';
import fc from 'fast-check';

import { AT, gazetteerOf } from '../../test/gazetteer';
import { station } from '../../test/stations';
import { createFilter, NO_FILTERS } from '../domain/filters';
import { distanceKm } from '../domain/geo';
import { createFinder } from './finder';
import { readPosition } from './position';

const KINDS = ['city', 'postal', 'street', 'motorway'];
const STATIONS = [
  station({ id: 'west', city: 'Milano', street: 'Via Novara 1', postalCode: '20153', lat: 45.47, lon: 9.1 }),
  station({ id: 'centre', city: 'Milano', motorway: 'A1', status: 'broken', ...AT.milano }),
  station({ id: 'monza', city: 'Monza', lat: 45.58, lon: 9.27 }),
  station({ id: 'modena', city: 'Modena', motorway: 'A1', ...AT.modena }),
];
const working = createFilter({ ...NO_FILTERS, hideBroken: true }, new Date());
const ids = (hits) => hits.map((hit) => hit.station.id);

let finder;
beforeAll(async () => {
  finder = createFinder(STATIONS, await gazetteerOf({ population: 50_000 }));
});
const search = (kind, text, options) => finder.search(finder.suggest(kind, text)[0], options);

describe('radius search', () => {
  it('equals measuring every station, at the poles and the date line too', () => {
    const degrees = (min, max) => fc.double({ min, max, noNaN: true });
    const point = fc.oneof(
      fc.record({ lat: degrees(-90, 90), lon: degrees(-180, 180) }),
      fc.record({ lat: fc.integer({ min: 4400, max: 4600 }).map((n) => n / 100), lon: degrees(8, 11) }),
    );
    const radius = fc.constantFrom(5, 25, 200, 3000, 25_000);
    const property = fc.property(
      fc.array(point, { maxLength: 80, size: 'max' }),
      point,
      radius,
      (points, center, radiusKm) => {
        const stations = points.map((at) => station(at));
        const result = createFinder(stations, null).search({ kind: 'point', ...center }, { radiusKm });
        const all = stations.map((one) => distanceKm(center, one)).sort((a, b) => a - b);
        const inside = all.filter((km) => km <= radiusKm);
        expect(result.stations.map((hit) => hit.distanceKm)).toEqual(inside);
        expect(result.nearest?.distanceKm).toBe(inside.length > 0 ? undefined : all[0]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('counts what the filters hide, and names the nearest station that passes them', () => {
    const result = finder.search({ kind: 'point', ...AT.milano }, { radiusKm: 5, filter: working });
    expect(result).toMatchObject({
      stations: [],
      hidden: { total: 1 },
      nearest: { station: { id: 'west' } },
    });
  });
});

describe('results', () => {
  it("list a place's own stations, then the others within 25 km, from a device that is close", () => {
    const result = search('city', 'Milano', { device: { lat: 45.47, lon: 9 } });
    expect([ids(result.stations), ids(result.nearby), result.origin.kind]).toEqual([
      ['west', 'centre'],
      ['monza'],
      'device',
    ]);
  });

  it('measure from the place when the device is over 50 km away', () => {
    const result = search('city', 'Milano', { device: AT.modena });
    expect([ids(result.stations), result.origin.kind]).toEqual([['centre', 'west'], 'target']);
  });

  it('cover 25 km around a place with no station, measured from the place', () => {
    const result = search('city', 'Cinisello Balsamo', { device: AT.milano });
    expect(result).toMatchObject({ own: false, nearby: [], origin: { kind: 'target' } });
    expect(ids(result.stations)).toEqual(['monza', 'centre', 'west']);
  });

  it("measure a motorway from the device, else the map's centre, and widen around that origin", () => {
    expect(search('motorway', 'A1', { device: AT.bologna, mapCenter: AT.milano })).toMatchObject({
      origin: { kind: 'device' },
      radiusKm: null,
      stations: [{ station: { id: 'modena' } }, { station: { id: 'centre' } }],
      nearby: [],
    });
    const widened = search('motorway', 'A1', { mapCenter: AT.milano, radiusKm: 50 });
    expect([widened.origin.kind, ids(widened.nearby)]).toEqual(['map', ['west', 'monza']]);
  });
});

describe('any text', () => {
  it.each(['', ' ', '%', "'", '(', '\\', '😀', '.*', '$', ',', '\ud83d', 'constructor', 'a'.repeat(10_000)])(
    'that names nothing matches nothing (case %#)',
    (text) => expect(KINDS.flatMap((kind) => finder.suggest(kind, text))).toEqual([]),
  );

  it('around a name does no harm', () => {
    expect(finder.suggest('city', '"Milano" 😀 %')[0].label).toBe('Milano');
  });

  it('gives suggestions with distinct keys that can be searched, with stations or none', () => {
    const piece = fc.constantFrom(...'via,a,1,20153,milano,s,km,it,ß,я,°,-,(,/,.,😀'.split(','), ',', ' ');
    const text = fc.oneof(fc.string({ unit: piece }), fc.string({ unit: 'binary' }));
    const property = fc.property(text, fc.constantFrom(...KINDS), fc.boolean(), (typed, kind, empty) => {
      const used = empty ? createFinder([], null) : finder;
      const found = used.suggest(kind, typed, { near: AT.milano });
      expect(new Set(found.map(({ key }) => key)).size).toBe(found.length);
      for (const one of found) expect(used.search(one).own).toBe(one.stationCount > 0);
      expect(typeof readPosition(typed).ok).toBe('boolean');
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('text in the wrong field', () => {
  it.each([
    ['street', 'Stuttgart', 'city', 'Stuttgart'],
    ['postal', 'Modena', 'city', 'Modena'],
    ['city', '20153', 'postal', '20153'],
    ['city', 'I-20153', 'postal', '20153'],
    ['street', '20153', 'postal', '20153'],
  ])('%s mode reads %s as a %s', (mode, text, kind, label) => {
    expect(finder.suggest(mode, text)[0]).toMatchObject({ kind, label });
  });

  it.each([
    ['street', 'Via Ignota 12'],
    ['street', 'SS 201'],
    ['postal', '99999'],
    ['city', '20.153'],
  ])('%s mode offers nothing else for %s', (mode, text) => {
    expect(finder.suggest(mode, text)).toEqual([]);
  });
});
