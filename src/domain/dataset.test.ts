import { expect, test } from '@jest/globals';
import * as v from 'valibot';

import { attachPrices, DatasetSchema, isStale } from './dataset';

/** A record with most fields missing is valid. */
const STATION = { id: 'DE-1', name: 'Nord', countryCode: 'DE', lat: 52.41, lon: 9.73 };
const TIME = '2027-01-01T08:00:00Z';
const PRICE = { stationId: 'DE-1', gasType: 'CNG_H', amount: 1.2, currency: 'EUR', reportedAt: TIME };
const DATASET = {
  format: 1,
  version: 1,
  generatedAt: TIME,
  stationCount: 2,
  sample: false,
  credits: [],
  stations: [STATION, { ...STATION, id: 'DE-2' }],
  prices: [PRICE],
};
const withStation = (fields) => ({ stations: [STATION, { ...STATION, id: 'DE-2', ...fields }] });

test('missing facts stay unknown, and each price goes to its station', () => {
  const { stations, prices } = v.parse(DatasetSchema, DATASET);
  expect(attachPrices(stations, prices)).toMatchObject([
    { status: 'unknown', gasQualities: [], hoursStructured: [], prices: [{ amount: 1.2, unit: 'kg' }] },
    { id: 'DE-2', prices: [] },
  ]);
});

test.each([
  ['no stations', { stationCount: 0, stations: [], prices: [] }],
  ['a wrong count', { stationCount: 3 }],
  ['a repeated id', withStation({ id: 'DE-1' })],
  ['a latitude off the globe', withStation({ lat: 91 })],
  [
    'an hour that no clock has',
    withStation({ hoursStructured: [{ day: 1, open: '25:00', close: '08:00' }] }),
  ],
  ['a price for no station', { prices: [{ ...PRICE, stationId: 'DE-3' }] }],
  ['a price of zero', { prices: [{ ...PRICE, amount: 0 }] }],
  ['no date', { generatedAt: 'yesterday' }],
])('a dataset with %s is refused', (_name, changes) => {
  expect(v.is(DatasetSchema, { ...DATASET, ...changes })).toBe(false);
});

test('a dataset is stale once it is more than 14 days old', () => {
  expect(isStale(DATASET, new Date('2027-01-15T08:00:00Z'))).toBe(false);
  expect(isStale(DATASET, new Date('2027-01-15T08:00:01Z'))).toBe(true);
});
