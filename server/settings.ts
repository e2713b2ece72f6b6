import path from 'node:path';

import { dataDir, outputPaths } from '../tools/shared/paths';
import type { Log } from './log';

export interface Settings {
  host: string;
  /** 0 picks a free port. */
  port: number;
  /** Holds the report database and the road tiles. */
  stateDir: string;
  /** Where the dataset build publishes. */
  outDir: string;
  /** The folder of source files, for postal codes and roads. */
  dataDir: string | null;
  /** An OpenStreetMap extract: a path, or a name in the data folder's `roads/`. */
  roadFile: string | null;
  /** The app's web build, to be served on the same origin. */
  webDir: string | null;
  /** The addresses or ranges whose `X-Forwarded-For` is believed, separated by commas. */
  trustProxy: string;
  log: Log;
}

export function stateDir(): string {
  return path.resolve(process.env.CNG_STATE_DIR || 'state');
}

function portFromEnvironment(): number {
  const text = process.env.PORT || '8787';
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new Error(`PORT must be from 0 to 65535, not "${text}".`);
  return Number(text);
}

/** Fills what the caller left out from the environment. */
export function resolveSettings(given: Partial<Settings>): Settings {
  const { env } = process;
  return {
    host: given.host ?? (env.HOST || '127.0.0.1'),
    port: given.port ?? portFromEnvironment(),
    stateDir: path.resolve(given.stateDir ?? stateDir()),
    outDir: outputPaths(given.outDir).root,
    dataDir: given.dataDir === undefined ? dataDir() : given.dataDir,
    roadFile: given.roadFile === undefined ? env.CNG_ROADS || null : given.roadFile,
    webDir: given.webDir ? path.resolve(given.webDir) : null,
    trustProxy: given.trustProxy ?? (env.CNG_TRUST_PROXY || 'loopback'),
    log: given.log ?? console.log,
  };
}
