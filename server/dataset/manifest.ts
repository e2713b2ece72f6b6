import { existsSync, readFileSync } from 'node:fs';

import * as v from 'valibot';

import { ManifestSchema } from '../../src/domain/dataset';
import type { Manifest } from '../../src/domain/dataset';
import type { OutputPaths } from '../../tools/shared/paths';
import { Refusal } from '../refusal';

/** The newest published dataset, or null before the first. It is read each time, so that no restart is needed. */
export function currentManifest(paths: OutputPaths): Manifest | null {
  if (!existsSync(paths.manifest)) return null;
  return v.parse(ManifestSchema, JSON.parse(readFileSync(paths.manifest, 'utf8')));
}

export function requireManifest(paths: OutputPaths): Manifest {
  const manifest = currentManifest(paths);
  if (manifest) return manifest;
  throw new Refusal(503, { code: 'noDataset', message: 'No dataset is published yet. Run "npm run data".' });
}
