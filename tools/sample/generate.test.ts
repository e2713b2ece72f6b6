import { expect, test } from '@jest/globals';

import { POSTAL_PATTERNS } from '../../src/domain/countries';
import { countryCurrency } from '../../src/domain/currencies';
import { isOldPrice } from '../../src/domain/prices';
import { GAS_TYPES, hasPromotion, STATUSES } from '../../src/domain/station';
import { inventPostalCode } from './address';
import { generateSample } from './generate';
import { seededRandom } from './random';

const now = new Date('2027-01-04T00:00:00Z');
const distinct = (items) => [...new Set(items)].sort();

test('a seed fixes the sample', () => {
  expect(generateSample({ count: 50, now })).toEqual(generateSample({ count: 50, now }));
  expect(generateSample({ count: 50, now, seed: 2 })).not.toEqual(generateSample({ count: 50, now }));
});

test('even a small sample has every status, badge, gas type and price age', () => {
  const { stations, prices } = generateSample({ count: 20, now });
  expect(distinct(stations.map((station) => station.status))).toEqual(distinct(STATUSES));
  expect(distinct(stations.map((station) => station.open24h))).toEqual([false, true]);
  expect(distinct(stations.map(hasPromotion))).toEqual([false, true]);
  expect(distinct(prices.map((price) => price.gasType))).toEqual(distinct(GAS_TYPES));
  expect(distinct(prices.map((price) => isOldPrice(price, now)))).toEqual([false, true]);
  expect(distinct(prices.map((price) => price.stationId)).length).toBeLessThan(20);
});

test('the default sample spans Europe, says that it is invented, and uses local currencies', () => {
  const { stations, prices } = generateSample({ now });
  const countries = new Map(stations.map((station) => [station.id, station.countryCode]));
  expect(countries.size).toBe(3000);
  expect(distinct(countries.values()).length).toBeGreaterThanOrEqual(33);
  expect(stations.filter(({ name }) => !name.startsWith('Sample '))).toEqual([]);
  expect(stations.filter(({ phone }) => phone && !/^\+44 20 7946 0\d{3}$/.test(phone))).toEqual([]);
  expect(prices.filter((p) => p.currency !== countryCurrency(countries.get(p.stationId)))).toEqual([]);
});

test("postal codes have their country's shape", () => {
  for (const [countryCode, pattern] of Object.entries(POSTAL_PATTERNS))
    expect(inventPostalCode({ id: 7, countryCode }, seededRandom(1))).toMatch(new RegExp(`^${pattern}$`));
});
