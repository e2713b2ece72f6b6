import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { outputPaths } from '../shared/paths';
import { buildData } from './build';
import { writeSources } from './fixtures';

const TABLE = 'id,name,countryCode,lat,lon,updatedAt\nA,Gas,DE,51,13.7,2026-08-21';

let dir, paths, lines;
const build = (options) =>
  buildData({
    sourceDir: dir,
    paths,
    log: (line) => lines.push(line),
    warn: (line) => lines.push(line),
    ...options,
  });

beforeEach(() => {
  dir = mkdtempSync(path.join(tmpdir(), 'cng-build-'));
  paths = outputPaths(mkdtempSync(path.join(tmpdir(), 'cng-output-')));
  lines = [];
});
afterEach(() => [dir, paths.root].forEach((folder) => rmSync(folder, { recursive: true })));

test('with no source files the sample is built, and stays the same all week', async () => {
  writeSources(dir, { 'README.md': 'Nothing yet', '.DS_Store': '' });
  const { manifest } = await build({ now: new Date('2027-01-05T10:00:00Z') });
  expect(manifest).toMatchObject({
    sample: true,
    stationCount: 3000,
    generatedAt: '2027-01-04T00:00:00.000Z',
  });
  expect((await build({ sourceDir: null, now: new Date('2027-01-10T23:00:00Z') })).manifest).toEqual(
    manifest,
  );
});

test('a release refuses the sample', async () => {
  await expect(build({ release: true })).rejects.toThrow('a release cannot ship the sample');
  expect(existsSync(paths.manifest)).toBe(false);
});

test.each(['own.csv', 'own.xlsx'])('%s with no station is a failure, not a sample', async (name) => {
  writeSources(dir, { [`tables/${name}`]: 'id,name' });
  await expect(build()).rejects.toThrow('no usable station');
  expect(existsSync(paths.manifest)).toBe(false);
});

test('a build sums up each source, and a failed one leaves its output', async () => {
  writeSources(dir, { 'tables/own.csv': TABLE });
  const { manifest } = await build({ release: true });
  expect(manifest).toMatchObject({ sample: false, stationCount: 1 });
  expect(lines).toContain("Operator's tables: 1 stations, 0 also in another source, dated 2026-08-21");
  expect(readdirSync(paths.bundle)).toContain('town-names.dat');

  const outputs = () =>
    [paths.manifest, path.join(paths.bundle, 'stations.dat')].map((file) => readFileSync(file));
  const before = outputs();
  writeSources(dir, { 'osm/austria-fuel.gpx': '<gpx>' });
  await expect(build()).rejects.toThrow('austria-fuel.gpx');
  expect(outputs()).toEqual(before);
});
