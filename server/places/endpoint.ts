import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { MAX_QUERY_LENGTH } from '../../src/search/suggestion';
import type { Suggestion } from '../../src/search/suggestion';
import type { OutputPaths } from '../../tools/shared/paths';
import { currentManifest } from '../dataset/manifest';
import { limitedAs } from '../http/rateLimits';
import { JOB_TIMEOUT_MS, MAX_WAITING } from '../limits';
import { parseInput, Refusal } from '../refusal';
import type { Settings } from '../settings';
import { createWorkerPool } from '../workers/pool';
import { waitingRoom } from '../workers/waitingRoom';
import type { PlacesAnswer, PlacesJob } from './placesWorker';

const QuerySchema = v.object({ q: v.pipe(v.string(), v.maxLength(MAX_QUERY_LENGTH)) });

const unavailable = (): Refusal =>
  new Refusal(503, {
    code: 'placesUnavailable',
    message: 'Place lookup is busy or unavailable. Try again later.',
  });

export function addPlacesEndpoint(
  app: FastifyInstance,
  paths: OutputPaths,
  { dataDir, log }: Settings,
): void {
  const pool = createWorkerPool<PlacesJob, PlacesAnswer>({
    entry: require.resolve('./placesWorker'),
    size: 1,
    timeoutMs: JOB_TIMEOUT_MS,
    log,
  });
  const admit = waitingRoom(MAX_WAITING.places, unavailable);

  async function lookup(text: string): Promise<Suggestion[] | null> {
    const manifest = currentManifest(paths);
    const answer = await pool.run({
      text,
      dataDir,
      datasetFile: manifest && paths.dataset(manifest.version),
    });
    if (!answer || Array.isArray(answer)) return answer;
    log(`The places could not be loaded. ${answer.problem}`);
    return null;
  }

  // One lookup builds the indexes before the first driver asks.
  app.addHook('onListen', (done) => {
    void Promise.allSettled([lookup('')]);
    done();
  });
  app.addHook('preClose', () => pool.close());

  app.get('/places', limitedAs('places'), async (request, reply) => {
    const { q } = parseInput(QuerySchema, request.query);
    const places = await admit(() => lookup(q));
    if (!places) throw unavailable();
    return reply.header('cache-control', 'no-store').send(places);
  });
}
