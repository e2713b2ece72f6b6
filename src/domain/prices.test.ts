import { expect, test } from '@jest/globals';

import { station } from '../../test/stations';
import { headlinePrice, isOldPrice, stationCurrency } from './prices';

const NOW = new Date('2027-01-31T08:00:00Z');
const OLD = '2027-01-01T07:59:59Z';

test('a price is old once it is more than 30 days old', () => {
  expect(isOldPrice({ reportedAt: '2027-01-01T08:00:00Z' }, NOW)).toBe(false);
  expect(isOldPrice({ reportedAt: OLD }, NOW)).toBe(true);
});

const H = { gasType: 'CNG_H', amount: 1.5 };
const L = { gasType: 'CNG_L', amount: 1.2 };
const BIO = { gasType: 'BIO_CNG', amount: 1.4 };

test.each([
  ['the lowest', [H, L, BIO], [], 1.2],
  ['the lowest of the wanted quality', [H, L], ['H'], 1.5],
  ['one that names no quality', [H, L, BIO], ['H'], 1.4],
  ['a current one before a lower old one', [H, { ...L, reportedAt: OLD }], [], 1.5],
  ['an old one when there is no other', [{ ...L, reportedAt: OLD }], [], 1.2],
  ['none of an unwanted quality', [L], ['H'], undefined],
])('the headline price is %s, in any order', (_name, prices, wanted, amount) => {
  for (const ordered of [prices, [...prices].reverse()])
    expect(headlinePrice(station({ prices: ordered }), wanted, NOW)?.amount).toBe(amount);
});

test.each([
  [{ countryCode: 'CZ' }, 'CZK'],
  [{ countryCode: 'LI' }, 'CHF'],
  [{ countryCode: 'BG' }, 'EUR'],
  [{ countryCode: 'CH', prices: [H] }, 'EUR'],
])('the currency of %j is %s', (fields, currency) => {
  expect(stationCurrency(station(fields))).toBe(currency);
});
