import { cpSync, mkdtempSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';

import { reportsCsv } from '../../server/reports/csv';
import { startServer } from '../../server/start';
import { publishDataset } from '../../tools/data/publish';
import { outputPaths } from '../../tools/shared/paths';
import { WEB_DIR } from '../../tools/web/webDir';

/** The real backend, serving the web build, on a free loopback port. */
export async function startBackend() {
  const shared = process.env.CNG_E2E_DIR;
  const root = mkdtempSync(path.join(shared, 'backend-'));
  const paths = outputPaths(path.join(root, 'out'));
  const stateDir = path.join(root, 'state');
  cpSync(path.join(shared, 'places'), paths.bundle, { recursive: true });
  const settings = {
    outDir: paths.root,
    stateDir,
    dataDir: path.join(shared, 'data'),
    roadFile: null,
    webDir: WEB_DIR,
  };
  const server = await startServer({ ...settings, host: '127.0.0.1', port: 0, log: () => {} });

  return {
    ...server,
    /** Publishes a dataset, and makes it the one that the app ships with. */
    ship: (dataset) => publishDataset(dataset, paths),
    /** Publishes a dataset that the app can get only by an update. */
    offer: (dataset) => publishDataset(dataset, { ...paths, bundle: path.join(root, 'unshipped') }),
    fileOf: paths.dataset,
    reports: async () => parse(await text(reportsCsv(stateDir)), { bom: true, columns: true }),
  };
}
