import { useMemo } from 'react';

import { RADIUS_KM } from '../domain/radius';
import type { SearchResult } from '../search/types';
import { useStationFilter } from './useFilters';
import { usePreference } from './usePreferences';
import type { Query } from './useQuery';
import { useFinder, useSession } from './useSearch';
import { useDevicePosition } from './useWhereabouts';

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
