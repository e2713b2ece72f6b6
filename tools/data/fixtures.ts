import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { attachPrices } from '../../src/domain/dataset';
import type { PricedStation } from '../../src/domain/station';
import { assemble } from './assemble';
import type { DatasetContent } from './publish';
import { formatProblem } from './records';
import { findSourceFiles } from './sources/files';

/* Invented source files, for tests. */

/** Contents by path under `stations/`. */
export type Files = Record<string, string | Buffer>;

export function writeSources(dataDir: string, files: Files): void {
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(dataDir, 'stations', name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
  }
}

export function assembleFiles(
  files: Files,
): Omit<DatasetContent, 'stations'> & { stations: PricedStation[]; problems: string[] } {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'cng-sources-'));
  try {
    writeSources(dataDir, files);
    const problems: string[] = [];
    const content = assemble(
      findSourceFiles(dataDir),
      (where, cause) => problems.push(formatProblem({ ...where, cause })),
      () => {},
    );
    return { ...content, stations: attachPrices(content.stations, content.prices), problems };
  } finally {
    rmSync(dataDir, { recursive: true });
  }
}

/** The first waypoint is on line 4, and each takes one line more than its tags have line breaks. */
export function gpx(...waypoints: [lat: number, lon: number, tags: string][]): string {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1">',
    '<metadata><desc>"timestamp_osm_base": "2026-08-01T12:00:00Z"</desc></metadata>',
    ...waypoints.map(
      ([lat, lon, tags]) => `<wpt lat="${lat}" lon="${lon}"><name>1</name><desc>${tags}</desc></wpt>`,
    ),
    '</gpx>',
  ].join('\n');
}

export function ministryFiles(stations: string[], prices: string[]): Files {
  const title = 'Estrazione del 2026-08-21';
  return {
    'mimit/anagrafica_impianti_attivi.csv': [
      title,
      'idImpianto|Gestore|Bandiera|Tipo Impianto|Nome Impianto|Indirizzo|Comune|Provincia|Latitudine|Longitudine',
      ...stations,
    ].join('\n'),
    'mimit/prezzo_alle_8.csv': [title, 'idImpianto|descCarburante|prezzo|isSelf|dtComu', ...prices].join(
      '\n',
    ),
  };
}
