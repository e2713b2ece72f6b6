import { existsSync } from 'node:fs';
import path from 'node:path';

import { startServer } from '../../server/start';
import { WEB_DIR } from '../web/webDir';

/** Serves the web app and the backend on one address, until the process is told to stop. */
export async function serveApp(): Promise<void> {
  if (!existsSync(path.join(WEB_DIR, 'index.html')))
    throw new Error(
      'The web app is not built. In a clone, run `npm start`. Else install again, without --ignore-scripts.',
    );
  const server = await startServer({ webDir: WEB_DIR }).catch((error: NodeJS.ErrnoException) => {
    const cure = error.code === 'EADDRINUSE' ? '. Set PORT to a free port.' : '';
    throw new Error(`The server could not start. ${error.message}${cure}`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`\nOpen ${server.url} in a browser. Ctrl+C stops the server.`);
}
