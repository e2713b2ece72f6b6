import { existsSync } from 'node:fs';
import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

import { databaseFile, openDatabase } from './database';

/** The install id is left out: it serves the hourly limit and nothing else. */
const COLUMNS = [
  'localId',
  'stationId',
  'gasType',
  'price',
  'currency',
  'status',
  'comment',
  'createdAt',
  'receivedAt',
];

/**
 * The places where a spreadsheet could start a formula. Where the list separator is `;`, as in much of Europe,
 * it ignores this file's quotes and starts a cell after each semicolon and line break, so those count too.
 */
const FORMULA_START = /(?<=^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

function csvLine(cells: unknown[]): string {
  return stringify([cells], {
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: (text) => text.replaceAll('\0', ' ').replace(FORMULA_START, "'") },
  });
}

function* csvLines(stateDir: string): Generator<string> {
  const db = openDatabase(stateDir);
  try {
    // The byte-order mark makes Excel read UTF-8.
    yield `\uFEFF${csvLine(COLUMNS)}`;
    // Rows are read as JSON, since the driver cuts a text column at its first NUL character.
    const rows = db.prepare(`SELECT json_array(${COLUMNS.join(', ')}) FROM reports ORDER BY arrival`).raw();
    for (const [row] of rows.iterate() as Iterable<[string]>) {
      const values = JSON.parse(row) as (string | number | null)[];
      yield csvLine(
        values.map((value, i) => (COLUMNS[i].endsWith('At') ? new Date(Number(value)).toISOString() : value)),
      );
    }
  } finally {
    db.close();
  }
}

/** Every report as CSV, in the order of arrival. The server may be running. */
export function reportsCsv(stateDir: string): Readable {
  if (!existsSync(databaseFile(stateDir))) {
    throw new Error(`There is no report database in ${stateDir}. Set CNG_STATE_DIR to the server's folder.`);
  }
  return Readable.from(csvLines(stateDir));
}
