import { randomUUID } from 'node:crypto';

import { station } from '../stations';

/** Stations with the ids `PREFIX-1` and so on. */
export const stationsNamed = (prefix, count) =>
  Array.from({ length: count }, (_, i) =>
    station({ id: `${prefix}-${i + 1}`, name: `Città ${prefix} ${i + 1} ⛽`, prices: [{ amount: 1.259 }] }),
  );

export const idsOf = (stations) => stations.map(({ id }) => id);

export const report = (fields = {}) => ({
  localId: randomUUID(),
  stationId: 'OLD-1',
  gasType: 'CNG_H',
  price: 1.259,
  status: null,
  comment: null,
  createdAt: new Date().toISOString(),
  ...fields,
});

export const route = (fields = {}) => ({
  id: randomUUID(),
  name: 'To the lake',
  start: { label: 'Milano', lat: 45.46, lon: 9.19 },
  destination: { label: 'Como', lat: 45.81, lon: 9.08 },
  vias: [],
  corridorKm: 5,
  geometry: [
    [9.19, 45.46],
    [9.08, 45.81],
  ],
  distanceKm: 49.5,
  approximate: false,
  stationIds: ['OLD-1'],
  createdAt: new Date().toISOString(),
  updatedAt: new Date().toISOString(),
  ...fields,
});
