import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { GAZETTEER_FILES } from '../../src/search/gazetteer';
import type { OutputPaths } from '../shared/paths';
import { holds, readIfPresent, replaceFiles } from '../shared/replaceFiles';
import { postalTables } from './postalCodes';
import { TOWN_TABLE } from './towns';
import { writePlaceFiles } from './writePlaceFiles';

/** The code that decides what the place files hold. */
const CODE_DIRS = ['.', '../../src/search', '../../src/domain'].map((dir) => path.join(__dirname, dir));

async function codeIn(dir: string): Promise<string[]> {
  const names = (await readdir(dir, { recursive: true })).filter((name) => name.endsWith('.ts'));
  return names.sort().map((name) => path.join(dir, name));
}

async function digestOf(files: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files) hash.update((await readIfPresent(file)) ?? '').update('\0');
  return hash.digest('hex');
}

/** Writes the place files unless they, their tables and their code are as the last run left them. True if it wrote. */
export async function updatePlaceFiles(paths: OutputPaths, dataDir: string | null): Promise<boolean> {
  const code = (await Promise.all(CODE_DIRS.map(codeIn))).flat();
  const inputs = await digestOf([TOWN_TABLE, ...(await postalTables(dataDir)), ...code]);
  const outputs = Object.values(GAZETTEER_FILES).map((name) => path.join(paths.bundle, name));
  // The countries' names come from Node's own locale data.
  const stamp = async (): Promise<Buffer> =>
    Buffer.from([process.versions.icu, inputs, await digestOf(outputs)].join('\n'));

  const stampFile = path.join(paths.root, 'places.stamp');
  if (await holds(stampFile, await stamp())) return false;
  await writePlaceFiles(paths.bundle, dataDir);
  await replaceFiles([[stampFile, await stamp()]]);
  return true;
}
