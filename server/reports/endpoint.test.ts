import { beforeAll, expect, test } from '@jest/globals';

import { station } from '../../test/stations';
import { newSite, post, submission } from '../testing/site';
import { openDatabase } from './database';

const STATIONS = [
  station({ id: 'IT-1' }),
  station({ id: 'IT-2' }),
  station({ id: 'CZ-1', countryCode: 'CZ' }),
];
const site = newSite();
let send;

beforeAll(async () => {
  await site.publish(STATIONS);
  const { url } = await site.start();
  send = (body, headers) => post(`${url}/reports`, body, headers);
});

const stored = async ({ localId }) => (await site.exported()).filter((row) => row.localId === localId);

test('a report is exported with its currency and without its install id', async () => {
  const report = submission({
    stationId: 'CZ-1',
    price: 39.9,
    status: 'limited',
    comment: 'Čerpadlo "2",\nzavřeno',
  });
  expect(await send(report)).toEqual({ status: 201, body: { localId: report.localId } });
  const { installId, ...fields } = report;
  expect(await stored(report)).toEqual([
    { ...fields, price: '39.9', currency: 'CZK', receivedAt: expect.stringMatching(/^\d{4}-.*Z$/) },
  ]);
});

test.each([
  [{ price: 10 }],
  [{ price: null, gasType: null, status: 'broken' }],
  [{ comment: '⛽🚗'.repeat(100) }],
  [{ createdAt: '2027-01-02T11:00:00+01:00' }],
])('%j is accepted', async (fields) => {
  expect((await send(submission(fields))).status).toBe(201);
});

test.each(["'); DROP TABLE reports /*", '007'])('the comment %j is kept whole', async (comment) => {
  const report = submission({ comment });
  await send(report);
  expect(await stored(report)).toMatchObject([{ comment }]);
});

test('half a surrogate pair is kept as the replacement character', async () => {
  const report = submission({ comment: 'cut \ud83d' });
  await send(report);
  expect(await stored(report)).toMatchObject([{ comment: 'cut \ufffd' }]);
});

test.each([
  [{ price: null }, 'nothingReported'],
  [{ price: 0 }, 'priceNotPositive'],
  [{ price: 10.001 }, 'priceTooHigh'],
  [{ price: 251, stationId: 'CZ-1' }, 'priceTooHigh'],
  [{ comment: 'x'.repeat(201) }, 'commentTooLong'],
  [{ stationId: 'IT-404' }, 'unknownStation'],
  [{ price: '1.25' }, 'invalid'],
  [{ status: 'unknown' }, 'invalid'],
  [{ installId: undefined }, 'invalid'],
  [{ createdAt: 'yesterday' }, 'invalid'],
])('%j is refused as %s and not stored', async (fields, code) => {
  const report = submission(fields);
  expect(await send(report)).toEqual({ status: 422, body: { code, message: expect.any(String) } });
  expect(await stored(report)).toEqual([]);
});

test.each(
  [
    ['cut JSON', '{"localId":'],
    ['an empty body', ''],
    ['null', 'null'],
    ['a prototype key', '{"__proto__":{}}'],
    ['an oversized body', JSON.stringify(submission({ padding: 'x'.repeat(20_000) }))],
    ['another media type', 'a=1', { 'content-type': 'application/x-www-form-urlencoded' }],
  ].map(([name, body, headers]) => ({ name, body, headers })),
)('$name is 422', async ({ body, headers }) => {
  expect(await send(body, headers)).toEqual({
    status: 422,
    body: { code: 'invalid', message: expect.any(String) },
  });
});

test('a report that arrives many times, at once and later, is stored once', async () => {
  const report = submission();
  const answers = [...(await Promise.all([1, 2, 3, 4, 5].map(() => send(report)))), await send(report)];
  expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(201));
  expect(await stored(report)).toHaveLength(1);
});

test('the hourly limit goes by install, station and createdAt, even when reports arrive at once', async () => {
  const at = (time, fields) =>
    send(submission({ installId: 'one', createdAt: `2027-01-02T${time}:00Z`, ...fields }));
  const answers = await Promise.all(['10:00', '10:10', '10:20', '10:30', '10:40'].map((time) => at(time)));
  expect(answers.map(({ body }) => body.code).filter(Boolean)).toEqual(['hourlyLimit', 'hourlyLimit']);
  expect((await at('10:30', { stationId: 'IT-2' })).status).toBe(201);
  expect((await at('10:30', { installId: 'two' })).status).toBe(201);
  expect((await at('11:40')).status).toBe(201);
});

test('stations follow the newest dataset, but a stored report stays accepted', async () => {
  const changing = newSite();
  const reports = `${(await changing.start()).url}/reports`;
  const report = submission();
  expect((await post(reports, report)).status).toBe(503);
  await changing.publish(STATIONS);
  expect((await post(reports, report)).status).toBe(201);
  await changing.publish([station({ id: 'IT-3' })]);
  expect((await post(reports, report)).status).toBe(201);
  expect((await post(reports, submission())).body.code).toBe('unknownStation');
  expect((await post(reports, submission({ stationId: 'IT-3' }))).status).toBe(201);
});

test('a write that fails is a 500, and the report can be sent again', async () => {
  const db = openDatabase(site.stateDir);
  const report = submission();
  db.exec(`CREATE TRIGGER full BEFORE INSERT ON reports BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  expect((await send(report)).status).toBe(500);
  db.exec('DROP TRIGGER full');
  db.close();
  expect((await send(report)).status).toBe(201);
  expect(await stored(report)).toHaveLength(1);
});

test('a server killed right after its 201 has the report after a restart', async () => {
  const killed = newSite();
  await killed.publish(STATIONS);
  const report = submission();
  const first = await killed.spawn();
  expect((await post(`${first.url}/reports`, report)).status).toBe(201);
  await first.stop('SIGKILL');

  const second = await killed.spawn();
  expect(await killed.exported()).toMatchObject([{ localId: report.localId }]);
  expect((await post(`${second.url}/reports`, report)).status).toBe(201);
  expect(await killed.exported()).toHaveLength(1);
});
