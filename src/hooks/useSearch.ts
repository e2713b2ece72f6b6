import { useStore } from 'zustand';

import type { LatLon } from '../domain/geo';
import type { Finder } from '../search/types';
import { finderStore } from '../store/finder';
import { searchStore } from '../store/searchSession';
import type { SearchSession } from '../store/searchSession';
import { usePreference } from './usePreferences';
import { useDevicePosition } from './useWhereabouts';

export {
  isTypedMode,
  searchAround,
  setMapCenter,
  setMapPanel,
  setMode,
  setPositionField,
  setPositionTo,
  setRadius,
  setText,
  widen,
} from '../store/searchSession';
export { targetKey } from '../store/recentSearches';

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
