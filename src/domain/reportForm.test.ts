import { expect, test } from '@jest/globals';

import { readReportForm } from './reportForm';

const FORM = { gasType: 'CNG_H', price: '', status: null, comment: '' };

function read(price, currency = 'EUR') {
  const content = readReportForm({ ...FORM, price }, currency);
  return content.price ?? content;
}

test.each([
  '1,259',
  '1.259',
  ' 1.259 ',
  '01,2590',
  '1, 259',
  '€1,259',
  '1,259 €',
  '1,259\u00a0€/kg',
  '1,259 € / Kg',
  'EUR 1.259',
  '1,259 euro',
  '1,259 euros',
  '1€259',
  '1,25⁹',
])('%j is 1.259 euros', (text) => {
  expect(read(text)).toBe(1.259);
});

test.each([
  [',99', 'EUR', 0.99],
  ['2', 'EUR', 2],
  ['2,', 'EUR', 2],
  ['2,-', 'EUR', 2],
  ['10.000', 'EUR', 10],
  ['Fr. 2.50', 'CHF', 2.5],
  ['39,90 Kč', 'CZK', 39.9],
  ['39,- Kč', 'CZK', 39],
  ['25:90 kr.', 'SEK', 25.9],
  ['1 250 Ft', 'HUF', 1250],
  ['649,9', 'HUF', 649.9],
])('%j in %s is %d', (text, currency, price) => {
  expect(read(text, currency)).toBe(price);
});

test.each([
  ['', 'EUR', 'nothingReported'],
  ['  ', 'EUR', 'nothingReported'],
  ['0,00', 'EUR', 'priceNotPositive'],
  ['-1,5', 'EUR', 'priceNotPositive'],
  ['1259', 'EUR', 'priceTooHigh'],
  ['1.250', 'HUF', 'priceAmbiguous'],
  ...[
    ',',
    '€',
    'cheap',
    '1,2,5',
    '1.259,00',
    '1 25',
    '1e3',
    '1-2',
    '1,5-',
    'l,25',
    '1,2O',
    'O.99',
    '99 ct',
  ].map((text) => [text, 'EUR', 'priceUnreadable']),
])('%j in %s is refused as %s', (text, currency, problem) => {
  expect(read(text, currency)).toBe(problem);
});

test('a status alone is a report, and a blank comment is none', () => {
  const form = { ...FORM, status: 'limited', comment: ' \n' };
  expect(readReportForm(form, 'EUR')).toEqual({ ...form, price: null, comment: null });
});
