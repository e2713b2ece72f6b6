import { beforeEach, expect, jest, test } from '@jest/globals';

import { HOUR, install, launch, MINUTE, until, wait } from '../../test/phone/app';
import { dropped, never, refused, relayedBackend } from '../../test/phone/backend';
import { connect, phone } from '../../test/phone/phone';
import { report, stationsNamed } from '../../test/phone/records';

const REPORTS = /^\/reports/;
const STATIONS = stationsNamed('OLD', 2);

const backend = relayedBackend();

beforeEach(async () => {
  await install(STATIONS);
  await backend.site.publish(STATIONS);
  phone.network = 'CELLULAR';
});

const posts = () => backend.requests(REPORTS).map(({ body }) => body);
const failNext = (count) => backend.next(REPORTS, ...Array(count).fill(refused(503)));
const settled = (app) => app.sendReports('due');

async function timesStored({ localId }) {
  return (await backend.site.exported()).filter((row) => row.localId === localId).length;
}

async function queue(app, fields) {
  const made = report(fields);
  expect(await app.queueReport(made, 'Old')).toBe(true);
  return made;
}

test('a report made offline outlives the app, uses no attempt, and goes on reconnect', async () => {
  phone.network = 'NONE';
  const first = await launch();
  const made = await queue(first, { comment: 'Pompa 2 è guasta 🚧' });
  await settled(first);
  const app = await launch();
  await wait(3 * HOUR);
  expect(app.reports()).toMatchObject([{ report: made, state: 'queued', attempts: 0 }]);
  connect('CELLULAR');
  await settled(app);
  expect(app.reports()).toMatchObject([{ state: 'sent', attempts: 1 }]);
  expect(posts()).toEqual([{ ...made, installId: app.preferences().installId }]);
  expect(await timesStored(made)).toBe(1);
  expect(app.stationStore.getState().stations).toEqual(STATIONS);
});

test('the install id is made at the first report, and kept', async () => {
  for (const expected of [null, expect.stringMatching(/^[\da-f-]{36}$/)]) {
    const app = await launch();
    expect(app.preferences().installId).toEqual(expected);
    await queue(app);
    await settled(app);
  }
  expect(posts()[1].installId).toBe(posts()[0].installId);
});

test('a report whose reply is lost is sent again and stored once', async () => {
  const app = await launch();
  backend.next(REPORTS, dropped);
  const made = await queue(app);
  await settled(app);
  expect(app.reports()).toMatchObject([{ state: 'queued', attempts: 1 }]);
  await wait(MINUTE);
  await settled(app);
  expect(app.reports()).toMatchObject([{ state: 'sent' }]);
  expect(posts()).toHaveLength(2);
  expect(await timesStored(made)).toBe(1);
});

async function sendUnanswered() {
  const app = await launch();
  backend.next(REPORTS, never);
  const made = await queue(app);
  const sending = settled(app);
  await until(() => posts().length === 1);
  expect(app.reports()).toMatchObject([{ state: 'sending' }]);
  return { app, made, sending };
}

test('a report left in "sending" goes at the next launch and is stored once', async () => {
  const { made } = await sendUnanswered();
  const app = await launch();
  await settled(app);
  expect(app.reports()).toMatchObject([{ state: 'sent' }]);
  expect(await timesStored(made)).toBe(1);
});

test('a timeout uses an attempt', async () => {
  const { app, sending } = await sendUnanswered();
  await wait(15_000);
  await sending;
  expect(app.reports()).toMatchObject([{ state: 'queued', attempts: 1 }]);
});

test('losing the connection while sending uses no attempt, even if the system still describes it', async () => {
  const { app, sending } = await sendUnanswered();
  phone.staleNetwork = 'CELLULAR';
  connect('NONE');
  await sending;
  expect(app.reports()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  expect(app.networkStore.getState().online).toBe(false);
});

test('failures are retried after 1, 5, 30 and 30 minutes, and the fifth rejects the report', async () => {
  const app = await launch();
  failNext(5);
  await queue(app);
  await settled(app);
  for (const [i, minutes] of [1, 5, 30, 30].entries()) {
    await wait(minutes * MINUTE - 1);
    await settled(app);
    expect(posts()).toHaveLength(i + 1);
    await wait(1);
    await until(() => app.reports()[0].attempts === i + 2);
  }
  await wait(2 * HOUR);
  const next = await launch();
  await settled(next);
  expect(posts()).toHaveLength(5);
  expect(next.reports()).toMatchObject([{ state: 'rejected', attempts: 5, refusal: null }]);
});

test('a launch tries a waiting report early, and failing then costs no attempt', async () => {
  const first = await launch();
  failNext(2);
  await queue(first);
  await settled(first);
  const app = await launch();
  await settled(app);
  expect(posts()).toHaveLength(2);
  expect(app.reports()).toEqual(first.reports());
  await wait(MINUTE);
  await until(() => app.reports()[0].state === 'sent');
});

test('a retry is not put off when the clock is set back', async () => {
  const app = await launch();
  failNext(1);
  await queue(app);
  await settled(app);
  jest.setSystemTime(Date.now() - 1000 * HOUR);
  await wait(MINUTE);
  await settled(app);
  expect(app.reports()).toMatchObject([{ state: 'sent' }]);
});

test('a 422 is kept with its reason, is not retried, and holds up no other report', async () => {
  const app = await launch();
  const bad = await queue(app, { stationId: 'GONE' });
  await wait(1);
  await queue(app);
  await settled(app);
  await wait(10 * MINUTE);
  await app.sendReports('all');
  expect(posts()).toHaveLength(2);
  expect(app.reports()).toMatchObject([
    { state: 'rejected', refusal: { code: 'unknownStation', message: 'This station is not listed.' } },
    { state: 'sent' },
  ]);
  await app.removeReport(bad.localId);
  expect((await launch()).reports()).toMatchObject([{ state: 'sent' }]);
});

test('three reports an hour for one station, counted across launches and quick taps', async () => {
  const first = await launch();
  const tap = (app, fields) => app.queueReport(report(fields), 'Old');
  expect(await Promise.all([1, 2, 3, 4].map(() => tap(first)))).toEqual([true, true, true, false]);
  await settled(first);
  await wait(HOUR - 1);
  const app = await launch();
  expect(await tap(app)).toBe(false);
  expect(await tap(app, { stationId: 'OLD-2' })).toBe(true);
  await wait(1);
  expect(await tap(app)).toBe(true);
  await settled(app);
  expect(app.reports().map(({ state }) => state)).toEqual(Array(5).fill('sent'));
  await wait(1);
  expect((await launch()).reports()).toHaveLength(2);
});

test('a report that cannot be stored is refused, not shown as queued', async () => {
  const app = await launch();
  phone.diskFull = true;
  await expect(app.queueReport(report(), 'x'.repeat(200_000))).rejects.toThrow('full');
  expect(app.reports()).toEqual([]);
});

test('a build with no backend keeps its reports', async () => {
  phone.backendUrl = null;
  const app = await launch();
  await queue(app);
  await settled(app);
  await wait(3 * HOUR);
  expect(app.reports()).toMatchObject([{ state: 'queued', attempts: 0 }]);
});

test('queued reports still go when a newer bundle cannot be stored', async () => {
  await queue(await launch());
  await install(stationsNamed('NEW', 200), { version: 200 });
  phone.diskFull = true;
  const app = await launch();
  expect(app.storage()).toBe('failed');
  await until(() => app.reports()[0].state === 'sent');
});
