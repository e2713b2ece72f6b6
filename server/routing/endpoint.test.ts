import { existsSync, readdirSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, test } from '@jest/globals';
import * as v from 'valibot';

import { distanceKm } from '../../src/domain/geo';
import { RouteLineSchema, RouteRefusalSchema } from '../../src/domain/routing';
import { station } from '../../test/stations';
import { dataDir } from '../../tools/shared/paths';
import { newSite, post, submission } from '../testing/site';
import { osmXml } from './osmXml';

const at = (lat, lon) => ({ lat, lon });
const [MILAN, BOLOGNA, HANNOVER] = [at(45.464, 9.19), at(44.494, 11.343), at(52.37, 9.733)];

// A road with a bend and a branch, and two roads that it does not reach: one close by, one far off.
const [WEST, BEND, NORTH, BRANCH] = [at(45, 9), at(45, 9.1), at(45.1, 9.1), at(44.95, 9.1)];
const [ISLAND, OVERSEAS] = [at(45.2, 9), at(60, 25)];
const ROADS = osmXml([
  [WEST, BEND, NORTH],
  [BEND, BRANCH],
  [ISLAND, at(45.2, 9.1)],
  [OVERSEAS, at(60, 25.1)],
]);

/** Asks for a route, and checks the answer against the schema that the app uses. */
async function route({ url }, start, destination, vias = []) {
  const { status, body } = await post(`${url}/route`, { start, destination, vias, corridorKm: 5 });
  return { status, ...v.parse(status === 200 ? RouteLineSchema : RouteRefusalSchema, body) };
}

describe('on streets', () => {
  let server;
  beforeAll(async () => {
    const site = newSite();
    site.write('data/roads/streets.osm', ROADS);
    server = await site.start();
  });

  test('the line follows the road, and a request waits for the tiles', async () => {
    expect(await route(server, WEST, NORTH)).toEqual({
      status: 200,
      geometry: [
        [9, 45],
        [9.1, 45],
        [9.1, 45.1],
      ],
      distanceKm: expect.closeTo(distanceKm(WEST, BEND) + distanceKm(BEND, NORTH), 1),
      approximate: false,
    });
  });

  test('up to five vias are visited', async () => {
    const line = await route(server, WEST, NORTH, [BRANCH, BEND, BRANCH, BEND, BEND]);
    const detour = 4 * distanceKm(BEND, BRANCH);
    expect(line.distanceKm).toBeCloseTo(distanceKm(WEST, BEND) + detour + distanceKm(BEND, NORTH), 0);
  });

  test('a stop may lie 2 km from a road and no farther', async () => {
    expect((await route(server, at(44.983, 9.02), NORTH)).status).toBe(200);
    expect(await route(server, at(44.981, 9.02), NORTH)).toMatchObject({
      status: 422,
      code: 'noRoadNearby',
      stop: 0,
    });
  });

  test.each([
    [[WEST, at(50, -20)], { code: 'noRoadNearby', stop: 1 }],
    [[WEST, at(90, 180)], { code: 'noRoadNearby', stop: 1 }],
    [[WEST, NORTH, [BEND, MILAN]], { code: 'noRoadNearby', stop: 2 }],
    [[WEST, ISLAND], { code: 'noRoadConnection' }],
    [[WEST, OVERSEAS], { code: 'noRoadConnection' }],
    [[WEST, at(-34, 151)], { code: 'tooLong' }],
  ])('%j is refused as %j', async (stops, refusal) => {
    expect(await route(server, ...stops)).toMatchObject({ status: 422, ...refusal });
  });

  test.each([{ start: at(91, 0) }, { destination: null }, { vias: Array(6).fill(BEND) }, { corridorKm: 21 }])(
    '%j is invalid',
    async (fields) => {
      const answer = await post(`${server.url}/route`, { start: WEST, destination: NORTH, ...fields });
      expect(answer).toMatchObject({ status: 422, body: { code: 'invalid' } });
    },
  );

  test('requests at once each get their own answer', async () => {
    const ends = Array.from({ length: 40 }, (_, i) => [NORTH, BRANCH, BEND][i % 3]);
    const lines = await Promise.all(ends.map((end) => route(server, WEST, end)));
    expect(lines.map(({ geometry }) => geometry.at(-1))).toEqual(ends.map(({ lon, lat }) => [lon, lat]));
  });
});

test('tiles are built once per edition of a road file, and a killed build is not used', async () => {
  const site = newSite();
  const roadFile = site.write('roads.osm', ROADS);
  const root = path.join(site.stateDir, 'tiles');
  async function tilesAfterRun() {
    const server = await site.start({ roadFile });
    expect((await route(server, WEST, NORTH)).status).toBe(200);
    await server.close();
    return readdirSync(root).map((name) => ({ name, changed: statSync(path.join(root, name)).ctimeMs }));
  }

  const first = await tilesAfterRun();
  expect(await tilesAfterRun()).toEqual(first);

  utimesSync(roadFile, 1000, 1000);
  const killed = await site.spawn({ CNG_ROADS: roadFile });
  while (!readdirSync(root).some((name) => name.includes('unfinished'))) await new Promise(setImmediate);
  await killed.stop('SIGKILL');
  const second = await tilesAfterRun();
  expect(second).toHaveLength(1);
  expect(second[0].name).not.toBe(first[0].name);
});

test('the sample gets approximate roads, until real data replaces it', async () => {
  const site = newSite();
  await site.publish([station()], { sample: true });
  const server = await site.start();
  for (const [start, destination] of [
    [MILAN, BOLOGNA],
    [HANNOVER, MILAN],
  ]) {
    const line = await route(server, start, destination);
    expect(line).toMatchObject({ status: 200, approximate: true });
    expect(line.distanceKm / distanceKm(start, destination)).toBeGreaterThan(1);
    expect(line.distanceKm / distanceKm(start, destination)).toBeLessThan(1.3);
  }
  expect(await route(server, MILAN, at(45, -20))).toMatchObject({ code: 'noRoadNearby', stop: 1 });

  await site.publish([station()]);
  expect(await route(server, MILAN, BOLOGNA)).toMatchObject({ status: 503, code: 'routingUnavailable' });
});

test.each([
  ['no road file', () => ({}), /no road file/],
  ['a missing road file', () => ({ CNG_ROADS: 'missing.osm.pbf' }), /does not exist/],
  [
    'a damaged road file',
    (site) => ({ CNG_ROADS: site.write('bad.osm.pbf', 'not roads') }),
    /could not build/,
  ],
  ['a file with no roads', (site) => ({ CNG_ROADS: site.write('empty.osm', osmXml([])) }), /could not build/],
  [
    'no Valhalla binary',
    (site) => ({
      CNG_ROADS: site.write('roads.osm', ROADS),
      // Valhalla's loader asks for the processor, and has no binary for this one.
      NODE_OPTIONS: `--require "${site.write(
        'cpu.js',
        `const os = require('os'), { arch } = os;
        os.arch = () => (new Error().stack.includes('valhallajs') ? 'mips' : arch());`,
      )}"`,
    }),
    /no working binary/,
  ],
])('with %s, /route says so and the other calls work', async (_name, environment, message) => {
  const site = newSite();
  await site.publish([station({ id: 'IT-1' })]);
  const server = await site.spawn(environment(site));
  expect(await route(server, WEST, NORTH)).toEqual({
    status: 503,
    code: 'routingUnavailable',
    message: expect.stringMatching(message),
  });
  expect((await fetch(`${server.url}/dataset/meta`)).status).toBe(200);
  expect((await post(`${server.url}/reports`, submission())).status).toBe(201);
  await server.stop();
  expect(server.output()).toMatch(message);
});

describe('on the real road files', () => {
  function testWith(name, title, body) {
    const roadFile = path.join(dataDir() ?? 'data', 'roads', name);
    if (existsSync(roadFile)) return test(title, async () => body(await newSite().start({ roadFile })));
    console.warn(`Not run, since the data folder has no roads/${name}: ${title}`);
    test.skip(title, body);
  }

  testWith('liechtenstein-2015.osm.pbf', 'Balzers to Ruggell is about 21.6 km', async (server) => {
    const line = await route(server, at(47.0667, 9.5025), at(47.238, 9.527));
    expect(line).toMatchObject({ distanceKm: expect.closeTo(21.6, 0), approximate: false });
    expect(await route(server, at(47.0667, 9.5025), at(47.27, 9.64))).toMatchObject({
      code: 'noRoadNearby',
      stop: 1,
    });
  });

  testWith(
    'europe-main-roads.osm.pbf',
    'Milan to Bologna is about 210 km, and approximate',
    async (server) => {
      expect(await route(server, MILAN, BOLOGNA)).toMatchObject({
        distanceKm: expect.closeTo(210, -1),
        approximate: true,
      });
    },
  );
});
