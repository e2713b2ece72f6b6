import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { fromLngLat, project, uncoveredCenter, viewFor } from './viewport';

const frame = { width: 390, height: 800, covered: { top: 60, bottom: 340 } };

function onScreen(place, view) {
  const [at, middle] = [project(place, view.zoom), project(view.center, view.zoom)];
  return { x: frame.width / 2 + at.x - middle.x, y: frame.height / 2 + at.y - middle.y };
}

test('the projection is Web Mercator with 512-point tiles', () => {
  expect(project({ lat: 0, lon: 0 }, 0)).toEqual({ x: 256, y: 256 });
  const { x, y } = project({ lat: 66.51326044, lon: 90 }, 1);
  expect([x, Math.round(y)]).toEqual([768, 256]);
});

test('a centre lands in the middle of the uncovered part, and is read back from there', () => {
  const milan = { lat: 45.46, lon: 9.19 };
  const view = viewFor({ center: milan }, frame, 12);
  expect(view.zoom).toBe(12);
  expect(onScreen(milan, view).y).toBeCloseTo(260);
  expect(uncoveredCenter(view, frame).lat).toBeCloseTo(milan.lat, 9);
});

test('fitted bounds lie inside the uncovered part', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(degrees(-10, 30), degrees(35, 60), degrees(0, 20), degrees(0, 10), (lon, lat, wide, high) => {
      const view = viewFor({ bounds: [lon, lat, lon + wide, lat + high] }, frame);
      const [a, b] = [onScreen({ lat: lat + high, lon }, view), onScreen({ lat, lon: lon + wide }, view)];
      expect(a.x > 0 && b.x < 390 && a.y > 60 && b.y < 460).toBe(true);
    }),
  );
});

test('bounds around one station, the poles, or a fully covered map give a usable view', () => {
  expect(viewFor({ bounds: [9, 45, 9, 45] }, frame).zoom).toBe(14);
  expect(viewFor({ bounds: [-180, -90, 180, 90] }, frame).zoom).toBe(1.5);
  const { center, zoom } = viewFor(
    { bounds: [9, 45, 10, 46] },
    { ...frame, covered: { top: 400, bottom: 500 } },
  );
  expect([center.lat, center.lon, zoom].every(Number.isFinite)).toBe(true);
});

test('a longitude on a copy of the world is brought back', () => {
  expect(fromLngLat([369, 45])).toEqual({ lat: 45, lon: 9 });
});
