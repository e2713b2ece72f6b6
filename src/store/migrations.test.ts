import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, jest, test } from '@jest/globals';

import { install, launch, newProcess } from '../../test/phone/app';
import { phone } from '../../test/phone/phone';
import { idsOf, stationsNamed } from '../../test/phone/records';
import { migrate, MIGRATIONS } from './migrations';

/** One folder for each release, with what it stored. Add one whenever a release stores something differently. */
const RELEASES = path.resolve('test/phone/releases');
const BUNDLED = stationsNamed('BUNDLED', 2);

function openDatabase() {
  newProcess();
  return jest.requireActual('expo-sqlite').openDatabaseAsync('cng-finder.db');
}

const versionOf = async (db) => (await db.getFirstAsync('PRAGMA user_version')).user_version;
const schemaOf = (db) => db.getAllAsync('SELECT name, sql FROM sqlite_master ORDER BY name');

async function restore(release) {
  const read = (name) => readFileSync(path.join(RELEASES, release, name), 'utf8');
  phone.asyncStorage.set('preferences', read('preferences.json'));
  const db = await openDatabase();
  await db.execAsync(read('database.sql'));
  return { db, preferences: JSON.parse(read('preferences.json')).state };
}

test.each(readdirSync(RELEASES))('all that release %s stored is read', async (release) => {
  const { preferences } = await restore(release);
  await install(BUNDLED);
  const app = await launch();
  await app.loadRoutes();
  expect(app.storage()).toBe('ready');
  expect(app.preferences()).toMatchObject(preferences);
  expect(app.stationStore.getState()).toMatchObject({
    meta: { version: 500, stationCount: 1 },
    stations: [{ id: 'OLD-1', name: 'Metano Prova', prices: [{ amount: 1.259 }] }],
  });
  expect(app.routeStore.getState().routes).toMatchObject([{ name: 'To the lake', stationIds: ['OLD-1'] }]);
  expect(app.reports()).toMatchObject([
    { state: 'queued', report: { price: 1.259 } },
    { state: 'rejected', refusal: { code: 'unknownStation' } },
  ]);
});

test.each(readdirSync(RELEASES))(
  "release %s's database ends with a new install's schema",
  async (release) => {
    const { db } = await restore(release);
    const fresh = await jest.requireActual('expo-sqlite').openDatabaseAsync('fresh.db');
    await migrate(db);
    await migrate(fresh);
    expect(await schemaOf(db)).toEqual(await schemaOf(fresh));
  },
);

test('a step that fails is undone whole, keeps the steps before it, and can run again', async () => {
  const db = await openDatabase();
  const step = 'DROP TABLE routes; CREATE TABLE notes (text)';
  await migrate(db);
  const before = await schemaOf(db);
  await expect(migrate(db, [...MIGRATIONS, 'SELECT 1', `${step}; DROP TABLE absent`])).rejects.toThrow(
    'absent',
  );
  expect([await versionOf(db), await schemaOf(db)]).toEqual([MIGRATIONS.length + 1, before]);
  await migrate(db, [...MIGRATIONS, 'DROP TABLE absent', step]);
  expect(await versionOf(db)).toBe(MIGRATIONS.length + 2);
  expect(await db.getAllAsync('SELECT * FROM notes')).toEqual([]);
});

test('a database from a newer release is left alone, and the bundled stations show', async () => {
  const { db } = await restore('0.1.0');
  await db.execAsync('PRAGMA user_version = 999');
  await install(BUNDLED, { version: 600 });
  const app = await launch();
  expect([app.storage(), app.stationIds()]).toEqual(['failed', idsOf(BUNDLED)]);
  const after = await openDatabase();
  expect(await versionOf(after)).toBe(999);
  expect(await after.getAllAsync('SELECT id FROM stations')).toEqual([{ id: 'OLD-1' }]);
});
