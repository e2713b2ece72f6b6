import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { countDrawings, priceDrawings, textMetrics } from './lettering';
import { markerDrawings, PIN_HEAD_HEIGHT } from './markers';
import { countryOutlines } from './outlines';
import { PIXEL_RATIO, toDataUri } from './svg';

/** Draws the map's images and cuts its outlines. The app imports the files from `generated/map`. */
export function buildMapAssets(dir: string = 'generated/map'): void {
  const drawings = Object.entries({ ...markerDrawings(), ...countDrawings(), ...priceDrawings() });
  const files = {
    'images.json': Object.fromEntries(drawings.map(([name, drawing]) => [name, toDataUri(drawing)])),
    'metrics.json': { pixelRatio: PIXEL_RATIO, pinHeadHeight: PIN_HEAD_HEIGHT, ...textMetrics() },
    'outlines.json': countryOutlines(),
  };
  mkdirSync(dir, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    // A running bundler or test never reads half a file.
    const draft = path.join(dir, `${name}.${process.pid}`);
    writeFileSync(draft, JSON.stringify(content));
    renameSync(draft, path.join(dir, name));
  }
}
