import { expect, test } from '@jest/globals';

import { station } from '../../test/stations';
import { i18n } from '.';
import { fullAddress, motorwayLine, priceAge } from './describe';
import { formatsFor } from './formats';

const t = i18n.getFixedT('en');

test.each([
  [{ street: 'Via Prova 1', postalCode: '20100', city: 'Milano' }, 'Via Prova 1, 20100 Milano, Italy'],
  [{ nearTown: "Sant'Anna" }, "near Sant'Anna, Italy (45.46, 9.19)"],
  [{ countryCode: 'ZZ' }, 'ZZ (45.46, 9.19)'],
])('the address of %j is %s', (fields, address) => {
  expect(fullAddress(t, station(fields))).toBe(address);
});

test.each([
  [{}, ''],
  [{ motorway: 'A1;E35', motorwayDirection: 'Roma', motorwayKm: 0 }, 'A1 / E35 · direction Roma · km 0'],
])('the motorway line of %j is %j', (fields, line) => {
  expect(motorwayLine(t, formatsFor('en-GB'), station(fields))).toBe(line);
});

test.each([
  [new Date(2027, 1, 11), 'today'],
  [new Date(2027, 1, 9, 23), 'yesterday'],
  [new Date(2027, 1, 3), '7 days ago'],
  [new Date(2027, 0, 1), 'old price · 40 days ago'],
])('a price of %s is from %s', (time, age) => {
  expect(priceAge(t, { reportedAt: time.toISOString() }, new Date(2027, 1, 10, 1))).toBe(age);
});
