import type { HiddenCount, StationFilter } from '../domain/filters';
import type { LatLon } from '../domain/geo';
import type { PricedStation } from '../domain/station';
import type { Suggestion, SuggestionKind } from './suggestion';

export const SEARCH_MODES = ['radius', 'city', 'postal', 'street', 'motorway', 'position'] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

export interface SuggestOptions {
  /** The device, else the map's centre: nearer places rank higher. */
  near?: LatLon | null;
  country?: string;
  limit?: number;
  /** No more will be typed, so a motorway's number is not completed. */
  finished?: boolean;
}

export interface MotorwayGroup {
  countryCode: string;
  motorways: Suggestion[];
}

/** A chosen suggestion, or a bare point: the centre of a radius or position search. */
export type SearchTarget = Suggestion | ({ kind: 'point' } & LatLon);

export interface SearchOptions {
  device?: LatLon | null;
  /** The origin of a motorway search when the device's position is unknown. */
  mapCenter?: LatLon | null;
  /** The reach around a point or place; 25 km by default. For a motorway it adds the stations around the origin. */
  radiusKm?: number;
  filter?: StationFilter;
}

export interface Hit {
  station: PricedStation;
  distanceKm: number;
}

export interface SearchResult {
  /** The searched point or place. For a motorway, the origin. */
  center: LatLon;
  /** Where distances are measured from. `target` is the searched point or place. */
  origin: { kind: 'device' | 'target' | 'map' } & LatLon;
  /** The radius that was searched; null for a motorway that was not widened. */
  radiusKm: number | null;
  /** True when `stations` are the place's or motorway's own, false when they are those within the radius. */
  own: boolean;
  stations: Hit[];
  /** The others within the radius, when `stations` are the place's own. */
  nearby: Hit[];
  hidden: HiddenCount;
  /** When both lists are empty: the nearest station that passes the filters. */
  nearest: Hit | null;
}

export interface Finder {
  /** Builds the index of a mode ahead of its first keystroke. */
  prepare(kind: SuggestionKind): void;
  suggest(kind: SuggestionKind, text: string, options?: SuggestOptions): Suggestion[];
  /** Every motorway that has stations: the driver's country first, A2 before A10. */
  motorways(near: LatLon | null): MotorwayGroup[];
  search(target: SearchTarget, options?: SearchOptions): SearchResult;
}

/** Finds places beyond the stations' own fields. The backend serves one; a local one reads the bundled data. */
export interface PlaceLookup {
  lookup(text: string, signal?: AbortSignal): Promise<Suggestion[]>;
}
