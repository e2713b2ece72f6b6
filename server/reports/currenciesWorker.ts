import { readFile } from 'node:fs/promises';

import { attachPrices } from '../../src/domain/dataset';
import type { Dataset } from '../../src/domain/dataset';
import { stationCurrency } from '../../src/domain/prices';
import { serveJobs } from '../workers/serveJobs';

export type StationCurrencies = [stationId: string, currency: string][];

serveJobs(async (datasetFile: string): Promise<StationCurrencies> => {
  // The build validated this file.
  const { stations, prices } = JSON.parse(await readFile(datasetFile, 'utf8')) as Dataset;
  return attachPrices(stations, prices).map((station) => [station.id, stationCurrency(station)]);
});
