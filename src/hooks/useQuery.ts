import { useMemo } from 'react';

import type { LatLon } from '../domain/geo';
import { readPositionFields } from '../search/position';
import type { SearchTarget } from '../search/types';
import { remember } from '../store/recentSearches';
import { choose, isTypedMode, searchStore } from '../store/searchSession';
import { useSession } from './useSearch';
import { useDevicePosition } from './useWhereabouts';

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

export function placeQuery(target: SearchTarget): Query {
  return { target, reach: target.kind === 'motorway' ? 'none' : 'place' };
}

export function unmatchedQuery(text: string, vicinity: LatLon): Query {
  const unmatched =
    text.length > MAX_QUOTED_LENGTH ? `${[...text].slice(0, MAX_QUOTED_LENGTH).join('')}…` : text;
  return { target: { kind: 'point', ...vicinity }, reach: 'none', unmatched };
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
