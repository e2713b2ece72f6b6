import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { osmXml } from '../../server/routing/osmXml';
import { writePlaceFiles } from '../../tools/places/writePlaceFiles';
import { onRoad, POSTAL_TABLE } from './world';

/** Writes what every test shares and none changes: a data folder, and the bundled towns. */
export default async function buildPlaces() {
  const root = mkdtempSync(path.join(tmpdir(), 'cng-e2e-'));
  const data = path.join(root, 'data');
  const road = Array.from({ length: 101 }, (_, i) => onRoad(i / 100));
  for (const [file, text] of [
    ['places/codes.tsv', POSTAL_TABLE],
    ['roads/road.osm', osmXml([road])],
  ]) {
    mkdirSync(path.dirname(path.join(data, file)), { recursive: true });
    writeFileSync(path.join(data, file), text);
  }
  await writePlaceFiles(path.join(root, 'places'), data);
  process.env.CNG_E2E_DIR = root;
  return () => rmSync(root, { recursive: true, force: true });
}
