import { existsSync } from 'node:fs';
import path from 'node:path';

/** The folder of source files: `CNG_DATA_DIR`, else `data/`, else `../shared/data`. Null when there is none. */
export function dataDir(): string | null {
  const named = process.env.CNG_DATA_DIR;
  if (named && !existsSync(named))
    throw new Error(`CNG_DATA_DIR names a folder that does not exist: ${named}`);
  const found = named || ['data', '../shared/data'].find((dir) => existsSync(dir));
  return found ? path.resolve(found) : null;
}

export interface OutputPaths {
  root: string;
  /** The files that ship inside the app. */
  bundle: string;
  /** Every published dataset file. */
  datasets: string;
  /** The manifest of the newest dataset. Replacing it is what publishes a version. */
  manifest: string;
  dataset(version: number): string;
}

/** Where the dataset build writes: `CNG_OUT_DIR`, else `generated/`. */
export function outputPaths(dir: string = process.env.CNG_OUT_DIR || 'generated'): OutputPaths {
  const root = path.resolve(dir);
  const datasets = path.join(root, 'datasets');
  return {
    root,
    bundle: path.join(root, 'bundle'),
    datasets,
    manifest: path.join(datasets, 'latest.json'),
    dataset: (version) => path.join(datasets, `${version}.json`),
  };
}
