import { useMemo } from 'react';
import { useStore } from 'zustand';

import { isStale } from '../domain/dataset';
import type { DatasetMeta } from '../domain/dataset';
import type { PricedStation } from '../domain/station';
import { clockStore } from '../store/clock';
import { stationStore } from '../store/stations';

export function useAllStations(): readonly PricedStation[] {
  return useStore(stationStore, (state) => state.stations);
}

export function useStation(id: string | null): PricedStation | undefined {
  const stations = useAllStations();
  return useMemo(
    () => (id === null ? undefined : stations.find((station) => station.id === id)),
    [stations, id],
  );
}

export function useDatasetMeta(): DatasetMeta | null {
  return useStore(stationStore, (state) => state.meta);
}

/** A sample's age says nothing, and it has a banner of its own. */
export function useIsDatasetStale(): boolean {
  const meta = useDatasetMeta();
  return useStore(clockStore, ({ now }) => meta !== null && !meta.sample && isStale(meta, now));
}
