import { RADIANS } from '../../domain/geo';
import type { LatLon } from '../../domain/geo';
import { KM_PER_UNIT, SIZE_MASK, SIZE_PER_DECADE, UNITS_PER_DEGREE } from './townTable';
import type { TownTable } from './townTable';

/** The closest town with at least so many people, or null when there is none within `maxKm`. */
export function nearestTown(towns: TownTable, point: LatLon, maxKm: number, population = 1): number | null {
  const { lat, lon, facts } = towns;
  const y = point.lat * UNITS_PER_DEGREE;
  const x = point.lon * UNITS_PER_DEGREE;
  const narrowing = Math.cos(point.lat * RADIANS);
  const minSize = SIZE_PER_DECADE * Math.log10(population);

  let start = 0;
  for (let end = lat.length; start < end;) {
    const middle = (start + end) >> 1;
    if (lat[middle] < y) start = middle + 1;
    else end = middle;
  }

  let nearest: number | null = null;
  let reach = maxKm / KM_PER_UNIT;
  for (const step of [1, -1]) {
    // Past either end of the table the latitude is undefined, which also ends the loop.
    for (let town = step > 0 ? start : start - 1; (lat[town] - y) * step < reach; town += step) {
      if ((facts[town] & SIZE_MASK) < minSize) continue;
      const distance = Math.hypot(lat[town] - y, (lon[town] - x) * narrowing);
      if (distance < reach) {
        reach = distance;
        nearest = town;
      }
    }
  }
  return nearest;
}
