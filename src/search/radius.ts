import KDBush from 'kdbush';

import { boundsAround, distanceKm } from '../domain/geo';
import type { LatLon } from '../domain/geo';
import type { PricedStation } from '../domain/station';

/** The stations within a distance of a point, in no order. */
export type RadiusIndex<T = PricedStation> = (
  center: LatLon,
  radiusKm: number,
) => { station: T; distanceKm: number }[];

/** Keeps a station that lies exactly on the circle inside the box, whatever the rounding. */
const MARGIN_KM = 0.001;

export function createRadiusIndex<T extends LatLon>(stations: readonly T[]): RadiusIndex<T> {
  const tree = new KDBush(stations.length, 16);
  for (const { lon, lat } of stations) tree.add(lon, lat);
  tree.finish();

  return (center, radiusKm) => {
    const hits: ReturnType<RadiusIndex<T>> = [];
    for (const at of tree.range(...boundsAround(center, radiusKm + MARGIN_KM))) {
      const km = distanceKm(center, stations[at]);
      if (km <= radiusKm) hits.push({ station: stations[at], distanceKm: km });
    }
    return hits;
  };
}
