import { beforeAll, describe, expect, it } from '@jest/globals';

import { gazetteerOf } from '../../test/gazetteer';
import { attachPrices } from '../../src/domain/dataset';
import { motorwayCodes } from '../../src/domain/station';
import { createFinder } from '../../src/search/finder';
import { assemble } from '../data/assemble';
import { findSourceFiles } from '../data/sources/files';
import { dataDir } from '../shared/paths';
import { answer } from './answer';

const dir = dataDir();
const files = dir ? findSourceFiles(dir) : [];
if (files.length === 0) console.warn('There are no source files, so search is not tested on real stations.');

const retyped = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

(files.length > 0 ? describe : describe.skip)('on the real stations', () => {
  let stations, finder;
  beforeAll(async () => {
    const quiet = () => {};
    const content = assemble(files, quiet, quiet);
    stations = attachPrices(content.stations, content.prices);
    finder = createFinder(stations, await gazetteerOf());
  });

  /** The driver is about 3 km from the station, and takes the first suggestion. */
  const finds = (mode, text, { id, lat, lon }, country = undefined) =>
    answer(finder, { mode, text, country, from: { lat: lat + 0.02, lon: lon + 0.02 } }).stations.some(
      (s) => s.id === id,
    );

  it.each([
    ['city', (s) => s.city],
    ['postal', (s) => s.postalCode],
    ['street', (s) => s.street && s.city && `${s.street}, ${s.city}`],
    ['street', (s) => s.street && s.city && `${s.city} ${s.street}`],
  ])("a station's own %s finds it at least 99%% of the time", (mode, textOf) => {
    const asked = stations.filter(textOf);
    const missed = asked.filter((station) => !finds(mode, retyped(textOf(station)), station));
    expect(missed.length).toBeLessThanOrEqual(asked.length / 100);
  });

  it('lists every motorway station under each of its codes', () => {
    const missed = stations.flatMap((station) =>
      motorwayCodes(station).filter((code) => !finds('motorway', code, station, station.countryCode)),
    );
    expect(missed).toEqual([]);
  });
});
