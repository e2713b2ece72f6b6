import { expect, test } from '@jest/globals';
import { gzipSync } from 'node:zlib';

import { assembleFiles } from '../fixtures';

const HEADER = 'id,name,postalCode,countryCode,lat,lon,paymentMethods,fuelCards,price_CNG_H,priceReportedAt';
const ROW = 'DE-1,Prüfgas,01067,DE,51.05,13.73,Visa|Cash|Voucher,dkv card|uta,1.259,2026-08-21';
const CLEAN = `${HEADER}\n${ROW}\n`;
const build = (content, name = 'own.csv') => assembleFiles({ [`tables/${name}`]: content });

test('a row becomes a station with its price', () => {
  const { stations, problems, generatedAt } = build(CLEAN);
  expect(problems).toEqual([]);
  expect(generatedAt).toBe('2026-08-21T00:00:00.000Z');
  expect(stations).toMatchObject([
    {
      id: 'DE-1',
      name: 'Prüfgas',
      postalCode: '01067',
      city: '',
      nearTown: 'Dresden',
      status: 'unknown',
      gasQualities: [],
      openingHours: {},
      paymentMethods: ['credit_card', 'cash', 'Voucher'],
      fuelCards: ['DKV', 'UTA'],
      sources: ['operator'],
      prices: [{ gasType: 'CNG_H', amount: 1.259, currency: 'EUR' }],
    },
  ]);
});

test.each(
  [
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['other header spelling', `${HEADER.toUpperCase().replace('POSTALCODE', 'Postal code')}\n${ROW}`],
    ['a title row and empty rows', `Our "best stations, 2026\n\n${HEADER}\n,,,\n\n${ROW}\n,,,,,,,,,\n`],
    ['quoted and padded cells', `${HEADER}\n${ROW.split(',').map((cell) => `" ${cell} "`)}`],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['a leading zero that a spreadsheet dropped', CLEAN.replace('01067', '1067')],
    ['a local date and a euro sign', CLEAN.replace('1.259,2026-08-21', '"1,259 €",21.08.2026')],
    ['gzip', gzipSync(CLEAN), 'own.CSV.gz'],
  ].map(([form, content, name = 'own.csv']) => [form, content, name]),
)('%s gives the same dataset', (_, content, name) => expect(build(content, name)).toEqual(build(CLEAN)));

test.each([
  ['B,Bad,,DE,north,13', 'lat "north" is not a number; the row is left out'],
  ['B,Bad,,DE,13.7,51', 'outside Europe'],
  ['B,Bad,,IT,9.2,45.4', 'seem to be swapped'],
  ['B,Bad,,DE,51,', 'lon is missing'],
  ['B,Bad,,Germany,51,13', 'countryCode "Germany"'],
  [',Bad,,DE,51,13', 'the id is missing'],
  ['B,Bad,,DE,51,13,,,1,259,2026-08-21', 'the row has 11 cells and the header 10'],
  ['B,Bad', 'no station has the id B, and a new one needs countryCode, lat, lon'],
  ['DE-1,Elsewhere,,DE,52,13', 'line 2 has the id DE-1 for another place'],
  [`B,${'x'.repeat(1001)},,DE,51,13`, 'longer than 1000 characters'],
])('bad row %#: reported with its file and line, and the rest is built', (row, cause) => {
  const { stations, problems } = build(`${HEADER}\n${ROW.replace('Prüfgas', '"Two\r\nlines"')}\n\n${row}`);
  expect(stations.map(({ name }) => name)).toEqual(['Two lines']);
  expect(problems).toEqual([expect.stringMatching(/^stations\/tables\/own\.csv:5: /)]);
  expect(problems[0]).toContain(cause);
});

test.each([
  ['1.259', '1259', '1259 EUR is not between 0.1 and 10'],
  ['1.259', '0', '0 EUR is not between'],
  ['2026-08-21', '02/08/2026', 'the day or the month first'],
  ['2026-08-21', '2926-08-21', 'in the future'],
])('a price with %s changed to %s is reported, and its station stays', (from, to, cause) => {
  const { stations, problems } = build(CLEAN.replace(from, to));
  expect(stations).toMatchObject([{ id: 'DE-1', prices: [] }]);
  expect(problems).toEqual([expect.stringContaining(cause)]);
});

test("a price with no currency is in its country's", () => {
  const { prices } = build(
    'id,name,countryCode,lat,lon,price_BIO_CNG,updatedAt\nC,Plyn,cz,50,14.4,39.9,2026-08-21',
  );
  expect(prices).toMatchObject([{ gasType: 'BIO_CNG', amount: 39.9, currency: 'CZK' }]);
});

test('open24h widens the hours, and never narrows them', () => {
  const { stations } = build(
    'id,name,countryCode,lat,lon,open24h,openingHours\nA,Gas,DE,51,13,yes,Mo 08:00-12:00\nB,Gas,DE,52,13,FALSE,24/7',
  );
  expect(stations.map(({ open24h }) => open24h)).toEqual([true, true]);
});

test('an unknown column is named', () => {
  expect(build(CLEAN.replace('fuelCards', 'fuelCrads')).problems).toEqual([
    'stations/tables/own.csv:1: the column "fuelCrads" is not known; it is left out',
  ]);
});

test.each([
  ['own.csv: has no header', '', 'own.csv'],
  ['own.csv:1: has two columns for lat', 'id,lat,Latitude', 'own.csv'],
  ['own.csv:3: has a quotation mark', `${CLEAN}B,"Open`, 'own.csv'],
  ['own.csv: is not UTF-8', Buffer.from(CLEAN, 'latin1'), 'own.csv'],
  ['own.csv.gz: is not a whole gzip file', gzipSync(CLEAN).subarray(0, 60), 'own.csv.gz'],
  ['own.csv: holds more than 32 MB', Buffer.alloc(33 * 2 ** 20), 'own.csv'],
  ['own.csv.gz: holds more than 32 MB', gzipSync(Buffer.alloc(33 * 2 ** 20), { level: 1 }), 'own.csv.gz'],
])('the build stops with "%s"', (message, content, name) =>
  expect(() => build(content, name)).toThrow(message),
);
