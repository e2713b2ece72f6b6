import { expect, test } from '@jest/globals';

import { dialUri, directionsUrl, geoUri } from './navigation';

test.each([
  [{ lat: 45.4642, lon: 9.19, name: 'Eni' }, 'geo:45.4642,9.19?q=45.4642,9.19(Eni)'],
  [{ lat: 40, lon: -3.7, name: '' }, 'geo:40,-3.7?q=40,-3.7'],
  [{ lat: 50, lon: 1e-7, name: 'A & B (Süd) #2' }, 'geo:50,0?q=50,0(A%20%26%20B%20%28S%C3%BCd%29%20%232)'],
])('%j opens as %s', (place, uri) => {
  expect(geoUri(place)).toBe(uri);
});

test.each([
  ['apple', 'https://maps.apple.com/?daddr=40.123457,-3.7&dirflg=d'],
  ['google', 'comgooglemaps://?daddr=40.123457,-3.7&directionsmode=driving'],
  ['waze', 'waze://?ll=40.123457,-3.7&navigate=yes'],
  ['osmand', 'osmandmaps://navigate?lat=40.123457&lon=-3.7'],
])('%s is given %s', (app, url) => {
  expect(directionsUrl(app, { lat: 40.1234567, lon: -3.7 })).toBe(url);
});

test.each([
  ['+39 02 0000 0000', '+390200000000'],
  ['+49 (0)511 / 000-000', '+49511000000'],
  ['0049 (0) 511 000000', '0049511000000'],
  ['(0511) 000000', '0511000000'],
  ['+39 02 000000; +39 02 000001', '+3902000000'],
  ['+39 02 000000 / +39 02 000001', '+3902000000'],
  ['02 0000000 / 02 0000001', '020000000'],
  ['02 0000000 - 333 0000001', '020000000'],
  ['Tel. 02.000.000', '02000000'],
  ['+44 20 0000 0000 ext. 12', '+442000000000'],
  ['+43 1 0000000-12', '+431000000012'],
])('%j dials %s', (phone, number) => {
  expect(dialUri(phone)).toBe(`tel:${number}`);
});
