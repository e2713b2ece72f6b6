import { readFile } from 'node:fs/promises';

import * as v from 'valibot';

import { attachPrices, DatasetSchema } from '../../src/domain/dataset';
import type { PricedStation } from '../../src/domain/station';
import { createFinder } from '../../src/search/finder';
import { createLocalLookup } from '../../src/search/placeLookup';
import type { Suggestion } from '../../src/search/suggestion';
import { loadAllPlaces } from '../../tools/places/allPlaces';
import { rememberLast } from '../rememberLast';
import { serveJobs } from '../workers/serveJobs';

export interface PlacesJob {
  text: string;
  dataDir: string | null;
  /** Null while no dataset is published. */
  datasetFile: string | null;
}

export type PlacesAnswer = Suggestion[] | { problem: string };

async function readStations(file: string): Promise<PricedStation[]> {
  const { stations, prices } = v.parse(DatasetSchema, JSON.parse(await readFile(file, 'utf8')));
  return attachPrices(stations, prices);
}

const lookupsOver = rememberLast(async (dataDir: string | null) => {
  const places = await loadAllPlaces(dataDir);
  return rememberLast(async (datasetFile: string | null) => {
    const finder = createFinder(datasetFile ? await readStations(datasetFile) : [], places);
    finder.prepare('city');
    finder.prepare('postal');
    return createLocalLookup(finder);
  });
});

serveJobs(async ({ text, dataDir, datasetFile }: PlacesJob): Promise<PlacesAnswer> => {
  // Loading sees nothing of the request, so its error may be quoted.
  const loaded = await lookupsOver(dataDir)
    .then((lookupFor) => lookupFor(datasetFile))
    .catch((error: Error) => ({ problem: error.message }));
  return 'problem' in loaded ? loaded : loaded.lookup(text);
});
