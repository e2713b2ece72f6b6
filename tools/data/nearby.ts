import KDBush from 'kdbush';

import { boundsAround, distanceKm } from '../../src/domain/geo';
import type { LatLon } from '../../src/domain/geo';

export type FindNearby<T> = (center: LatLon, radiusKm: number) => { item: T; km: number }[];

/** Indexes points, and gives a function that lists those within a radius, the nearest first. */
export function indexPoints<T extends LatLon>(items: readonly T[]): FindNearby<T> {
  const index = new KDBush(items.length);
  for (const { lat, lon } of items) index.add(lon, lat);
  index.finish();
  return (center, radiusKm) =>
    index
      .range(...boundsAround(center, radiusKm))
      .map((at) => ({ item: items[at], km: distanceKm(center, items[at]) }))
      .filter(({ km }) => km <= radiusKm)
      .sort((a, b) => a.km - b.km);
}
