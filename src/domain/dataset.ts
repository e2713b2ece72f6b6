import { milliseconds } from 'date-fns/milliseconds';
import * as v from 'valibot';

import { PriceSchema, StationSchema, TimestampSchema } from './station';
import type { Price, PricedStation, Station } from './station';

export const DATASET_FORMAT = 1;
export const MAX_DATASET_BYTES = 100 * 1024 * 1024;

const positiveInteger = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const CreditSchema = v.object({ id: v.string(), name: v.string(), licence: v.string() });
export type Credit = v.InferOutput<typeof CreditSchema>;

const identity = {
  /** The time, in seconds, of the build that first produced this content. */
  version: positiveInteger,
  /** The date of the newest source. */
  generatedAt: TimestampSchema,
  stationCount: positiveInteger,
  sample: v.boolean(),
};

/** Describes a dataset file: the answer of `GET /dataset/meta`, and the note beside the bundled file. */
export const ManifestSchema = v.object({
  ...identity,
  bytes: v.pipe(positiveInteger, v.maxValue(MAX_DATASET_BYTES)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});
export type Manifest = v.InferOutput<typeof ManifestSchema>;

export const DatasetSchema = v.pipe(
  v.object({
    format: v.literal(DATASET_FORMAT),
    ...identity,
    credits: v.array(CreditSchema),
    stations: v.array(StationSchema),
    prices: v.array(PriceSchema),
  }),
  v.check((dataset) => dataset.stations.length === dataset.stationCount, 'The station count is wrong'),
  v.check(({ stations, prices }) => {
    const ids = new Set(stations.map((station) => station.id));
    return ids.size === stations.length && prices.every((price) => ids.has(price.stationId));
  }, 'A station id is repeated, or a price has no station'),
);
export type Dataset = v.InferOutput<typeof DatasetSchema>;

/** What the device knows about the dataset that it holds. */
export type DatasetMeta = Omit<Dataset, 'format' | 'stations' | 'prices'> & { downloadedAt: string };

type Edition = Pick<Dataset, 'version' | 'sample'>;

/** Real data always replaces a sample, never the reverse. Otherwise the higher version wins. */
export function supersedes(offered: Edition, held: Edition | null): boolean {
  if (!held) return true;
  return offered.sample === held.sample ? offered.version > held.version : held.sample;
}

export function isStale({ generatedAt }: DatasetMeta, now: Date): boolean {
  return now.getTime() - Date.parse(generatedAt) > milliseconds({ days: 14 });
}

/** Adds the prices to the given stations themselves, since copying thousands of them would hold up the screen. */
export function attachPrices(stations: readonly Station[], prices: readonly Price[]): PricedStation[] {
  const priced = stations.map((station): PricedStation => Object.assign(station, { prices: [] }));
  const byId = new Map(priced.map((station) => [station.id, station]));
  for (const price of prices) byId.get(price.stationId)?.prices.push(price);
  return priced;
}
