import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { afterAll } from '@jest/globals';
import { parse } from 'csv-parse/sync';

import type { Manifest } from '../../src/domain/dataset';
import type { PricedStation } from '../../src/domain/station';
import { publishDataset } from '../../tools/data/publish';
import { spawnServer } from '../../tools/load/serverProcess';
import type { ServerProcess } from '../../tools/load/serverProcess';
import { outputPaths } from '../../tools/shared/paths';
import type { OutputPaths } from '../../tools/shared/paths';
import { reportsCsv } from '../reports/csv';
import { startServer } from '../start';
import type { RunningServer, ServerOptions } from '../start';

export interface Site {
  paths: OutputPaths;
  stateDir: string;
  dataDir: string;
  /** What the servers from `start` have logged. */
  logged: string[];
  /** Writes a file under the site; `data/` is its data folder. */
  write(name: string, content: string): string;
  publish(stations: PricedStation[], options?: { sample?: boolean }): Promise<Manifest>;
  start(options?: ServerOptions): Promise<RunningServer>;
  spawn(environment?: Record<string, string>): Promise<ServerProcess>;
  exported(): Promise<Record<string, string>[]>;
}

const cleanups: (() => unknown)[] = [];

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
});

/** For tests: a backend's folders, empty and temporary. They and their servers end with the test file. */
export function newSite(): Site {
  const root = mkdtempSync(path.join(tmpdir(), 'cng-backend-'));
  cleanups.push(() => rmSync(root, { recursive: true, force: true }));
  const [outDir, stateDir, dataDir] = ['out', 'state', 'data'].map((name) => path.join(root, name));
  mkdirSync(dataDir);
  const paths = outputPaths(outDir);
  const logged: string[] = [];

  return {
    paths,
    stateDir,
    dataDir,
    logged,
    write(name, content) {
      const file = path.join(root, name);
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, content);
      return file;
    },
    publish(stations, { sample = false } = {}) {
      const prices = stations.flatMap((station) => station.prices);
      return publishDataset(
        { stations, prices, credits: [], generatedAt: '2027-01-01T08:00:00Z', sample },
        paths,
      );
    },
    async start(options) {
      const log = (line: string): unknown => logged.push(line);
      const server = await startServer({
        host: '127.0.0.1',
        port: 0,
        outDir,
        stateDir,
        dataDir,
        roadFile: null,
        log,
        ...options,
      });
      cleanups.push(server.close);
      return server;
    },
    async spawn(environment) {
      const folders = { CNG_OUT_DIR: outDir, CNG_STATE_DIR: stateDir, CNG_DATA_DIR: dataDir, CNG_ROADS: '' };
      const server = await spawnServer({ ...folders, ...environment });
      cleanups.push(() => server.stop());
      return server;
    },
    exported: async () => parse(await text(reportsCsv(stateDir)), { bom: true, columns: true }),
  };
}

/** Posts a value as JSON, or a string as it is. */
export async function post(
  url: string,
  body: unknown,
  headers = {},
): Promise<{ status: number; body: unknown }> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** A valid report on station `IT-1`, from a new install. */
export function submission(fields = {}): object {
  const ids = { localId: randomUUID(), installId: randomUUID(), stationId: 'IT-1' };
  return { ...ids, gasType: 'CNG_H', price: 1.259, createdAt: '2027-01-02T10:00:00.000Z', ...fields };
}
