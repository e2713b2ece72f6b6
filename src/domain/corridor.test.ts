import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { nearestFoot, placeAlong, stationsAlong } from './corridor';
import { distanceKm } from './geo';

const point = ([lon, lat]) => ({ lon, lat });
const offset = fc.integer({ min: -400, max: 400 }).map((n) => n / 1000);

/** A random walk somewhere between Sicily and the North Cape, with stations strewn around its corners. */
const scene = fc
  .record({
    start: fc.tuple(fc.integer({ min: -9, max: 30 }), fc.integer({ min: 36, max: 70 })),
    steps: fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 40 }),
    places: fc.array(fc.tuple(fc.nat(), offset, offset), { maxLength: 30 }),
    corridorKm: fc.integer({ min: 1, max: 20 }),
  })
  .map(({ start, steps, places, corridorKm }) => {
    const line = [start];
    for (const [dx, dy] of steps) line.push([line.at(-1)[0] + dx, line.at(-1)[1] + dy]);
    const stations = places.map(([i, dx, dy]) => ({
      lon: line[i % line.length][0] + dx,
      lat: line[i % line.length][1] + dy / 2,
    }));
    return { line, stations, corridorKm };
  });

test('the corridor equals testing every segment', () => {
  fc.assert(
    fc.property(scene, ({ line, stations, corridorKm }) => {
      const all = line.slice(1).map((_, i) => i);
      const expected = stations.filter((s) => distanceKm(s, nearestFoot(line, all, s)) <= corridorKm);
      const found = stationsAlong(line, stations, corridorKm);
      expect(new Set(found.map((hit) => hit.station))).toEqual(new Set(expected));
      const distances = found.map((hit) => hit.distanceKm);
      expect(distances).toEqual([...distances].sort((a, b) => a - b));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the distance to the route agrees with a haversine search along every segment', () => {
  const toSegment = (s, a, b) => {
    const at = (t) => distanceKm(s, point([a[0] + t * (b[0] - a[0]), a[1] + t * (b[1] - a[1])]));
    let [low, high] = [0, 1];
    for (let i = 0; i < 30; i++) {
      const third = (high - low) / 3;
      if (at(low + third) < at(high - third)) high -= third;
      else low += third;
    }
    return at(low);
  };
  fc.assert(
    fc.property(scene, ({ line, stations, corridorKm }) => {
      const found = new Map(
        stationsAlong(line, stations, corridorKm).map((hit) => [hit.station, hit.offRouteKm]),
      );
      for (const s of stations) {
        const exact = Math.min(...line.slice(1).map((b, i) => toSegment(s, line[i], b)));
        if (found.has(s)) expect(Math.abs(found.get(s) - exact)).toBeLessThan(0.05);
        else expect(exact).toBeGreaterThan(corridorKm - 0.05);
      }
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('the distance shown runs along the route, to the first pass of a road driven twice', () => {
  const thereAndBack = [
    [9, 45],
    [9, 46],
    [10, 46],
    [9, 46],
    [9, 45],
  ];
  const [south, east] = stationsAlong(thereAndBack, [point([9.5, 46.01]), point([9.01, 45.3])], 5);
  expect(south.distanceKm).toBeCloseTo(33.4, 1);
  expect(east.distanceKm).toBeCloseTo(149.8, 1);
  expect(east.offRouteKm).toBeCloseTo(1.1, 1);
});

test('a saved station that has moved out of the corridor keeps its place in the list', () => {
  const hits = placeAlong(
    [
      [9, 45],
      [9, 46],
    ],
    [point([9, 45.8]), point([9.5, 45.2])],
    5,
  );
  expect(hits.map((hit) => Math.round(hit.distanceKm))).toEqual([22, 89]);
});
