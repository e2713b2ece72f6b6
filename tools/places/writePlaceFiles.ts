import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { replaceFiles } from '../shared/replaceFiles';
import { bundledTowns, encodePlaces } from './placeFiles';
import { readPostalCodes } from './postalCodes';

/** Writes the app's gazetteer. The files belong together, so none is replaced until all are written. */
export async function writePlaceFiles(bundleDir: string, dataDir: string | null): Promise<void> {
  const files = encodePlaces(bundledTowns(), await readPostalCodes(dataDir));
  await mkdir(bundleDir, { recursive: true });
  await replaceFiles(Object.entries(files).map(([name, bytes]) => [path.join(bundleDir, name), bytes]));
}
