import type { LatLon } from './geo';
import type { RouteLine } from './routing';

const MAX_ROUTE_NAME_LENGTH = 60;

export interface Stop extends LatLon {
  label: string;
}

export interface Itinerary {
  start: Stop;
  destination: Stop;
  vias: Stop[];
  corridorKm: number;
}

export interface CalculatedRoute extends Itinerary, RouteLine {
  /** Every station in the corridor, whatever the filters. */
  stationIds: string[];
}

export interface SavedRoute extends CalculatedRoute {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

export function stopsOf({ start, vias, destination }: Itinerary): Stop[] {
  return [start, ...vias, destination];
}

export function suggestedName({ start, destination }: Itinerary): string {
  return [...`${start.label} → ${destination.label}`].slice(0, MAX_ROUTE_NAME_LENGTH).join('');
}

export function isRouteName(name: string): boolean {
  const { length } = [...name.trim()];
  return length >= 1 && length <= MAX_ROUTE_NAME_LENGTH;
}

/** `start`, `destination`, or a via's place in the list; the place after the last adds one. */
export type Slot = 'start' | 'destination' | number;
