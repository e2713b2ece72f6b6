import { describe, expect, it } from '@jest/globals';

import { AT, foundIds } from '../../../test/gazetteer';
import { station } from '../../../test/stations';
import { createFinder } from '../finder';

const on = (id, motorway, countryCode, point) => station({ id, motorway, countryCode, ...point });
const finder = createFinder(
  [
    on('de-7', 'A7', 'DE', AT.hannover),
    on('de-7b', 'BAB 7', 'DE', { lat: 50, lon: 10 }),
    on('de-70', 'A70', 'DE', { lat: 50, lon: 10.5 }),
    on('de-10', 'A 10', 'DE', AT.berlin),
    on('de-2', 'A2;E30', 'DE', AT.hannover),
    on('it-7', 'A07', 'IT', AT.milano),
    on('it-89', 'A8-A9', 'IT', AT.milano),
    on('it-ra', 'RA3', 'IT', AT.bologna),
    on('es-ap', 'AP-7', 'ES', { lat: 41.4, lon: 2.1 }),
    on('es-m', 'M-40', 'ES', AT.madrid),
    on('bg-1', 'А1', 'BG', AT.sofia),
    on('none', null, 'FR', AT.paris),
  ],
  null,
);
const listed = (text, options) =>
  finder.suggest('motorway', text, options).map((s) => `${s.countryCode} ${s.label}`);

describe('motorway search', () => {
  it.each(['a7', 'A 7', 'A-7', 'BAB 7', 'bab7', 'BAB A7', 'A07', 'Autobahn A 7', 'Α7', 'А7', 'A.7'])(
    '%s is A7, once per country',
    (text) => {
      expect(listed(text, { near: AT.hannover, finished: true })).toEqual(['DE A7', 'IT A7']);
      expect(foundIds(finder, 'motorway', text, { near: AT.hannover })).toEqual(['de-7', 'de-7b']);
    },
  );

  it.each([
    ['A8', 'it-89'],
    ['autostrada a9', 'it-89'],
    ['E 30', 'de-2'],
    ['ap7', 'es-ap'],
    ['A7, IT', 'it-7'],
    ['М-40', 'es-m'],
    ['R.A. 3', 'it-ra'],
    ['a1', 'bg-1'],
    ['70', 'de-70'],
  ])('%s has %s', (text, id) => {
    expect(foundIds(finder, 'motorway', text)).toEqual([id]);
  });

  it('offers longer numbers below the typed one while typing', () => {
    expect(listed('A7', { near: AT.hannover })).toEqual(['DE A7', 'IT A7', 'DE A70']);
  });

  it('lists every code for the word alone, and none for marks', () => {
    expect([listed('Autostrada', { country: 'IT' }), listed('%')]).toEqual([
      ['IT A7', 'IT A8', 'IT A9', 'IT RA3'],
      [],
    ]);
  });

  it('never puts a completed or corrected number first', () => {
    expect([listed('M4'), listed('A71'), listed('A7', { country: 'ES' })]).toEqual([[], [], []]);
  });

  it('lists the codes that start with some letters', () => {
    expect(listed('a', { country: 'DE' })).toEqual(['DE A2', 'DE A7', 'DE A10', 'DE A70']);
  });

  it("offers the driver's country first in the picker, A2 before A10, with counts", () => {
    const groups = finder.motorways(AT.berlin);
    expect(groups.map((group) => group.countryCode)).toEqual(['DE', 'IT', 'BG', 'ES']);
    expect(groups[0].motorways.map((m) => `${m.label}:${m.stationCount}`).join(' ')).toBe(
      'A2:1 A7:2 A10:1 A70:1 E30:1',
    );
  });
});
