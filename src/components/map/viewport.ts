import { RADIANS } from '../../domain/geo';
import type { LatLon } from '../../domain/geo';
import type { CameraRequest, MapCanvasProps } from './types';

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 19;
/** Bounds around a single station still show its surroundings. */
const MAX_FIT_ZOOM = 14;
/** For a first request that names no zoom. */
const DEFAULT_ZOOM = 11;
/** Room for a pin and its price at the edge of fitted bounds. A pin stands above its position. */
const FIT_MARGIN = { side: 36, top: 64, bottom: 24 };
const MIN_FIT_POINTS = 60;
const MAX_LATITUDE = 85.05;

/** What a map shows: the middle of the whole view, covered parts included. North is always up. */
export interface View {
  center: LatLon;
  zoom: number;
}

export interface Frame {
  width: number;
  height: number;
  covered: NonNullable<MapCanvasProps['covered']>;
}

export interface Point {
  x: number;
  y: number;
}

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
const worldSize = (zoom: number): number => 512 * 2 ** zoom;

export const toLngLat = ({ lat, lon }: LatLon): [number, number] => [lon, lat];

/** MapLibre repeats the world sideways, so its longitudes may lie beyond 180°. */
export function fromLngLat([lon, lat]: readonly number[]): LatLon {
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

/** Web Mercator, in screen points from the world's north-west corner. */
export function project({ lat, lon }: LatLon, zoom: number): Point {
  const stretched = Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS));
  return { x: (lon / 360 + 0.5) * worldSize(zoom), y: (0.5 - stretched / (2 * Math.PI)) * worldSize(zoom) };
}

function unproject({ x, y }: Point, zoom: number): LatLon {
  const stretched = (0.5 - y / worldSize(zoom)) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(stretched)) / RADIANS, lon: (x / worldSize(zoom) - 0.5) * 360 };
}

function shiftDown({ center, zoom }: View, points: number): LatLon {
  const { x, y } = project(center, zoom);
  return { lat: unproject({ x, y: y + points }, zoom).lat, lon: center.lon };
}

/** The place in the middle of the view's uncovered part. */
export function uncoveredCenter(view: View, { covered }: Frame): LatLon {
  return shiftDown(view, (covered.top - covered.bottom) / 2);
}

/** Whether a place lies under what covers the bottom of the view, or just above it. */
export function isUnderSheet(place: LatLon, { center, zoom }: View, { height, covered }: Frame): boolean {
  const y = height / 2 + project(place, zoom).y - project(center, zoom).y;
  return y > height - covered.bottom - FIT_MARGIN.bottom;
}

function centeredOn(target: View, { top, bottom }: Frame['covered']): View {
  return { center: shiftDown(target, (bottom - top) / 2), zoom: target.zoom };
}

/** The view that shows a request in the uncovered part of the frame. */
export function viewFor(request: CameraRequest, frame: Frame, currentZoom: number = DEFAULT_ZOOM): View {
  if ('center' in request) {
    const zoom = clamp(request.zoom ?? currentZoom, MIN_ZOOM, MAX_ZOOM);
    return centeredOn({ center: request.center, zoom }, frame.covered);
  }
  const [west, south, east, north] = request.bounds;
  const a = project({ lat: north, lon: west }, 0);
  const b = project({ lat: south, lon: east }, 0);
  const top = frame.covered.top + FIT_MARGIN.top;
  const bottom = frame.covered.bottom + FIT_MARGIN.bottom;
  const scale = Math.min(
    Math.max(MIN_FIT_POINTS, frame.width - 2 * FIT_MARGIN.side) / (b.x - a.x),
    Math.max(MIN_FIT_POINTS, frame.height - top - bottom) / (b.y - a.y),
  );
  const center = unproject({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, 0);
  return centeredOn({ center, zoom: clamp(Math.log2(scale), MIN_ZOOM, MAX_FIT_ZOOM) }, { top, bottom });
}
