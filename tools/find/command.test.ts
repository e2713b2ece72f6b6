import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const TABLE = `id,name,street,postalCode,city,countryCode,motorway,lat,lon
T-1,Invented North,Via Novara 1,20153,Milano,IT,A8;A9,45.5,9.19
T-2,Invented East,Via Lecco 2,20900,Monza,IT,,45.58,9.27
T-3,Invented South,Auhofstraße 3,1130,Wien,AT,,48.19,16.28
`;
const MILAN = { lat: 45.46, lon: 9.19 };

let dir, firstRun;
function find(args, input = '') {
  const env = { ...process.env, CNG_DATA_DIR: path.join(dir, 'data'), CNG_OUT_DIR: path.join(dir, 'out') };
  return spawnSync(process.execPath, ['--import', 'tsx', 'tools/find/main.ts', ...args], {
    env,
    input,
    encoding: 'utf8',
  });
}
function batch(lines) {
  const input = lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line))).join('\r\n');
  return find(['--batch'], input)
    .stdout.trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}
const ids = (stations) => stations.map((station) => station.id);

beforeAll(() => {
  dir = mkdtempSync(path.join(tmpdir(), 'cng-find-'));
  mkdirSync(path.join(dir, 'data/stations/tables'), { recursive: true });
  writeFileSync(path.join(dir, 'data/stations/tables/invented.csv'), TABLE);
  firstRun = find(['--info']);
});
afterAll(() => rmSync(dir, { recursive: true }));

describe('find', () => {
  it('builds missing data first, and keeps standard output for the answer', () => {
    expect(JSON.parse(firstRun.stdout)).toEqual({
      version: expect.any(Number),
      generatedAt: expect.any(String),
      stationCount: 3,
      countryCount: 2,
      sample: false,
    });
  });

  it('prints a table', () => {
    expect(find(['city', 'Mailand']).stdout).toMatch(
      /^Mailand \(Milano, IT\).*Invented North.*Nearby.*Invented East/s,
    );
  });

  it('fails with the cause of a bad position', () => {
    expect(find(['position', '95, 9'])).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/latitude/),
    });
  });

  it('answers every mode in a batch', () => {
    const answers = batch([
      { mode: 'radius', from: MILAN, radiusKm: 10 },
      { mode: 'city', text: 'milan' },
      { mode: 'postal', text: 'I-20900' },
      { mode: 'street', text: 'Auhofstr.', country: 'at' },
      { mode: 'motorway', text: 'a 9', from: MILAN },
      { mode: 'position', text: '45,46 9,19' },
      { mode: 'city', text: '%' },
    ]);
    expect(answers.map(({ stations, nearby, error }) => [ids(stations), ids(nearby), error])).toEqual([
      [['T-1'], [], null],
      [['T-1'], ['T-2'], null],
      [['T-2'], ['T-1'], null],
      [['T-3'], [], null],
      [['T-1'], [], null],
      [['T-1', 'T-2'], [], null],
      [[], [], null],
    ]);
    expect(answers[0]).toMatchObject({ center: MILAN, stations: [{ distanceKm: expect.closeTo(4.45, 2) }] });
  });

  it('answers a bad line with its cause, and goes on', () => {
    const answers = batch([
      '{',
      'null',
      { mode: 'town' },
      { mode: 'radius' },
      { mode: 'radius', from: { lat: 91, lon: 0 } },
      { mode: 'position', text: '45,9' },
      { mode: 'street', text: 'x'.repeat(10_000) },
      { mode: 'position', text: '9.19, 45.46' },
    ]);
    const causes = [/JSON/, /query/, /mode/, /from/, /from\.lat/, /comma/, /too long/];
    expect(answers.map(({ error }) => error)).toEqual([
      ...causes.map((cause) => expect.stringMatching(cause)),
      null,
    ]);
    expect(answers[7]).toMatchObject({ center: { lat: 9.19, lon: 45.46 }, swapped: MILAN });
  });
});
