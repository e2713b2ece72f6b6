import { expect, test } from '@jest/globals';

import { assembleFiles, gpx, ministryFiles } from './fixtures';

/** A latitude so many metres north of the first station. */
const north = (metres) => 44.42 + metres / 111_195;
const listed = (id, metres) =>
  `${id}|Gestore|Marca|Autostradale|Area ${id}|A14, Km. 37, dir. Nord||BO|${north(metres)}|11.59`;
const priced = (id) => `${id}|Metano|1.5|1|20/08/2026 12:00:00`;
const mapped = (id, metres) => [
  north(metres),
  11.59,
  `fuel:cng=yes; name=Mapped; opening_hours=24/7; payment:dkv=yes; id=node/${id}`,
];

const MINISTRY = ministryFiles([listed(1, 0)], [priced(1)]);
const BOTH = { ...MINISTRY, 'osm/italy-fuel.gpx': gpx(mapped(9, 140)) };
const corrected = (...tables) =>
  assembleFiles({ ...BOTH, ...Object.fromEntries(tables.map((table, i) => [`tables/${i}.csv`, table])) });

test('sources within 150 m merge field by field, under the id of the higher one', () => {
  expect(assembleFiles(BOTH).stations).toMatchObject([
    {
      id: 'mimit-1',
      name: 'Area 1',
      lat: 44.42,
      open24h: true,
      fuelCards: ['DKV'],
      sources: ['mimit', 'osm'],
    },
  ]);
  expect(assembleFiles({ ...MINISTRY, 'osm/italy-fuel.gpx': gpx(mapped(9, 160)) }).stations).toHaveLength(2);
});

test('opposite carriageways stay apart, and each takes its closest partner', () => {
  const { stations } = assembleFiles({
    ...ministryFiles([listed(1, 0), listed(2, 100)], [priced(1), priced(2)]),
    'osm/italy-fuel.gpx': gpx(mapped(8, 60), mapped(9, 110), mapped(7, 240)),
  });
  expect(stations.map(({ id, sources }) => [id, sources.join()])).toEqual([
    ['mimit-1', 'mimit,osm'],
    ['mimit-2', 'mimit,osm'],
    ['osm-node-7', 'osm'],
  ]);
});

test("the operator's station gives the id, and the newest price wins whoever has it", () => {
  const table = (date) =>
    `id,name,countryCode,lat,lon,price_CNG_H,priceReportedAt\nOWN,Ours,IT,44.42,11.59,1.4,${date}`;
  expect(corrected(table('2026-08-01')).stations).toMatchObject([
    { id: 'OWN', name: 'Ours', motorway: 'A14', prices: [{ stationId: 'OWN', amount: 1.5 }] },
  ]);
  expect(corrected(table('2026-08-25')).prices).toMatchObject([{ amount: 1.4 }]);
});

test.each(['mimit-1', 'osm-node-9'])('a partial row for %s corrects the station and keeps the rest', (id) => {
  const { stations, generatedAt, problems } = corrected(
    `id,status,statusUpdatedAt,promotion_it\n${id},Broken,2026-09-01,Caffè`,
  );
  const date = '2026-09-01T00:00:00.000Z';
  expect([problems, generatedAt]).toEqual([[], date]);
  expect(stations).toEqual([
    {
      ...assembleFiles(BOTH).stations[0],
      status: 'broken',
      statusUpdatedAt: date,
      updatedAt: date,
      promotion: { it: 'Caffè' },
      sources: ['operator', 'mimit', 'osm'],
    },
  ]);
});

test('a moved station keeps the partner at its old position', () => {
  expect(corrected('id,lat,lon\nmimit-1,44.43,11.6').stations).toMatchObject([{ lat: 44.43, open24h: true }]);
});

test('of two corrections the newer wins, whichever file it is in', () => {
  const [older, newer] = ['broken,2026-09-01', 'working,2026-09-02'].map(
    (cells) => `id,status,statusUpdatedAt\nmimit-1,${cells}`,
  );
  expect(corrected(older, newer).stations).toMatchObject([{ status: 'working' }]);
  expect(corrected(newer, older).stations).toMatchObject([{ status: 'working' }]);
});

test('a promotion is replaced as a whole, an empty cell leaves it, and "none" ends it', () => {
  const running =
    'id,name,countryCode,lat,lon,promotion_en,promotion_de\nOWN,Ours,IT,44.42,11.59,Coffee,Kaffee';
  const after = (cell) => corrected(`id,promotion_en\nOWN,${cell}`, running).stations[0].promotion;
  expect(after('Tea')).toEqual({ en: 'Tea' });
  expect(after('')).toEqual({ de: 'Kaffee', en: 'Coffee' });
  expect(after('None')).toBeNull();
});

test('"none" clears a fact and all that hangs on it', () => {
  const [station] = corrected(
    'id,motorway,openingHours,price_CNG_H,street,fuelCards\nmimit-1,none,none,none,none,none',
  ).stations;
  expect(station).toMatchObject({ motorway: null, open24h: false, prices: [], street: '', fuelCards: [] });
  expect([station.openingHours, station.motorwayKm, station.motorwayDirection]).toEqual([
    {},
    undefined,
    undefined,
  ]);
});

test('open data in the table format keeps its own credit, and merges with the GPX files', () => {
  const header = 'id,name,countryCode,lat,lon\n';
  const { stations, credits } = assembleFiles({
    'tables/spain.csv': `${header}ES-1,Gas,ES,40.4,-3.7`,
    'tables/germany-france.csv': `${header}DE-1,Gas,DE,51,13.7`,
    'osm/germany-fuel.gpx': gpx([51, 13.7, 'fuel:cng=yes; addr:street=Musterweg; id=node/1']),
  });
  expect(stations).toMatchObject([
    { id: 'DE-1', street: 'Musterweg', sources: ['osm'] },
    { id: 'ES-1', sources: ['spain'] },
  ]);
  expect(credits.map(({ id }) => id)).toEqual(['spain', 'osm', 'geonames']);
});
