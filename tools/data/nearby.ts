import type { LatLon } from '../../src/domain/geo';
import { createRadiusIndex } from '../../src/search/radius';

type FindNearby<T> = (center: LatLon, radiusKm: number) => { item: T; km: number }[];

/** Indexes points, and gives a function that lists those within a radius, the nearest first. */
export function indexPoints<T extends LatLon>(items: readonly T[]): FindNearby<T> {
  const within = createRadiusIndex(items);
  return (center, radiusKm) =>
    within(center, radiusKm)
      .map(({ station, distanceKm }) => ({ item: station, km: distanceKm }))
      .sort((a, b) => a.km - b.km);
}
