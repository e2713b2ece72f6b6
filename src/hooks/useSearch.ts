import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../domain/geo';
import { RADIUS_KM } from '../domain/radius';
import { readPositionFields } from '../search/position';

import type { Finder, SearchResult, SearchTarget } from '../search/types';
import { finderStore } from '../store/finder';
import { choose, isTypedMode, remember, searchStore } from '../store/searchSession';
import type { SearchSession } from '../store/searchSession';
import { useStationFilter } from './useFilters';
import { usePreference } from './usePreferences';
import { useDevicePosition } from './useWhereabouts';

export {
  choose,
  isTypedMode,
  openTextSearch,
  searchAround,
  setMapCenter,
  setMapPanel,
  setMode,
  setPositionField,
  setPositionTo,
  setRadius,
  setText,
  targetKey,
  widen,
} from '../store/searchSession';

export function useFinder(): Finder {
  return useStore(finderStore, (state) => state.finder);
}

export function useSession<T>(select: (session: SearchSession) => T): T {
  return useStore(searchStore, select);
}

/** The driver's whereabouts as far as the app knows them: the device, else the map's centre. */
export function useVicinity(): LatLon {
  const device = useDevicePosition();
  return useSession((session) => device ?? session.mapCenter);
}

/** The slider's radius, with any widening. */
export function useRadiusKm(): number {
  return usePreference('searchRadiusKm') + useSession((session) => session.widenedKm);
}

/** A target, and how far around it to look before any widening. */
export interface Query {
  target: SearchTarget;
  reach: 'slider' | 'place' | 'none';
  /** The target is the device's own position. */
  atDevice?: boolean;
  /** Text that names no place. The target is then the driver's vicinity, so that widening still leads somewhere. */
  unmatched?: string;
}

const MAX_QUOTED_LENGTH = 40;

export function unmatchedQuery(text: string, vicinity: LatLon): Query {
  const unmatched =
    text.length > MAX_QUOTED_LENGTH ? `${[...text].slice(0, MAX_QUOTED_LENGTH).join('')}…` : text;
  return { target: { kind: 'point', ...vicinity }, reach: 'none', unmatched };
}

/** Adds a search that the driver acted on to the recent ones. Their own position is never stored. */
export function rememberQuery({ target, atDevice, unmatched }: Query): void {
  if (!atDevice && !unmatched) remember(target);
}

/** Turns the first suggestion into the chosen one, keeping any widening. */
export function settle(query: Query): void {
  const { widenedKm } = searchStore.getState();
  if (query.target.kind === 'point') rememberQuery(query);
  else choose(query.target);
  searchStore.setState({ widenedKm });
}

export function placeQuery(target: SearchTarget): Query {
  return { target, reach: target.kind === 'motorway' ? 'none' : 'place' };
}

/** What the driver has settled on in the current mode: a centre, a position or a chosen suggestion. */
export function useSettledQuery(): Query | null {
  const mode = useSession((session) => session.mode);
  const chosen = useSession((session) => (isTypedMode(mode) ? session.chosen[mode] : undefined));
  const position = useSession((session) => session.position);
  const device = useDevicePosition();
  const center = useSession((session) => (mode === 'radius' ? (session.center ?? device) : null));
  return useMemo(() => {
    if (chosen) return placeQuery(chosen);
    const reading = mode === 'position' ? readPositionFields(position.lat, position.lon) : null;
    const point = reading?.ok ? reading.point : center;
    return point && { target: { kind: 'point', ...point }, reach: 'slider', atDevice: point === device };
  }, [mode, chosen, position, center, device]);
}

export interface Found extends SearchResult {
  query: Query;
}

export function useFound(query: Query | null): Found | null {
  const finder = useFinder();
  const filter = useStationFilter();
  const device = useDevicePosition();
  const sliderKm = usePreference('searchRadiusKm');
  const widenedKm = useSession((session) => session.widenedKm);
  const mapCenter = useSession((session) => (query?.target.kind === 'motorway' ? session.mapCenter : null));
  return useMemo(() => {
    if (!query) return null;
    const km = { slider: sliderKm, place: RADIUS_KM.initial, none: 0 }[query.reach] + widenedKm;
    const radiusKm = km === 0 && query.target.kind === 'motorway' ? undefined : km;
    return { ...finder.search(query.target, { device, mapCenter, radiusKm, filter }), query };
  }, [finder, query, device, mapCenter, sliderKm, widenedKm, filter]);
}
