import { readFile } from 'node:fs/promises';

import { attachPrices } from '../../src/domain/dataset';
import type { Dataset } from '../../src/domain/dataset';
import { stationCurrency } from '../../src/domain/prices';
import type { OutputPaths } from '../../tools/shared/paths';
import { requireManifest } from '../dataset/manifest';
import { rememberLast } from '../rememberLast';

async function readCurrencies(file: string): Promise<Map<string, string>> {
  // The build validated this file. Doing so again would hold up every other call.
  const { stations, prices } = JSON.parse(await readFile(file, 'utf8')) as Dataset;
  return new Map(attachPrices(stations, prices).map((station) => [station.id, stationCurrency(station)]));
}

/** Looks up a station's currency in the newest dataset: undefined when it lists no such station. */
export function publishedCurrencies(paths: OutputPaths): (stationId: string) => Promise<string | undefined> {
  const currenciesIn = rememberLast(readCurrencies);
  return async (stationId) =>
    (await currenciesIn(paths.dataset(requireManifest(paths).version))).get(stationId);
}
