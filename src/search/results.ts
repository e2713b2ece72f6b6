import { keepShown } from '../domain/filters';
import type { StationFilter } from '../domain/filters';
import { distanceKm, EARTH_RADIUS_KM } from '../domain/geo';
import type { LatLon } from '../domain/geo';
import { RADIUS_KM } from '../domain/radius';
import type { PricedStation } from '../domain/station';
import { minBy } from './collections';
import type { RadiusIndex } from './radius';
import type { Hit, SearchOptions, SearchResult, SearchTarget } from './types';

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

/** Widens the circle until it holds a station that passes the filter. */
function nearestShown(
  origin: LatLon,
  emptyKm: number,
  filter: StationFilter,
  within: RadiusIndex,
): Hit | null {
  for (let km = 2 * Math.max(emptyKm, RADIUS_KM.initial); ; km *= 2) {
    const shown = within(origin, km).filter(({ station }) => filter(station) === 'shown');
    if (shown.length > 0) return minBy(shown, (hit) => hit.distanceKm);
    if (km > Math.PI * EARTH_RADIUS_KM) return null;
  }
}

/** Lists the target's `own` stations and those around it, filtered and sorted by distance. */
export function collectResult(
  target: SearchTarget,
  own: readonly PricedStation[],
  options: SearchOptions,
  within: RadiusIndex,
): SearchResult {
  const { filter = showAll } = options;
  const isMotorway = target.kind === 'motorway';
  const hasOwn = isMotorway || own.length > 0;
  const origin = originOf(target, hasOwn, options);
  const { lat, lon } = isMotorway ? origin : target;
  const center = { lat, lon };
  const radiusKm = options.radiusKm ?? (isMotorway ? null : RADIUS_KM.initial);

  const hidden = { total: 0, unknown: 0 };
  const measure = (station: PricedStation): Hit => ({ station, distanceKm: distanceKm(origin, station) });
  const list = (hits: Hit[]): Hit[] => keepShown(hits, filter, hidden).sort(byDistance);
  const around = radiusKm === null ? [] : within(center, radiusKm);
  const ownSet = new Set(own);
  const first = list(hasOwn ? own.map(measure) : around);
  const nearby = hasOwn
    ? list(around.filter((hit) => !ownSet.has(hit.station)).map((hit) => measure(hit.station)))
    : [];

  const isEmpty = first.length + nearby.length === 0;
  const nearest = isEmpty ? nearestShown(origin, radiusKm ?? 0, filter, within) : null;
  return { center, origin, radiusKm, own: hasOwn, stations: first, nearby, hidden, nearest };
}
