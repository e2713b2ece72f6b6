import type { SQLiteDatabase } from 'expo-sqlite';
import { createStore } from 'zustand';

import { bundle } from '../device/bundle';
import { BUNDLED_DATASET, BUNDLED_MANIFEST } from '../domain/bundle';
import { attachPrices, supersedes } from '../domain/dataset';
import type { Dataset, DatasetMeta, Manifest } from '../domain/dataset';
import type { PricedStation } from '../domain/station';
import { readRecords, withDatabase } from './database';

interface Catalogue {
  meta: DatasetMeta | null;
  stations: readonly PricedStation[];
}

/** The dataset in use, held in memory, since the web's SQLite has no spatial or text index. */
export const stationStore = createStore<Catalogue>(() => ({ meta: null, stations: [] }));

function catalogueOf(dataset: Dataset): Catalogue {
  const { version, generatedAt, stationCount, sample, credits } = dataset;
  return {
    meta: { version, generatedAt, stationCount, sample, credits, downloadedAt: new Date().toISOString() },
    stations: attachPrices(dataset.stations, dataset.prices),
  };
}

async function readMeta(db: SQLiteDatabase): Promise<DatasetMeta | null> {
  return (await readRecords<DatasetMeta>(db, 'SELECT record FROM dataset_meta'))[0] ?? null;
}

function write({ meta, stations }: Catalogue): Promise<void> {
  return withDatabase((db) =>
    db.withTransactionAsync(async () => {
      // The stored dataset may be newer than the one on screen, if reading it failed.
      const stored = await readMeta(db).catch(() => null);
      if (stored && supersedes(stored, meta)) return;
      await db.runAsync('DELETE FROM stations');
      await db.runAsync(
        "INSERT INTO stations SELECT json_extract(value, '$.id'), value FROM json_each(?)",
        JSON.stringify(stations),
      );
      await db.runAsync('INSERT OR REPLACE INTO dataset_meta VALUES (1, ?)', JSON.stringify(meta));
    }),
  );
}

function read(): Promise<Catalogue> {
  return withDatabase(async (db) => ({
    meta: await readMeta(db),
    stations: await readRecords<PricedStation>(db, 'SELECT record FROM stations'),
  }));
}

/** Stores a validated dataset in one transaction, and only then shows it. */
export async function applyDataset(dataset: Dataset): Promise<void> {
  const catalogue = catalogueOf(dataset);
  await write(catalogue);
  stationStore.setState(catalogue);
}

async function installBundled(): Promise<void> {
  // The build validated this file. It is shown before it is stored, since the next launch can store it again.
  const catalogue = catalogueOf(JSON.parse(await bundle.text(BUNDLED_DATASET)) as Dataset);
  stationStore.setState(catalogue);
  await write(catalogue);
}

/**
 * Shows the stored dataset, then the bundled one if that supersedes it.
 * Either is enough for the driver, so a failure of one is thrown only after the other is on screen.
 */
export async function loadStations(): Promise<void> {
  const manifest = bundle.text(BUNDLED_MANIFEST).then(
    (text) => JSON.parse(text) as Manifest,
    () => null,
  );
  try {
    stationStore.setState(await read());
  } finally {
    const bundled = await manifest;
    if (bundled && supersedes(bundled, stationStore.getState().meta)) await installBundled();
  }
}
