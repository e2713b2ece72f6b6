import { expect, test } from '@jest/globals';

import { formatsFor } from './formats';

const spaced = (text) => text.replace(/\s/g, ' ');

test.each([
  [0.004, '0 m'],
  [0.456, '460 m'],
  [0.996, '1,0 km'],
  [12.34, '12,3 km'],
  [99.96, '100 km'],
  [1234.5, '1.235 km'],
])('%d km reads %s in German', (km, text) => {
  expect(spaced(formatsFor('de').distance(km))).toBe(text);
});

test.each([
  ['en-GB', 1.259, 'EUR', '€1.259'],
  ['en-GB', 1.2, 'EUR', '€1.20'],
  ['it', 1.259, 'EUR', '1,259 €'],
  ['de-CH', 2.5, 'CHF', 'CHF 2.50'],
  ['fr', 39.9, 'CZK', '39,90 CZK'],
])('in %s, %d %s reads %s', (tag, amount, currency, text) => {
  expect(spaced(formatsFor(tag).money(amount, currency))).toBe(text);
});

test("dates are in the driver's language and time zone", () => {
  const iso = new Date(2027, 0, 4, 0, 5).toISOString();
  expect(formatsFor('fr').date(iso)).toBe('4 janv. 2027');
  expect(formatsFor('en-GB').dateTime(iso)).toBe('4 Jan 2027, 00:05');
});

test('a coming time has its weekday once it is a day away, and always a 24-hour clock', () => {
  const { upcoming } = formatsFor('en-US');
  const now = new Date(2027, 0, 4, 21);
  expect(upcoming(new Date(2027, 0, 5, 20, 59), now)).toBe('20:59');
  expect(upcoming(new Date(2027, 0, 5, 21), now)).toBe('Tue 21:00');
});
