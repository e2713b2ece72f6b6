import { expect, test } from '@jest/globals';

import { tapTarget } from './taps';

const feature = (lat, properties) => ({ geometry: { type: 'Point', coordinates: [9, lat] }, properties });
const tap = (features, lat, more = {}) => tapTarget(features, { at: { lat, lon: 9 }, zoom: 16, ...more });
/** Degrees of latitude per screen point, at zoom 16 and 45° north. */
const POINT = 7.586e-6;

test('a tap goes to the pin whose head is nearest, not whose tip is', () => {
  const carriageways = [feature(45, { id: 'south' }), feature(45 + 40 * POINT, { id: 'north' })];
  expect(tap(carriageways, 45 + 35 * POINT)).toEqual({ stationId: 'south' });
  expect(tap(carriageways, 45 + 50 * POINT)).toEqual({ stationId: 'north' });
});

test('pins on one spot take turns', () => {
  const stack = ['b', 'a', 'c', 'a'].map((id) => feature(45, { id }));
  expect(['a', 'b', 'c'].map((selectedId) => tap(stack, 45, { selectedId }).stationId)).toEqual([
    'b',
    'c',
    'a',
  ]);
});

test('a cluster opens, also from under the selected pin', () => {
  const features = [feature(45, { id: 'a' }), feature(45, { cluster_id: 7 })];
  expect(tap(features, 45 + 26 * POINT, { selectedId: 'a' })).toEqual({
    clusterId: 7,
    center: { lat: 45, lon: 9 },
  });
});

test('a tap near nothing has no target', () => {
  expect(tap([], 45)).toBeNull();
});
