import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { station } from '../../test/stations';
import { outputPaths } from '../shared/paths';
import { publishDataset } from './publish';

const now = new Date('2027-01-04T00:00:00Z');
const seconds = now.getTime() / 1000;
const content = (name) => ({
  stations: [station({ id: 'a', name })],
  prices: [],
  credits: [],
  generatedAt: '2026-12-01T00:00:00Z',
  sample: false,
});

let paths;
beforeEach(() => {
  paths = outputPaths(mkdtempSync(path.join(tmpdir(), 'cng-publish-')));
});
afterEach(() => rmSync(paths.root, { recursive: true }));

test('the backend and the app get the same bytes, and the manifest describes them', async () => {
  const manifest = await publishDataset(content('One'), paths, { now });
  const file = readFileSync(paths.dataset(seconds));
  expect(manifest).toEqual({
    version: seconds,
    generatedAt: '2026-12-01T00:00:00Z',
    stationCount: 1,
    sample: false,
    bytes: file.length,
    sha256: createHash('sha256').update(file).digest('hex'),
  });
  expect(readFileSync(path.join(paths.bundle, 'stations.dat'))).toEqual(file);
  for (const copy of [paths.manifest, path.join(paths.bundle, 'manifest.dat')])
    expect(JSON.parse(readFileSync(copy, 'utf8'))).toEqual(manifest);
});

test('unchanged content keeps its version, and a lost bundle is written again', async () => {
  const first = await publishDataset(content('One'), paths, { now });
  rmSync(paths.bundle, { recursive: true });
  expect(await publishDataset(content('One'), paths)).toEqual(first);
  expect(readdirSync(paths.bundle).sort()).toEqual(['manifest.dat', 'stations.dat']);
});

test('the version rises within one second, with a clock set back and after a damaged manifest', async () => {
  await publishDataset(content('One'), paths, { now });
  const original = readFileSync(paths.dataset(seconds));
  expect((await publishDataset(content('Two'), paths, { now })).version).toBe(seconds + 1);
  expect((await publishDataset(content('One'), paths, { now: new Date(0) })).version).toBe(seconds + 2);
  writeFileSync(paths.manifest, '{');
  expect((await publishDataset(content('Three'), paths, { now })).version).toBe(seconds + 3);
  expect(readFileSync(paths.dataset(seconds))).toEqual(original);
});

test('an invalid dataset is refused, and the last good one stays', async () => {
  const good = await publishDataset(content('One'), paths, { now });
  const bad = content('Two');
  bad.stations[0].lat = 95;
  await expect(publishDataset(bad, paths)).rejects.toThrow('stations.0.lat');
  expect(JSON.parse(readFileSync(paths.manifest, 'utf8'))).toEqual(good);
});
