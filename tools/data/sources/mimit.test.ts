import { expect, test } from '@jest/globals';

import { assembleFiles, ministryFiles } from '../fixtures';

const row = ({ name = 'PROVA', address = 'VIA FINTA 2 47121', brand = 'Marca' } = {}) =>
  `1|ESEMPIO S.R.L.|${brand}|Stradale|${name}|${address}|FORLI'|FC|44.22|12.04`;
const PRICE = '1|Metano|1.479|0|20/08/2026 20:30:14';
const build = (stations, prices = [PRICE]) => assembleFiles(ministryFiles(stations, prices));

test('a register row and its price become a station', () => {
  const { stations, generatedAt, problems } = build([row({ brand: 'Pompe Bianche' })]);
  expect(problems).toEqual([]);
  expect(generatedAt).toBe('2026-08-21T06:00:00.000Z');
  expect(stations).toMatchObject([
    {
      id: 'mimit-1',
      name: 'Prova',
      operator: 'Esempio S.R.L.',
      street: 'Via Finta 2',
      postalCode: '47121',
      city: 'Forlì',
      gasQualities: ['H'],
      prices: [{ gasType: 'CNG_H', amount: 1.479, currency: 'EUR', reportedAt: '2026-08-20T18:30:14.000Z' }],
    },
  ]);
});

test.each([
  [{ name: 'PROVA | example.invalid' }, { name: 'Prova', street: 'Via Finta 2' }],
  [{ name: 'PV 12345' }, { name: 'Marca Forlì' }],
  [{ name: '12345\tCENTRO' }, { name: 'Marca Centro' }],
  [{ address: "VIA VIA FINTA 9 47121, FORLI' (FC) 9 47121" }, { street: 'Via Finta 9', postalCode: '47121' }],
  [{ address: "VIA FINTA SNC 47121, FORLI' (FC) " }, { street: 'Via Finta', postalCode: '47121' }],
  [{ address: 'via finta 3, 47121 - -' }, { street: 'Via Finta 3', postalCode: '47121' }],
  [{ address: 'VIA FINTA 1131 ' }, { street: 'Via Finta 1131', postalCode: '' }],
  [
    { address: 'Autostrada A14 BOLOGNA-TARANTO,  Km. 80+500, dir. sud - 47121' },
    { motorway: 'A14', motorwayKm: 80.5, motorwayDirection: 'Sud', postalCode: '47121' },
  ],
])('%j', (cells, expected) => expect(build([row(cells)]).stations).toMatchObject([expected]));

test('the newest price wins, self-service on a tie, and winter time is an hour from UTC', () => {
  const prices = [
    '1|Metano|1.9|1|01/02/2026 10:00:00',
    '1|Metano|1.6|0|02/02/2026 10:00:00',
    '1|Metano|1.5|1|02/02/2026 10:00:00',
    '1|Metano|1.7|0|02/02/2026 10:00:00',
  ];
  expect(build([row()], prices).prices).toMatchObject([
    { amount: 1.5, reportedAt: '2026-02-02T09:00:00.000Z' },
  ]);
});

test('L-GNC names no gas quality, LNG is left out, and a price with no station is reported', () => {
  const prices = [
    PRICE.replace('Metano', 'L-GNC'),
    PRICE.replace('1|Metano', '2|GNL'),
    PRICE.replace('1', '3'),
  ];
  const { stations, problems } = build([row(), row().replace('1', '2')], prices);
  expect(stations).toMatchObject([{ id: 'mimit-1', gasQualities: [], prices: [{ gasType: 'LCNG' }] }]);
  expect(problems).toEqual([expect.stringContaining('prezzo_alle_8.csv:5: station 3 is not in')]);
});

test('a position far from its town is reported, and the station is kept', () => {
  const { stations, problems } = build([row().replace('44.22', '43.22')]);
  expect(stations).toHaveLength(1);
  expect(problems).toEqual([expect.stringContaining('attivi.csv:3: Forlì is 111 km away')]);
  expect(stations[0].positionInDoubt).toBeUndefined();
});

test('a position inside another large city is marked for drivers, until a correction moves it', () => {
  const files = ministryFiles([row().replace('44.22|12.04', '45.47|9.2')], [PRICE]);
  expect(assembleFiles(files).stations).toMatchObject([{ city: 'Forlì', positionInDoubt: true }]);
  const correction = { 'tables/fix.csv': 'id,lat,lon\nmimit-1,44.22,12.04\n' };
  const [moved] = assembleFiles({ ...files, ...correction }).stations;
  expect([moved.lat, moved.positionInDoubt]).toEqual([44.22, undefined]);
});

test('files that a spreadsheet saved with semicolons give the same dataset', () => {
  const files = ministryFiles([row()], [PRICE]);
  const saved = Object.entries(files).map(([name, text]) => [
    name,
    text
      .replaceAll('|', ';')
      .replace(/(\d)\.(\d)/g, '$1,$2')
      .replaceAll('\n', ';\r\n'),
  ]);
  expect(assembleFiles(Object.fromEntries(saved))).toEqual(assembleFiles(files));
});

test('half of the pair, or a pair with no CNG, stops the build', () => {
  const [register] = Object.entries(ministryFiles([row()], [PRICE]));
  expect(() => assembleFiles(Object.fromEntries([register]))).toThrow(
    "needs the ministry's prezzo_alle_8.csv",
  );
  expect(() => build([row()], [])).toThrow('gives no CNG station');
});
