import type { OutputPaths } from '../../tools/shared/paths';
import { requireManifest } from '../dataset/manifest';
import { JOB_TIMEOUT_MS } from '../limits';
import type { Log } from '../log';
import { Refusal } from '../refusal';
import { rememberLast } from '../rememberLast';
import { createWorkerPool } from '../workers/pool';
import type { StationCurrencies } from './currenciesWorker';

/** Parsing a dataset here would hold up every other call, so a process does it and then ends. */
async function readCurrencies(file: string, log: Log): Promise<Map<string, string>> {
  const entry = require.resolve('./currenciesWorker');
  const pool = createWorkerPool<string, StationCurrencies>({
    entry,
    size: 1,
    timeoutMs: JOB_TIMEOUT_MS,
    log,
  });
  const currencies = await pool.run(file).finally(() => pool.close());
  if (currencies) return new Map(currencies);
  throw new Refusal(503, { code: 'noDataset', message: 'The dataset could not be read. Try again later.' });
}

/** Looks up a station's currency in the newest dataset: undefined when it lists no such station. */
export function publishedCurrencies(
  paths: OutputPaths,
  log: Log,
): (stationId: string) => Promise<string | undefined> {
  const currenciesIn = rememberLast((file: string) => readCurrencies(file, log));
  return async (stationId) =>
    (await currenciesIn(paths.dataset(requireManifest(paths).version))).get(stationId);
}
