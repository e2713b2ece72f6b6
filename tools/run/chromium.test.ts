import { afterAll, expect, test } from '@jest/globals';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findChromium } from './chromium';

const dir = mkdtempSync(path.join(tmpdir(), 'cng-browsers-'));
afterAll(() => rmSync(dir, { recursive: true }));

const [named, onPath, usual] = ['named', 'google-chrome', 'usual'].map((name) => path.join(dir, name));
for (const file of [named, onPath, usual]) writeFileSync(file, '');

test('CHROMIUM_PATH comes first, then PATH, then the usual places', () => {
  const PATH = [path.join(dir, 'empty'), dir].join(path.delimiter);
  expect(findChromium({ CHROMIUM_PATH: named, PATH }, [usual])).toBe(named);
  expect(findChromium({ PATH }, [usual])).toBe(onPath);
  expect(findChromium({}, [path.join(dir, 'absent'), usual])).toBe(usual);
  expect(findChromium({}, [])).toBeNull();
});

test('a wrong CHROMIUM_PATH is an error, although another browser is there', () => {
  expect(() => findChromium({ CHROMIUM_PATH: path.join(dir, 'absent'), PATH: dir })).toThrow('CHROMIUM_PATH');
});
