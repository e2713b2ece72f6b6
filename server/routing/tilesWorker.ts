import { existsSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { europeanTowns } from '../../tools/places/towns';
import { serveJobs } from '../workers/serveJobs';
import { osmXml } from './osmXml';
import type { Roads } from './roads';
import { inventRoads } from './sampleRoads';
import { ensureTiles } from './tiles';
import type { TileSource } from './tiles';

export interface TilesJob {
  roads: Roads;
  root: string;
}

export type TilesProblem = 'noEngine' | 'missingFile' | 'unreadableFile';
export type TilesAnswer = { tileDir: string } | { problem: TilesProblem };

function fileSource(file: string): TileSource {
  const { size, mtimeMs } = statSync(file);
  return { name: file, edition: `${size} ${mtimeMs}`, file: async () => file };
}

function sampleSource(): TileSource {
  const xml = osmXml(inventRoads(europeanTowns()));
  return {
    name: 'sample',
    edition: xml,
    async file(scratchDir) {
      const file = path.join(scratchDir, 'sample.osm');
      await writeFile(file, xml);
      return file;
    },
  };
}

serveJobs(async ({ roads, root }: TilesJob): Promise<TilesAnswer> => {
  const valhalla = await import('@valhallajs/valhallajs').catch(() => null);
  if (!valhalla) return { problem: 'noEngine' };
  if (roads.kind !== 'sample' && !existsSync(roads.file)) return { problem: 'missingFile' };

  const source = roads.kind === 'sample' ? sampleSource() : fileSource(roads.file);
  const tileDir = await ensureTiles(root, {
    ...source,
    edition: `${valhalla.VALHALLA_VERSION} ${source.edition}`,
  });
  return tileDir ? { tileDir } : { problem: 'unreadableFile' };
});
