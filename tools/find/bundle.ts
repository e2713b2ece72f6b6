import { existsSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { BUNDLED_DATASET } from '../../src/domain/bundle';
import { attachPrices, DatasetSchema } from '../../src/domain/dataset';
import type { Dataset } from '../../src/domain/dataset';
import { createFinder } from '../../src/search/finder';
import { GAZETTEER_FILES, loadGazetteer } from '../../src/search/gazetteer';
import type { Finder } from '../../src/search/types';
import { folderReader } from '../shared/bundleReader';
import { outputPaths } from '../shared/paths';

/** The folder of the app's bundled files, which are built first if any is missing. */
export async function builtBundle(): Promise<string> {
  const { bundle } = outputPaths();
  const names = [BUNDLED_DATASET, ...Object.values(GAZETTEER_FILES)];
  if (!names.every((name) => existsSync(path.join(bundle, name)))) {
    const { buildData } = await import('../data/build');
    await buildData({ log: console.error, warn: console.error });
  }
  return bundle;
}

export async function readDataset(bundle: string): Promise<Dataset> {
  const text = await folderReader(bundle).text(BUNDLED_DATASET);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), DatasetSchema), text, { abortEarly: true });
  if (result.success) return result.output;
  throw new Error(`The dataset in ${bundle} is damaged (${result.issues[0].message}). Run "npm run data".`);
}

export async function openFinder(bundle: string): Promise<Finder> {
  const { stations, prices } = await readDataset(bundle);
  return createFinder(attachPrices(stations, prices), await loadGazetteer(folderReader(bundle)));
}
