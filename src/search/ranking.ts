import { distanceKm } from '../domain/geo';
import type { LatLon } from '../domain/geo';
import { minBy } from './collections';

/** What each class of match scores. They lie so far apart that nothing lifts a match out of its class. */
export const MATCH = { exact: 0, prefix: -100, inner: -200, typo: -300, typoInPart: -400 } as const;

/** Within a class, one point is worth ten times the population. */
export function stationScore(count: number): number {
  return count === 0 ? 0 : 0.8 + 0.5 * Math.log10(count);
}

/** Ten times as far costs 2.5 points; the first few kilometres hardly count. */
export function distanceScore(km: number): number {
  return -2.5 * Math.log10(1 + km / 10);
}

export function closestTo<P extends LatLon>(point: LatLon, points: readonly P[]): P {
  return minBy(points, (other) => distanceKm(point, other));
}

/** How far the driver is from the closest of some points; 0 when the driver's position is unknown. */
export function kmToClosest(near: LatLon | null | undefined, points: readonly LatLon[]): number {
  return near ? distanceKm(near, closestTo(near, points)) : 0;
}

/** The one of some points that lies most central. Unlike their mean, it is a real place. */
export function middleOf(points: readonly LatLon[]): LatLon {
  const mean = { lat: 0, lon: 0 };
  for (const { lat, lon } of points) {
    mean.lat += lat / points.length;
    mean.lon += lon / points.length;
  }
  const { lat, lon } = closestTo(mean, points);
  return { lat, lon };
}

export function best<T extends { score: number }>(scored: T[], limit: number): T[] {
  return scored.sort((a, b) => b.score - a.score).slice(0, limit);
}
