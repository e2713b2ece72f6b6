import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { Settings } from '../settings';

/** Its lines lie about a kilometre off the real roads. */
const COARSE_FILE = 'europe-main-roads.osm.pbf';

export type Roads = { kind: 'sample' } | { kind: 'coarse' | 'streets'; file: string };

function roadsIn(file: string): Roads {
  return { kind: path.basename(file) === COARSE_FILE ? 'coarse' : 'streets', file: path.resolve(file) };
}

/** The named file, else the data folder's main roads of Europe, else its only extract. */
export function findRoadFile({ roadFile, dataDir }: Pick<Settings, 'roadFile' | 'dataDir'>): Roads | null {
  const folder = dataDir && path.join(dataDir, 'roads');
  const present = folder && existsSync(folder) ? readdirSync(folder) : [];
  if (roadFile) return roadsIn(folder && present.includes(roadFile) ? path.join(folder, roadFile) : roadFile);

  const extracts = present.filter((name) => /\.(pbf|osm)$/.test(name));
  const chosen = extracts.length === 1 ? extracts[0] : extracts.find((name) => name === COARSE_FILE);
  return folder && chosen ? roadsIn(path.join(folder, chosen)) : null;
}
