import { expect, test } from '@jest/globals';

import { newSite } from '../testing/site';
import { openDatabase } from './database';

test('every commit is synced to disk', () => {
  const FULL = 2;
  const db = openDatabase(newSite().stateDir);
  expect(db.prepare('PRAGMA synchronous').raw().get()).toEqual([FULL]);
  db.close();
});

test('a database from a newer release is refused', () => {
  const { stateDir } = newSite();
  const db = openDatabase(stateDir);
  db.exec('PRAGMA user_version = 999');
  db.close();
  expect(() => openDatabase(stateDir)).toThrow(/newer release/);
});
