import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { placeAlong } from '../domain/corridor';
import type { OnRoute } from '../domain/corridor';
import { keepShown } from '../domain/filters';
import type { HiddenCount } from '../domain/filters';
import type { CalculatedRoute, SavedRoute } from '../domain/savedRoute';
import type { PricedStation } from '../domain/station';
import { addRoute, loadRoutes, routeStore } from '../store/savedRoutes';
import { useStationFilter } from './useFilters';
import { useAllStations } from './useDataset';

export { addRoute, deleteRoute, replaceRoute } from '../store/savedRoutes';

/** Null while they load. When storage cannot be read there are none, and a notice says why. */
export function useSavedRoutes(): SavedRoute[] | null {
  const routes = useStore(routeStore, (state) => state.routes);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!routes) loadRoutes().catch(() => setFailed(true));
  }, [routes]);
  return routes ?? (failed ? [] : null);
}

/** Stores a route under a name, and gives its id. */
export async function saveRoute(route: CalculatedRoute, name: string): Promise<string> {
  const [id, now] = [randomUUID(), new Date().toISOString()];
  await addRoute({ ...route, id, name: name.trim(), createdAt: now, updatedAt: now });
  return id;
}

interface RouteStations {
  shown: OnRoute<PricedStation>[];
  hidden: HiddenCount;
  /** How many of the route's stations an update has removed. */
  missing: number;
}

/** A route's stations as the dataset has them now, with the filters applied. */
export function useRouteStations({ geometry, stationIds, corridorKm }: CalculatedRoute): RouteStations {
  const stations = useAllStations();
  const filter = useStationFilter();
  const placed = useMemo(() => {
    const ids = new Set(stationIds);
    return placeAlong(
      geometry,
      stations.filter((station) => ids.has(station.id)),
      corridorKm,
    );
  }, [geometry, stationIds, corridorKm, stations]);
  return useMemo(() => {
    const hidden = { total: 0, unknown: 0 };
    return { shown: keepShown(placed, filter, hidden), hidden, missing: stationIds.length - placed.length };
  }, [placed, filter, stationIds]);
}
