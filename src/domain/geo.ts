import * as v from 'valibot';

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const LatLonSchema = v.object({ lat: LatitudeSchema, lon: LongitudeSchema });
export type LatLon = v.InferOutput<typeof LatLonSchema>;

/** West, south, east, north, in degrees. */
export type Bounds = [number, number, number, number];

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS = Math.PI / 180;
export const EUROPE_CENTER: LatLon = { lat: 48.5, lon: 10.5 };

/** Haversine distance. */
export function distanceKm(a: LatLon, b: LatLon): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const sinLon = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const h = sinLat * sinLat + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * sinLon * sinLon;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** A box that holds the whole circle. It spans every longitude when the circle meets a pole or the date line. */
export function boundsAround({ lat, lon }: LatLon, radiusKm: number): Bounds {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = lat - angle / RADIANS;
  const north = lat + angle / RADIANS;
  if (south <= -90 || north >= 90) return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
  const spread = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return Math.abs(lon) + spread <= 180
    ? [lon - spread, south, lon + spread, north]
    : [-180, south, 180, north];
}

/** The smallest box around one or more points. */
export function boundsOf(points: readonly LatLon[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

/** With a decimal point in every language, as map apps and cars expect it. */
export function formatPosition({ lat, lon }: LatLon): string {
  return `${Number(lat.toFixed(5))}, ${Number(lon.toFixed(5))}`;
}
