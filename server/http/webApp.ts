import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** A missing file under these is an error, whatever the client accepts. */
const FILES_ONLY = /^\/(bundle|dataset)\//;

/** Serves the app's web build as a single-page app, with its bundled data under `/bundle/`. */
export async function addWebApp(app: FastifyInstance, webDir: string, bundleDir: string): Promise<void> {
  await app.register(staticFiles, { root: webDir, decorateReply: false });
  await app.register(staticFiles, { root: bundleDir, prefix: '/bundle/', decorateReply: false });
  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const wantsPage = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
    return wantsPage && !FILES_ONLY.test(url)
      ? reply.header('vary', 'Accept').sendFile('index.html', webDir)
      : reply.code(404).send({ code: 'notFound', message: 'Not found.' });
  });
}
