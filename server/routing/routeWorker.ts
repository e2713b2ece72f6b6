import { Actor } from '@valhallajs/valhallajs';

import type { LatLon } from '../../src/domain/geo';
import type { RouteLine, RouteRefusal } from '../../src/domain/routing';
import { MAX_ROUTE_KM, SNAP_KM } from '../limits';
import { serveJobs } from '../workers/serveJobs';
import { routeConfig } from './valhallaConfig';

export interface RouteJob {
  tileDir: string;
  approximate: boolean;
  stops: LatLon[];
}
export type RouteAnswer = RouteLine | RouteRefusal;

/** The parts of Valhalla's answers that are used. Distances are in metres. */
interface OsrmRoutes {
  routes: { distance: number; geometry: { coordinates: RouteLine['geometry'] } }[];
  waypoints: { distance: number }[];
}
type Located = { edges: unknown[] | null }[];

/** No road lies beyond this latitude, where Valhalla's search around a stop is slow or throws. */
const POLAR_LATITUDE = 85;

const NO_ROAD_NEARBY = 171;
const NO_CONNECTION: RouteRefusal = { code: 'noRoadConnection', message: 'No road connects these places.' };
const REFUSALS: Record<number, RouteRefusal | undefined> = {
  154: { code: 'tooLong', message: `A route may span at most ${MAX_ROUTE_KM} km.` },
  170: NO_CONNECTION,
  442: NO_CONNECTION,
};

function noRoadNearby(stop: number, snapKm: number): RouteRefusal {
  const message = `There is no known road within ${snapKm} km of one of the stops.`;
  return { code: 'noRoadNearby', message, stop: stop < 0 ? undefined : stop };
}

const actors = new Map<string, Actor>();

serveJobs(async ({ tileDir, approximate, stops }: RouteJob): Promise<RouteAnswer> => {
  const snapKm = approximate ? SNAP_KM.approximate : SNAP_KM.streets;
  const polarStop = stops.findIndex(({ lat }) => Math.abs(lat) > POLAR_LATITUDE);
  if (polarStop >= 0) return noRoadNearby(polarStop, snapKm);

  const actor = actors.get(tileDir) ?? new Actor(routeConfig(tileDir, snapKm));
  actors.set(tileDir, actor);
  const query = { locations: stops, costing: 'auto' };

  try {
    const { routes, waypoints } = (await actor.route({
      ...query,
      format: 'osrm',
      shape_format: 'geojson',
      directions_type: 'none',
    })) as OsrmRoutes;
    const farStop = waypoints.findIndex(({ distance }) => distance > snapKm * 1000);
    if (farStop >= 0) return noRoadNearby(farStop, snapKm);
    return {
      geometry: routes[0].geometry.coordinates,
      distanceKm: Math.round(routes[0].distance) / 1000,
      approximate,
    };
  } catch (error) {
    const { code } = error as { code: number };
    if (code === NO_ROAD_NEARBY) {
      const located = (await actor.locate(query)) as Located;
      return noRoadNearby(
        located.findIndex(({ edges }) => !edges?.length),
        snapKm,
      );
    }
    const refusal = REFUSALS[code];
    if (!refusal) throw error;
    return refusal;
  }
});
