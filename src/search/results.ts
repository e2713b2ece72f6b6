import { keepShown } from '../domain/filters';
import type { StationFilter } from '../domain/filters';
import { distanceKm } from '../domain/geo';
import type { LatLon } from '../domain/geo';
import type { PricedStation } from '../domain/station';
import type { RadiusIndex } from './radius';
import { closestTo } from './ranking';
import type { Hit, SearchOptions, SearchResult, SearchTarget } from './types';

export const DEFAULT_RADIUS_KM = 25;
/** Distances are from the device when it is this close to the searched place. */
const DEVICE_ORIGIN_KM = 50;

const showAll: StationFilter = () => 'shown';

function originOf(target: SearchTarget, hasOwn: boolean, options: SearchOptions): SearchResult['origin'] {
  const { device, mapCenter } = options;
  const at = (kind: SearchResult['origin']['kind'], { lat, lon }: LatLon): SearchResult['origin'] => ({
    kind,
    lat,
    lon,
  });
  if (target.kind === 'motorway') {
    if (device) return at('device', device);
    if (mapCenter) return at('map', mapCenter);
  } else if (hasOwn && device && distanceKm(device, target) <= DEVICE_ORIGIN_KM) {
    return at('device', device);
  }
  return at('target', target);
}

function byDistance(a: Hit, b: Hit): number {
  return a.distanceKm - b.distanceKm || (a.station.id < b.station.id ? -1 : 1);
}

/** Lists the target's `own` stations and those around it, filtered and sorted by distance. */
export function collectResult(
  target: SearchTarget,
  own: readonly PricedStation[],
  options: SearchOptions,
  stations: readonly PricedStation[],
  within: RadiusIndex,
): SearchResult {
  const { filter = showAll } = options;
  const isMotorway = target.kind === 'motorway';
  const hasOwn = isMotorway || own.length > 0;
  const origin = originOf(target, hasOwn, options);
  const { lat, lon } = isMotorway ? origin : target;
  const center = { lat, lon };
  const radiusKm = options.radiusKm ?? (isMotorway ? null : DEFAULT_RADIUS_KM);

  const hidden = { total: 0, unknown: 0 };
  const measure = (station: PricedStation): Hit => ({ station, distanceKm: distanceKm(origin, station) });
  const list = (hits: Hit[]): Hit[] => keepShown(hits, filter, hidden).sort(byDistance);
  const around = radiusKm === null ? [] : within(center, radiusKm);
  const ownSet = new Set(own);
  const first = list(hasOwn ? own.map(measure) : around);
  const nearby = hasOwn
    ? list(around.filter((hit) => !ownSet.has(hit.station)).map((hit) => measure(hit.station)))
    : [];

  const shown =
    first.length + nearby.length > 0 ? [] : stations.filter((station) => filter(station) === 'shown');
  const nearest = shown.length > 0 ? measure(closestTo(origin, shown)) : null;
  return { center, origin, radiusKm, own: hasOwn, stations: first, nearby, hidden, nearest };
}
