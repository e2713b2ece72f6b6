import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import fastify from 'fastify';

import { outputPaths } from '../tools/shared/paths';
import { addDatasetEndpoints } from './dataset/endpoints';
import { answerErrors } from './http/errors';
import { addRateLimits } from './http/rateLimits';
import { addWebApp } from './http/webApp';
import { MAX_BODY_BYTES, REQUEST_TIMEOUT_MS } from './limits';
import { addPlacesEndpoint } from './places/endpoint';
import { addReportsEndpoint } from './reports/endpoint';
import { addRouteEndpoint } from './routing/endpoint';
import { resolveSettings } from './settings';
import type { Settings } from './settings';

export type ServerOptions = Partial<Settings>;

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Starts the backend. Places and roads load in the background, once it listens. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const settings = resolveSettings(options);
  const paths = outputPaths(settings.outDir);
  // Fastify's own logger stays off: it would record addresses and queries.
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustProxy,
    // A stalled download must not hold up a restart. The app repeats whatever was cut.
    forceCloseConnections: true,
  });

  try {
    answerErrors(app, settings.log);
    await app.register(cors, {
      exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag', 'Retry-After'],
      maxAge: 86_400,
    });
    await app.register(staticFiles, { serve: false });
    await addRateLimits(app);
    addDatasetEndpoints(app, paths);
    addReportsEndpoint(app, paths, settings);
    addPlacesEndpoint(app, paths, settings);
    addRouteEndpoint(app, paths, settings);
    if (settings.webDir) await addWebApp(app, settings.webDir, paths.bundle);

    const url = await app.listen({ host: settings.host, port: settings.port });
    settings.log(`Listening on ${url}`);
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
