import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { GAZETTEER_FILES, loadGazetteer } from '../../src/search/gazetteer';
import { folderReader } from '../shared/bundleReader';
import { outputPaths } from '../shared/paths';
import { readPostalCodes } from './postalCodes';
import { updatePlaceFiles } from './updatePlaceFiles';
import { writePlaceFiles } from './writePlaceFiles';

let dir;
const put = (name, content) => writeFileSync(path.join(dir, 'places', name), content);
beforeEach(() => {
  dir = mkdtempSync(path.join(tmpdir(), 'cng-places-'));
  mkdirSync(path.join(dir, 'places'));
});
afterEach(() => rmSync(dir, { recursive: true }));

describe('postal tables', () => {
  it("are read in the short layout and in GeoNames' own, plain or gzipped", async () => {
    put(
      'all.tsv.gz',
      gzipSync(
        '\ufeffcountry\tcode\tplace\tlat\tlon\r\nLV\tLV-0001\tOne\t56.9\t24.1\r\nUS\t1\tTwo\t1\t1\r\n',
      ),
    );
    put('DE.txt', 'DE\t01001\tThree\tLand\tL\t\t00\tKreis\t1\t51.1\t13.7\t4\n');
    put('readme.txt', 'Not a table');
    expect(await readPostalCodes(dir)).toEqual([
      { country: 'DE', code: '01001', town: 'Three', lat: 51.1, lon: 13.7 },
      { country: 'LV', code: '0001', town: 'One', lat: 56.9, lon: 24.1 },
    ]);
  });

  it.each([
    ['DE,01001,One,51,13', /a\.tsv:1: expected 5 or 12 columns/],
    ['DE\t01001\tOne\tnorth\t13', /a\.tsv:1: the latitude/],
  ])('name the line and the cause of %j', async (line, cause) => {
    put('a.tsv', line);
    await expect(readPostalCodes(dir)).rejects.toThrow(cause);
  });
});

it('writes place files that load, and take under 3 MB compressed', async () => {
  put('a.tsv', 'DE\t01001\tOne\t51.1\t13.7');
  const bundle = path.join(dir, 'bundle');
  await writePlaceFiles(bundle, dir);

  const names = readdirSync(bundle);
  expect(names.sort()).toEqual(Object.values(GAZETTEER_FILES).sort());
  const bytes = names.reduce((sum, name) => sum + gzipSync(readFileSync(path.join(bundle, name))).length, 0);
  expect(bytes).toBeLessThan(3e6);
  const { towns, postal } = await loadGazetteer(folderReader(bundle));
  expect(towns.lat.length).toBeGreaterThan(53_000);
  expect([postal.area('DE', '010'), postal.code('DE', '01001')]).toEqual([
    { town: 'One', lat: 51.1, lon: 13.7 },
    null,
  ]);
});

it('writes them again only when a table has changed or a file is damaged', async () => {
  const paths = outputPaths(path.join(dir, 'out'));
  const update = () => updatePlaceFiles(paths, dir);
  put('a.tsv', 'DE\t01001\tOne\t51.1\t13.7');
  expect([await update(), await update()]).toEqual([true, false]);
  put('a.tsv', 'DE\t01001\tTwo\t51.1\t13.7');
  expect(await update()).toBe(true);
  writeFileSync(path.join(paths.bundle, GAZETTEER_FILES.postal), '');
  expect(await update()).toBe(true);
  expect((await loadGazetteer(folderReader(paths.bundle))).postal.area('DE', '010').town).toBe('Two');
}, 120_000);
