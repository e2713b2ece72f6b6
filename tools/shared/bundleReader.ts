import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { BundleReader } from '../../src/domain/bundle';

/** Reads the app's bundled files from a folder, as the app reads them from its assets. */
export function folderReader(dir: string): BundleReader {
  return {
    text: (name) => readFile(path.join(dir, name), 'utf8'),
    bytes: (name) => readFile(path.join(dir, name)),
  };
}
