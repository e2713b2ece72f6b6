import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { boundsAround, boundsOf, distanceKm, formatPosition } from './geo';

const at = (lat, lon) => ({ lat, lon });

test.each([
  ['no way', at(45, 9), at(45, 9), 0],
  ['a degree of latitude', at(45, 9), at(46, 9), 111.195],
  ['a degree over the date line', at(0, 179.5), at(0, -179.5), 111.195],
  ['the way over the pole', at(60, 10), at(60, -170), 6671.705],
  ['half the globe', at(45, 9), at(-45, -171), 20015.114],
])('%s', (_name, from, to, km) => {
  expect(distanceKm(from, to)).toBeCloseTo(km, 2);
});

test('the box around a circle holds every point of its edge', () => {
  const degrees = (max) => fc.integer({ min: -max * 100, max: max * 100 }).map((n) => n / 100);
  fc.assert(
    fc.property(degrees(90), degrees(180), degrees(8), degrees(20), (lat, lon, north, east) => {
      const edge = at(Math.max(-90, Math.min(90, lat + north)), ((lon + east + 540) % 360) - 180);
      const box = boundsAround(at(lat, lon), distanceKm(at(lat, lon), edge) + 0.001);
      expect(boundsOf([at(box[1], box[0]), at(box[3], box[2]), edge])).toEqual(box);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a position is written with at most five decimals', () => {
  expect(formatPosition(at(45.4642049, -9))).toBe('45.4642, -9');
  expect(formatPosition(at(50, -1e-7))).toBe('50, 0');
});
