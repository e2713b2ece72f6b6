import { availableParallelism } from 'node:os';

import type { FastifyInstance } from 'fastify';

import { RouteRequestSchema } from '../../src/domain/routing';
import type { RouteLine, RouteRequest } from '../../src/domain/routing';
import type { OutputPaths } from '../../tools/shared/paths';
import { currentManifest } from '../dataset/manifest';
import { limitedAs } from '../http/rateLimits';
import { JOB_TIMEOUT_MS, MAX_WAITING, TILES_WAIT_MS } from '../limits';
import { parseInput, Refusal } from '../refusal';
import type { Settings } from '../settings';
import { createWorkerPool } from '../workers/pool';
import { waitingRoom } from '../workers/waitingRoom';
import { prepareRoads } from './preparation';
import type { PreparedRoads } from './preparation';
import { findRoadFile } from './roads';
import type { RouteAnswer, RouteJob } from './routeWorker';

const NO_ROAD_FILE = 'The server has no road file. Its operator can name one in CNG_ROADS.';

const unavailable = (message: string): Refusal => new Refusal(503, { code: 'routingUnavailable', message });
const busy = (): Refusal => unavailable('Route planning is busy. Try again in a moment.');

function withinLimit(preparing: Promise<PreparedRoads>): Promise<PreparedRoads> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, TILES_WAIT_MS, { reason: 'The roads are still being prepared.' });
    preparing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function addRouteEndpoint(app: FastifyInstance, paths: OutputPaths, settings: Settings): void {
  const roads = findRoadFile(settings) ?? { kind: 'sample' };
  const preparation = prepareRoads(roads, settings);
  const pool = createWorkerPool<RouteJob, RouteAnswer>({
    entry: require.resolve('./routeWorker'),
    // Half of the cores stay free for the other calls.
    size: Math.min(4, Math.ceil(availableParallelism() / 2)),
    timeoutMs: JOB_TIMEOUT_MS,
    log: settings.log,
  });
  const admit = waitingRoom(MAX_WAITING.route, busy);

  /** Invented roads go with invented stations only, and real data can be published at any time. */
  const hasRoads = (): boolean => roads.kind !== 'sample' || currentManifest(paths)?.sample === true;

  async function route({ start, vias, destination }: RouteRequest): Promise<RouteLine> {
    if (!hasRoads()) throw unavailable(NO_ROAD_FILE);
    const prepared = await withinLimit(preparation.ready());
    if ('reason' in prepared) throw unavailable(prepared.reason);
    const stops = [start, ...vias, destination];
    const answer = await pool.run({
      tileDir: prepared.tileDir,
      approximate: roads.kind !== 'streets',
      stops,
    });
    if (!answer) throw unavailable('The route could not be calculated. Try again in a moment.');
    if ('code' in answer) throw new Refusal(422, answer);
    return answer;
  }

  app.addHook('onListen', async () => {
    if (hasRoads()) void preparation.ready();
    else settings.log(`Routing is unavailable. ${NO_ROAD_FILE}`);
  });
  app.addHook('preClose', async () => {
    await Promise.all([preparation.close(), pool.close()]);
  });

  app.post('/route', limitedAs('route'), async (request) => {
    const routeRequest = parseInput(RouteRequestSchema, request.body);
    return admit(() => route(routeRequest));
  });
}
