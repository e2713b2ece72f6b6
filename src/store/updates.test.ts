import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, jest, test } from '@jest/globals';

import { HOUR, install, launch, until, wait } from '../../test/phone/app';
import { altered, cutAfter, never, refused, relayedBackend, stalledAfter } from '../../test/phone/backend';
import { bringToFront, connect, folder, kill, phone } from '../../test/phone/phone';
import { idsOf, report, route, stationsNamed } from '../../test/phone/records';

const META = /^\/dataset\/meta/;
const FILE = /^\/dataset\/\d/;
const OLD = stationsNamed('OLD', 3);
const NEW = stationsNamed('NEW', 200);
const PART = 10_000;

const backend = relayedBackend();
let manifest;

beforeEach(async () => {
  await install(OLD);
  manifest = await backend.site.publish(NEW);
  // By default the app updates by itself on Wi-Fi only.
  phone.network = 'CELLULAR';
});

const ranges = () => backend.requests(FILE).map(({ range }) => range);
const partialFiles = () =>
  readdirSync(folder('cache/download')).map((name) => path.join(folder('cache/download'), name));
const keptBytes = () => partialFiles().reduce((sum, file) => sum + statSync(file).size, 0);

async function updateNow(app) {
  await app.updateNow();
  return app.update().outcome;
}

/** These stations are in use, and are still there after the app is killed. */
async function expectHeld(app, stations) {
  expect(app.stationIds()).toEqual(idsOf(stations));
  phone.network = 'NONE';
  expect((await launch()).stationStore.getState().stations).toEqual(stations);
}

/** Starts an update, and waits until it has stored the first part and hears no more. */
async function stallDownload() {
  const app = await launch();
  backend.next(FILE, stalledAfter(PART));
  void app.updateNow();
  await until(() => app.update().progress === PART / manifest.bytes);
  return app;
}

test('an update reports its progress, replaces the stations, and search follows', async () => {
  const app = await launch();
  const steps = new Set();
  app.updateStore.subscribe(({ step }) => steps.add(step));
  expect(await updateNow(app)).toBe('updated');
  expect([...steps]).toEqual(['checking', 'downloading', 'applying', null]);
  expect(app.update().progress).toBe(1);
  expect(app.version()).toBe(manifest.version);
  const found = app.finderStore.getState().finder.search({ kind: 'point', lat: 45.46, lon: 9.19 });
  expect(found.stations).toHaveLength(NEW.length);
  expect(keptBytes()).toBe(0);
  expect(await updateNow(app)).toBe('current');
  expect(ranges()).toEqual([undefined]);
  await expectHeld(app, NEW);
});

test('saved routes and queued reports survive an update that removes their station', async () => {
  const app = await launch();
  const [saved, queued] = [route(), report()];
  await app.addRoute(saved);
  await app.queueReport(queued, 'Old');
  expect(await updateNow(app)).toBe('updated');
  phone.network = 'NONE';
  const next = await launch();
  await next.loadRoutes();
  expect(next.routeStore.getState().routes).toEqual([saved]);
  expect(next.reports()).toMatchObject([{ report: queued, state: 'queued' }]);
});

test("the backend's sample never replaces real data", async () => {
  await backend.site.publish(NEW, { sample: true });
  expect(await updateNow(await launch())).toBe('current');
  expect(ranges()).toEqual([]);
});

test('real data replaces a sample of a higher version', async () => {
  await install(OLD, { sample: true, version: manifest.version + 1000 });
  const app = await launch();
  expect(await updateNow(app)).toBe('updated');
  await expectHeld(app, NEW);
});

describe('an interrupted download', () => {
  test('resumes when the connection returns, with no second check', async () => {
    const app = await stallDownload();
    connect('NONE');
    await until(() => app.update().outcome === 'interrupted');
    expect(app.stationIds()).toEqual(idsOf(OLD));
    connect('WIFI');
    await until(() => app.update().outcome === 'updated');
    expect(ranges()).toEqual([undefined, `bytes=${PART}-`]);
    expect(backend.requests(META)).toHaveLength(1);
    await expectHeld(app, NEW);
  });

  test('resumes after the app is killed', async () => {
    await stallDownload();
    phone.network = 'WIFI';
    const app = await launch();
    await until(() => app.update().outcome === 'updated');
    expect(ranges()).toEqual([undefined, `bytes=${PART}-`]);
    await expectHeld(app, NEW);
  });

  test('waits for Wi-Fi before it resumes by itself', async () => {
    await stallDownload();
    await (await launch()).updateIfDue();
    expect(ranges()).toHaveLength(1);
    expect(keptBytes()).toBe(PART);
  });

  test('is given up after 15 seconds of silence, and keeps its bytes', async () => {
    const app = await stallDownload();
    await wait(15_000);
    await until(() => app.update().step === null);
    expect(app.update().outcome).toBe('interrupted');
    expect(keptBytes()).toBe(PART);
  });

  test('keeps its bytes when the answer breaks off before the app reads it', async () => {
    await stallDownload();
    const app = await launch();
    phone.readsLate = true;
    backend.next(FILE, cutAfter(0));
    void app.updateNow();
    await until(() => ranges().length === 2);
    await wait(15_000);
    await until(() => app.update().step === null);
    expect(app.update().outcome).toBe('interrupted');
    expect(keptBytes()).toBe(PART);
    expect(await updateNow(app)).toBe('updated');
  });

  test('starts again when the server ignores Range', async () => {
    await stallDownload();
    backend.ignoresRange = true;
    const app = await launch();
    expect(await updateNow(app)).toBe('updated');
    expect(ranges()).toEqual([undefined, `bytes=${PART}-`]);
    await expectHeld(app, NEW);
  });

  test('starts again when the kept bytes are damaged', async () => {
    await stallDownload();
    writeFileSync(partialFiles()[0], Buffer.alloc(PART));
    const app = await launch();
    expect(await updateNow(app)).toBe('updated');
    expect(ranges()).toEqual([undefined, `bytes=${PART}-`, undefined]);
  });

  test('is dropped for a version that was published meanwhile', async () => {
    await stallDownload();
    const newer = stationsNamed('NEWER', 150);
    await backend.site.publish(newer);
    const app = await launch();
    expect(await updateNow(app)).toBe('updated');
    expect(ranges()).toEqual([undefined, undefined]);
    expect(keptBytes()).toBe(0);
    await expectHeld(app, newer);
  });

  test('keeps its bytes through a server error', async () => {
    await stallDownload();
    backend.next(FILE, refused(503));
    expect(await updateNow(await launch())).toBe('interrupted');
    expect(keptBytes()).toBe(PART);
  });
});

describe('a bad file changes nothing, and the next try succeeds', () => {
  test.each([
    ['truncated', altered((file) => file.subarray(0, -1))],
    ['corrupt', altered((file) => Buffer.from(file.toString().replace('1.259', '9.259')))],
    ['too long', altered((file) => Buffer.concat([file, Buffer.from(' ')]))],
    ['empty', altered(() => Buffer.alloc(0))],
    ['missing', refused(404)],
  ])('%s', async (_name, way) => {
    const app = await launch();
    backend.next(FILE, way);
    expect(await updateNow(app)).toBe('invalid');
    expect(keptBytes()).toBe(0);
    await expectHeld(app, OLD);
    phone.network = 'CELLULAR';
    expect(await updateNow(await launch())).toBe('updated');
  });

  test.each([
    ['not JSON', (text) => text.slice(1)],
    ['a repeated id', (text) => text.replaceAll('"NEW-2"', '"NEW-1"')],
    ['a later format', (text) => text.replace('"format":1', '"format":2')],
    ['another version', (text) => text.replace(/"version":\d+/, '"version":7')],
  ])('%s under a right checksum', async (_name, change) => {
    const file = Buffer.from(change(readFileSync(backend.site.paths.dataset(manifest.version), 'utf8')));
    const sha256 = createHash('sha256').update(file).digest('hex');
    const described = Buffer.from(JSON.stringify({ ...manifest, sha256, bytes: file.length }));
    backend.next(
      META,
      altered(() => described),
    );
    backend.next(
      FILE,
      altered(() => file),
    );
    const app = await launch();
    expect(await updateNow(app)).toBe('invalid');
    expect(app.stationIds()).toEqual(idsOf(OLD));
    expect(await updateNow(app)).toBe('updated');
  });
});

describe('storing', () => {
  const onceStationsAreWritten = (action) =>
    (phone.beforeSql = (sql) => /INTO dataset_meta/.test(sql) && action());

  test('a disk that fills during the download is named as the cause', async () => {
    const app = await launch();
    phone.diskFull = true;
    expect(await updateNow(app)).toBe('notStored');
    await expectHeld(app, OLD);
  });

  test('a disk that fills during the transaction leaves the old stations', async () => {
    const app = await launch();
    phone.beforeSql = (sql) => (phone.diskFull ||= sql === 'BEGIN');
    expect(await updateNow(app)).toBe('notStored');
    Object.assign(phone, { diskFull: false, beforeSql() {} });
    await expectHeld(app, OLD);
  });

  test('a failure halfway leaves the old stations, and a report queued meanwhile is kept', async () => {
    const app = await launch();
    let queuing;
    onceStationsAreWritten(() => {
      queuing = app.queueReport(report(), 'Old');
      throw new Error('disk I/O error');
    });
    expect(await updateNow(app)).toBe('notStored');
    expect(await queuing).toBe(true);
    await expectHeld(app, OLD);
    expect((await launch()).reports()).toHaveLength(1);
  });

  test('a kill halfway leaves the old stations, and the update is made at the next launch', async () => {
    const first = await launch();
    const running = phone.process;
    onceStationsAreWritten(kill);
    void first.updateNow();
    await until(() => phone.process !== running);
    phone.beforeSql = () => {};
    const app = await launch();
    expect(app.stationIds()).toEqual(idsOf(OLD));
    connect('WIFI');
    await until(() => app.update().outcome === 'updated');
    await expectHeld(app, NEW);
  });
});

describe('the automatic check', () => {
  async function checksAfterLaunch() {
    await (await launch()).updateIfDue();
    return backend.requests(META).length;
  }

  test('is made at most once in 24 hours', async () => {
    phone.network = 'WIFI';
    expect(await checksAfterLaunch()).toBe(1);
    jest.setSystemTime(Date.now() + 24 * HOUR - 1);
    expect(await checksAfterLaunch()).toBe(1);
    jest.setSystemTime(Date.now() + 1);
    bringToFront();
    await until(() => backend.requests(META).length === 2);
  });

  test('is not held up by a check that a wrong clock dated ahead', async () => {
    phone.network = 'WIFI';
    await checksAfterLaunch();
    jest.setSystemTime(Date.now() - 100 * HOUR);
    expect(await checksAfterLaunch()).toBe(2);
  });

  test('uses a mobile network only when the driver allows it', async () => {
    const app = await launch();
    await app.updateIfDue();
    expect(backend.log).toEqual([]);
    app.preferenceStore.setState({ autoUpdate: 'any' });
    await app.updateIfDue();
    expect(app.update().outcome).toBe('updated');
  });

  test.each([
    ['an error', refused(500)],
    ["a portal's page", altered(() => Buffer.from('<html>Sign in</html>'))],
    ['silence', never],
  ])('does not count when the answer is %s', async (_name, way) => {
    const app = await launch();
    backend.next(META, way);
    connect('WIFI');
    await until(() => backend.log.length === 1);
    await wait(15_000);
    await until(() => app.update().outcome === 'unreachable');
    await app.updateIfDue();
    expect(app.update().outcome).toBe('updated');
  });
});
