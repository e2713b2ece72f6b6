import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { bundledTowns, encodePlaces } from './placeFiles';
import { readPostalCodes } from './postalCodes';

/** Writes the app's gazetteer. The files belong together, so none is replaced until all are written. */
export async function writePlaceFiles(bundleDir: string, dataDir: string | null): Promise<void> {
  const files = encodePlaces(bundledTowns(), await readPostalCodes(dataDir));
  const draft = (name: string): string => path.join(bundleDir, `${name}.${process.pid}.tmp`);
  await mkdir(bundleDir, { recursive: true });
  for (const [name, bytes] of Object.entries(files)) await writeFile(draft(name), bytes, { flush: true });
  for (const name of Object.keys(files)) await rename(draft(name), path.join(bundleDir, name));
}
