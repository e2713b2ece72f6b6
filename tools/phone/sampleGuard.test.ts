import { afterAll, expect, test } from '@jest/globals';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundledData } from './sampleGuard';

const dir = mkdtempSync(path.join(tmpdir(), 'cng-guard-'));
afterAll(() => rmSync(dir, { recursive: true }));

function projectWith(sample) {
  const bundle = path.join(dir, `${sample}/generated/bundle`);
  const facts = { version: 1, generatedAt: '2026-08-01T00:00:00.000Z', stationCount: 1, bytes: 1 };
  mkdirSync(bundle, { recursive: true });
  writeFileSync(
    path.join(bundle, 'manifest.dat'),
    JSON.stringify({ ...facts, sample, sha256: '0'.repeat(64) }),
  );
  return path.join(dir, `${sample}`);
}

const [invented, real] = [projectWith(true), projectWith(false)];

test.each(['ios', 'android'])(
  'a release for %s takes real data, and the sample only when told to',
  (platform) => {
    const release = { platform, dev: false };
    expect(() => checkBundledData(invented, release, {})).toThrow(/refuses the sample.*CNG_ALLOW_SAMPLE=1/);
    expect(() => checkBundledData(invented, release, { CNG_ALLOW_SAMPLE: '0' })).toThrow('refuses');
    expect(() => checkBundledData(invented, release, { CNG_ALLOW_SAMPLE: '1' })).not.toThrow();
    expect(() => checkBundledData(real, release, {})).not.toThrow();
  },
);

test('a debug build takes the sample', () => {
  expect(() => checkBundledData(invented, { platform: 'ios', dev: true }, {})).not.toThrow();
});

test('phone builds need a dataset, and the web build does not', () => {
  expect(() => checkBundledData(dir, { platform: 'android', dev: true }, {})).toThrow('npm run data');
  expect(() => checkBundledData(dir, { platform: 'web', dev: false }, {})).not.toThrow();
});
