import Flatbush from 'flatbush';

import { boundsAround, distanceKm, RADIANS } from './geo';
import type { LatLon } from './geo';
import type { RouteLine } from './routing';

type Line = RouteLine['geometry'];

export interface OnRoute<T> {
  station: T;
  /** Along the route, from its start to the point nearest the station. */
  distanceKm: number;
  /** From that point to the station. */
  offRouteKm: number;
}

/** The point of a line nearest to a place: its segment, and how far along that segment it lies, from 0 to 1. */
interface Foot extends LatLon {
  segment: number;
  share: number;
}

/**
 * Tests the given segments, in a plane scaled for the place's own latitude, which is true close to the place.
 * Where the line passes a point twice, the first pass wins.
 */
export function nearestFoot(line: Line, segments: readonly number[], place: LatLon): Foot | null {
  const scale = Math.cos(place.lat * RADIANS);
  let best: Foot | null = null;
  let bestSquare = Infinity;
  for (let i = 0; i < segments.length; i++) {
    const segment = segments[i];
    const from = line[segment];
    const to = line[segment + 1];
    const x = (from[0] - place.lon) * scale;
    const y = from[1] - place.lat;
    const dx = (to[0] - from[0]) * scale;
    const dy = to[1] - from[1];
    const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    // Rounded to about a square metre, so that two passes along one road tie.
    const square = Math.round(((x + share * dx) ** 2 + (y + share * dy) ** 2) * 1e10);
    if (square < bestSquare || (square === bestSquare && best && segment < best.segment)) {
      bestSquare = square;
      best = { segment, share, lon: from[0] + share * (to[0] - from[0]), lat: from[1] + share * dy };
    }
  }
  return best;
}

/** The stations within `corridorKm` of the line, in the order in which it passes them. */
export function stationsAlong<T extends LatLon>(
  line: Line,
  stations: readonly T[],
  corridorKm: number,
): OnRoute<T>[] {
  const index = new Flatbush(line.length - 1);
  const startKm = [0];
  for (let i = 1; i < line.length; i++) {
    const from = { lon: line[i - 1][0], lat: line[i - 1][1] };
    const to = { lon: line[i][0], lat: line[i][1] };
    index.add(
      Math.min(from.lon, to.lon),
      Math.min(from.lat, to.lat),
      Math.max(from.lon, to.lon),
      Math.max(from.lat, to.lat),
    );
    startKm.push(startKm[i - 1] + distanceKm(from, to));
  }
  index.finish();

  const found: OnRoute<T>[] = [];
  for (const station of stations) {
    const foot = nearestFoot(line, index.search(...boundsAround(station, corridorKm)), station);
    const offRouteKm = foot ? distanceKm(station, foot) : NaN;
    if (!foot || offRouteKm > corridorKm) continue;
    const before = startKm[foot.segment];
    found.push({
      station,
      offRouteKm,
      distanceKm: before + foot.share * (startKm[foot.segment + 1] - before),
    });
  }
  return found.sort((a, b) => a.distanceKm - b.distanceKm || a.offRouteKm - b.offRouteKm);
}

/** Places each of a saved route's stations on its line, also one that an update has moved out of the corridor. */
export function placeAlong<T extends LatLon>(
  line: Line,
  stations: readonly T[],
  corridorKm: number,
): OnRoute<T>[] {
  const inside = stationsAlong(line, stations, corridorKm);
  return inside.length === stations.length ? inside : stationsAlong(line, stations, Infinity);
}
