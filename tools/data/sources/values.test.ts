import { expect, test } from '@jest/globals';

import { readPhone, readTimestamp } from './values';

const read = (text) => readTimestamp(text, 'date', { timeZone: 'UTC', dayFirst: false });

test.each([
  ['2026-08-02', '2026-08-02T00:00:00.000Z'],
  ['2026-08-02T08:00:00+02:00', '2026-08-02T06:00:00.000Z'],
  ['2026-08-02 8:05', '2026-08-02T08:05:00.000Z'],
  ['2.8.2026', '2026-08-02T00:00:00.000Z'],
  ['21/08/2026', '2026-08-21T00:00:00.000Z'],
  ['8/21/2026 12:30 AM', '2026-08-21T00:30:00.000Z'],
])('%s', (text, timestamp) => expect(read(text)).toBe(timestamp));

test.each([
  ['02/08/2026', 'the day or the month first'],
  ['21.08.26', 'four-digit year'],
  ['2026-02-30', 'not a date'],
  ['46258', 'not a date'],
])('%s is refused', (text, cause) => expect(() => read(text)).toThrow(cause));

test('a phone number is the first of a list, and never one that a spreadsheet has rounded', () => {
  expect(readPhone('+44 20 7946 0001, +44 20 7946 0002')).toBe('+44 20 7946 0001');
  expect(() => readPhone('4.42079E+11')).toThrow('not a phone number');
});
