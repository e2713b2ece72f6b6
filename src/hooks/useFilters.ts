import { useCallback, useMemo } from 'react';

import { createFilter, NO_FILTERS, toggleChoice } from '../domain/filters';
import type { FilterChoice, Filters, StationFilter } from '../domain/filters';
import { headlinePrice } from '../domain/prices';
import type { Price, PricedStation } from '../domain/station';
import { preferenceStore } from '../store/preferences';
import { useNowEvery, useWallClock } from './useDevice';
import { usePreference } from './usePreferences';
import { useAllStations } from './useDataset';

const HOUR_MS = 60 * 60_000;

export function useFilters(): Filters {
  return usePreference('filters');
}

export function toggleFilter(choice: FilterChoice): void {
  preferenceStore.setState(({ filters }) => ({ filters: toggleChoice(filters, choice) }));
}

export function setIncludeUnknown(includeUnknown: boolean): void {
  preferenceStore.setState(({ filters }) => ({ filters: { ...filters, includeUnknown } }));
}

export function clearFilters(): void {
  preferenceStore.setState({ filters: NO_FILTERS });
}

/** The active filters as one function. It follows the clock only while "open now" is on. */
export function useStationFilter(): StationFilter {
  const filters = useFilters();
  const clock = useWallClock(filters.openNow);
  return useMemo(() => createFilter(filters, clock), [filters, clock]);
}

export function useShownStations(): PricedStation[] {
  const stations = useAllStations();
  const filter = useStationFilter();
  return useMemo(() => stations.filter((station) => filter(station) === 'shown'), [stations, filter]);
}

/** Picks the price that pins and cards show, and says for what time it was picked. */
export function useHeadlinePrices(): { priceOf(station: PricedStation): Price | null; time: number } {
  const { gasQualities } = useFilters();
  const time = useNowEvery(HOUR_MS);
  const priceOf = useCallback(
    (station: PricedStation) => headlinePrice(station, gasQualities, new Date(time)),
    [gasQualities, time],
  );
  return { priceOf, time };
}

/** The fuel cards or payment methods in the data, commonest first, and any chosen one that has left it. */
export function useFilterValues(name: 'fuelCards' | 'paymentMethods'): string[] {
  const stations = useAllStations();
  const chosen = useFilters()[name];
  const offered = useMemo(() => {
    const counts = new Map<string, number>();
    for (const station of stations)
      for (const value of station[name]) counts.set(value, (counts.get(value) ?? 0) + 1);
    return [...counts].sort((a, b) => b[1] - a[1]).map(([value]) => value);
  }, [stations, name]);
  return [...new Set([...offered, ...chosen])];
}
