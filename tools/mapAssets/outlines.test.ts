import { expect, test } from '@jest/globals';

import { countryOutlines } from './outlines';

const polygons = countryOutlines();

function inRing([x, y], ring) {
  const crossings = ring.slice(1).filter(([bx, by], index) => {
    const [ax, ay] = ring[index];
    return ay > y !== by > y && x < ax + ((bx - ax) * (y - ay)) / (by - ay);
  });
  return crossings.length % 2 === 1;
}

test.each([
  ['Milan', [9.19, 45.46], true],
  ['Mallorca', [2.95, 39.62], true],
  ['Moscow', [37.6, 55.75], true],
  ['the Adriatic', [15.5, 42.8], false],
  ['the Norwegian Sea', [2, 67], false],
])('%s is drawn as land or water', (_, place, isLand) => {
  expect(polygons.some(([outer]) => inRing(place, outer))).toBe(isLand);
});

test('every ring is closed, and no edge crosses the map at the date line', () => {
  const faulty = polygons
    .flat()
    .filter(
      (ring) =>
        String(ring[0]) !== String(ring.at(-1)) ||
        ring.some(([x], at) => at && Math.abs(x - ring[at - 1][0]) > 90),
    );
  expect(faulty).toEqual([]);
});
