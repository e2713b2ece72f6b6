import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import type { OutputPaths } from '../../tools/shared/paths';
import { limitedAs } from '../http/rateLimits';
import { requireManifest } from './manifest';

/** Ranges count the file's own bytes, so no proxy may compress it; and a damaged copy must not stay cached. */
const CACHE_CONTROL = 'no-cache, no-transform';

export function addDatasetEndpoints(app: FastifyInstance, paths: OutputPaths): void {
  app.get('/dataset/meta', limitedAs('meta'), (_request, reply) =>
    reply.header('cache-control', CACHE_CONTROL).send(requireManifest(paths)),
  );

  app.get<{ Params: { version: string } }>(
    '/dataset/:version(^[1-9]\\d*$)',
    limitedAs('dataset'),
    (request, reply) => {
      // Fetch adds `no-cache` to every conditional request, and the file sender would then never answer 304.
      delete request.raw.headers['cache-control'];
      const name = path.basename(paths.dataset(Number(request.params.version)));
      return reply
        .header('cache-control', CACHE_CONTROL)
        .sendFile(name, paths.datasets, { cacheControl: false });
    },
  );
}
