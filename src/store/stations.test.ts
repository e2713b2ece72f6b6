import { rmSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { install, launch } from '../../test/phone/app';
import { phone } from '../../test/phone/phone';
import { idsOf, stationsNamed } from '../../test/phone/records';

const [FIRST, SECOND] = [stationsNamed('FIRST', 2), stationsNamed('SECOND', 400)];

/** Launches with no bundle, so that only what is stored can show. */
async function storedStations() {
  rmSync(phone.bundle, { recursive: true });
  return (await launch()).stationStore.getState().stations;
}

async function launchTwoReleases(first, second) {
  await install(FIRST, first);
  await launch();
  await install(SECOND, second);
}

test('the first launch stores the bundled dataset, offline', async () => {
  await install(FIRST);
  const app = await launch();
  expect(app.storage()).toBe('ready');
  expect(app.stationStore.getState().meta).toMatchObject({ version: 100, stationCount: 2 });
  expect(await storedStations()).toEqual(FIRST);
});

test.each([
  ['a newer bundle replaces the stored dataset', { version: 100 }, { version: 101 }, SECOND],
  ['an older bundle does not', { version: 100 }, { version: 99 }, FIRST],
  ['nor does one of the same version', { version: 100 }, { version: 100 }, FIRST],
  ['real data replaces a newer sample', { version: 100, sample: true }, { version: 99 }, SECOND],
  ['a sample never replaces real data', { version: 100 }, { version: 101, sample: true }, FIRST],
])('%s', async (_name, first, second, expected) => {
  await launchTwoReleases(first, second);
  expect((await launch()).stationIds()).toEqual(idsOf(expected));
  expect(await storedStations()).toEqual(expected);
});

test('with a full disk the bundled stations still show, and a retry stores them', async () => {
  await launchTwoReleases({ version: 100 }, { version: 101 });
  phone.diskFull = true;
  const app = await launch();
  expect([app.storage(), app.stationIds()]).toEqual(['failed', idsOf(SECOND)]);
  phone.diskFull = false;
  await app.openStorage();
  expect(app.storage()).toBe('ready');
  expect(await storedStations()).toEqual(SECOND);
});

test('a passing failure to read the stored dataset does not let an older bundle overwrite it', async () => {
  await launchTwoReleases({ version: 100 }, { version: 99 });
  phone.beforeSql = (sql) => {
    if (!sql.includes('FROM stations')) return;
    phone.beforeSql = () => {};
    throw new Error('database is locked');
  };
  expect((await launch()).stationIds()).toEqual(idsOf(SECOND));
  expect(await storedStations()).toEqual(FIRST);
});
