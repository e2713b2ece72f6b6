import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from 'geojson';

import { EARTH_RADIUS_KM, RADIANS } from '../../domain/geo';
import type { LatLon } from '../../domain/geo';
import { hasPromotion } from '../../domain/station';
import type { PricedStation } from '../../domain/station';
import { priceTag } from './priceTag';
import type { MapCanvasProps } from './types';
import { toLngLat } from './viewport';

const CIRCLE_CORNERS = 128;

const collect = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });

function shape(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

function point(at: LatLon, properties: GeoJsonProperties): Feature {
  return shape({ type: 'Point', coordinates: toLngLat(at) }, properties);
}

/**
 * Turns stations into features, each only once, so that a change of filter costs little. A property is left out
 * where it does not apply, which keeps thousands of features small.
 */
export function stationFeatures(
  priceOf: MapCanvasProps['priceOf'],
): (stations: readonly PricedStation[]) => FeatureCollection {
  const tags = new Map<string, GeoJsonProperties>();
  const features = new WeakMap<PricedStation, Feature>();

  function featureOf(station: PricedStation): Feature {
    const properties: GeoJsonProperties = { id: station.id, status: station.status };
    if (station.open24h) properties.open24h = true;
    if (hasPromotion(station)) properties.promotion = true;
    const price = priceOf(station);
    if (price) {
      const key = `${price.old}${price.text}`;
      if (!tags.has(key)) tags.set(key, priceTag(price));
      Object.assign(properties, tags.get(key));
    }
    const feature = point(station, properties);
    features.set(station, feature);
    return feature;
  }
  return (stations) => collect(stations.map((station) => features.get(station) ?? featureOf(station)));
}

/** The place at a distance and a bearing (in radians) from the centre, on the sphere. */
function travel(center: LatLon, km: number, bearing: number): Position {
  const [angle, lat] = [km / EARTH_RADIUS_KM, center.lat * RADIANS];
  const sinLat = Math.sin(lat) * Math.cos(angle) + Math.cos(lat) * Math.sin(angle) * Math.cos(bearing);
  const east = Math.sin(bearing) * Math.sin(angle) * Math.cos(lat);
  const turn = Math.atan2(east, Math.cos(angle) - Math.sin(lat) * sinLat);
  return [center.lon + turn / RADIANS, Math.asin(sinLat) / RADIANS];
}

export function circleFeatures(circle: MapCanvasProps['circle']): FeatureCollection {
  if (!circle) return collect([]);
  const ring = Array.from({ length: CIRCLE_CORNERS }, (_, corner) =>
    travel(circle.center, circle.radiusKm, (-2 * Math.PI * corner) / CIRCLE_CORNERS),
  );
  return collect([shape({ type: 'Polygon', coordinates: [[...ring, ring[0]]] })]);
}

export function routeFeatures(line: Position[] | undefined): FeatureCollection {
  return collect(line && line.length > 1 ? [shape({ type: 'LineString', coordinates: line })] : []);
}

function stopImage(index: number, count: number): string {
  if (index === 0) return 'stop-start';
  return index === count - 1 ? 'stop-end' : `stop-${index}`;
}

/** The circle's centre, the route's stops and the device, from bottom to top. */
export function markFeatures({
  circle,
  route,
  device,
}: Pick<MapCanvasProps, 'circle' | 'route' | 'device'>): FeatureCollection {
  const centreIsDevice = circle?.center.lat === device?.lat && circle?.center.lon === device?.lon;
  return collect([
    ...(circle && !centreIsDevice ? [point(circle.center, { image: 'centre' })] : []),
    ...(route?.stops.map((stop, index, all) => point(stop, { image: stopImage(index, all.length) })) ?? []),
    ...(device ? [point(device, { image: 'device' })] : []),
  ]);
}
