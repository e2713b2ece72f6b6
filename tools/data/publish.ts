import { createHash } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

import { BUNDLED_DATASET, BUNDLED_MANIFEST } from '../../src/domain/bundle';
import { DATASET_FORMAT, DatasetSchema, ManifestSchema, MAX_DATASET_BYTES } from '../../src/domain/dataset';
import type { Dataset, Manifest } from '../../src/domain/dataset';
import type { OutputPaths } from '../shared/paths';
import { holds, readIfPresent, replaceFiles } from '../shared/replaceFiles';

export type DatasetContent = Pick<Dataset, 'stations' | 'prices' | 'credits' | 'generatedAt' | 'sample'>;

interface Edition {
  manifest: Manifest;
  file: Buffer;
}

function validate(content: DatasetContent): Dataset {
  const draft = { ...content, format: DATASET_FORMAT, version: 1, stationCount: content.stations.length };
  const result = v.safeParse(DatasetSchema, draft, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`The dataset is not valid (${v.getDotPath(issue) ?? 'as a whole'}): ${issue.message}`);
}

function editionOf(dataset: Dataset, version: number): Edition {
  const file = Buffer.from(JSON.stringify({ ...dataset, version }));
  if (file.length > MAX_DATASET_BYTES)
    throw new Error(`The dataset has ${file.length} bytes, and the app accepts ${MAX_DATASET_BYTES}.`);
  const { generatedAt, stationCount, sample } = dataset;
  const sha256 = createHash('sha256').update(file).digest('hex');
  return { file, manifest: { version, generatedAt, stationCount, sample, bytes: file.length, sha256 } };
}

/** The version that `latest.json` names, or 0 when it is missing or damaged. */
async function publishedVersion(paths: OutputPaths): Promise<number> {
  const text = (await readIfPresent(paths.manifest))?.toString();
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), ManifestSchema), text);
  return result.success ? result.output.version : 0;
}

/** The published edition when its content is the same, else a newly written one with a higher version. */
async function storeEdition(dataset: Dataset, paths: OutputPaths, now: Date): Promise<Edition> {
  const published = await publishedVersion(paths);
  if (published) {
    const same = editionOf(dataset, published);
    if (await holds(paths.dataset(published), same.file)) return same;
  }
  const used = (await readdir(paths.datasets)).map((name) => Number(/^(\d+)\.json$/.exec(name)?.[1] ?? 0));
  const version = Math.max(Math.floor(now.getTime() / 1000), Math.max(published, ...used) + 1);
  const edition = editionOf(dataset, version);
  await writeFile(paths.dataset(version), edition.file, { flag: 'wx', flush: true });
  return edition;
}

/** Validates a dataset, and writes it for the backend and the app. Unchanged content keeps its version. */
export async function publishDataset(
  content: DatasetContent,
  paths: OutputPaths,
  { now = new Date() }: { now?: Date } = {},
): Promise<Manifest> {
  const dataset = validate(content);
  await mkdir(paths.datasets, { recursive: true });
  await mkdir(paths.bundle, { recursive: true });
  const { manifest, file } = await storeEdition(dataset, paths, now);
  const manifestBytes = Buffer.from(JSON.stringify(manifest));
  await replaceFiles([
    [path.join(paths.bundle, BUNDLED_DATASET), file],
    [path.join(paths.bundle, BUNDLED_MANIFEST), manifestBytes],
    [paths.manifest, manifestBytes],
  ]);
  return manifest;
}
