import { afterAll, expect, test } from '@jest/globals';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { withoutAppSettings } from '../run/appSettings';
import { webFingerprint } from './fingerprint';

const root = mkdtempSync(path.join(tmpdir(), 'cng-fingerprint-'));
afterAll(() => rmSync(root, { recursive: true }));

test.each([
  ['src/domain/geo.ts', true],
  ['app/index.tsx', true],
  ['generated/map/outlines.json', true],
  ['package-lock.json', true],
  ['src/domain/geo.test.ts', false],
  ['generated/bundle/stations.dat', false],
  ['server/start.ts', false],
])('adding or editing %s needs a new export: %s', (name, needed) => {
  const file = path.join(root, name);
  mkdirSync(path.dirname(file), { recursive: true });
  const seen = new Set([webFingerprint(root, {})]);
  for (const content of ['one', 'two']) {
    writeFileSync(file, content);
    seen.add(webFingerprint(root, {}));
  }
  expect(seen.size).toBe(needed ? 3 : 1);
});

test("only the app's own settings need a new export", () => {
  const plain = webFingerprint(root, {});
  const keyed = { EXPO_PUBLIC_MAPTILER_KEY: 'one' };
  expect(webFingerprint(root, { PORT: '1', EXPO_PUBLIC_MAPTILER_KEY: '' })).toBe(plain);
  expect(webFingerprint(root, withoutAppSettings(keyed))).toBe(plain);
  expect(webFingerprint(root, keyed)).not.toBe(plain);
  expect(webFingerprint(root, keyed)).not.toBe(webFingerprint(root, { EXPO_PUBLIC_MAPTILER_KEY: 'two' }));
});
