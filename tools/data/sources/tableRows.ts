import { CsvError, parse } from 'csv-parse/sync';

import { BadFile } from '../records';
import type { Location } from '../records';
import type { SourceFile } from './files';
import { findHeader, MAX_HEADER_LINE } from './header';
import { cleanText } from './values';

export interface Row {
  where: Location;
  cells: string[];
}

/** Splits a table into its header and its rows, without title rows and empty rows. */
export function readRows(source: SourceFile): { header: Row; rows: Row[] } {
  const { file } = source;
  const text = source.text();
  const found = findHeader(text, 'id');
  if (!found)
    throw new BadFile({ file }, `has no header with an "id" column in its first ${MAX_HEADER_LINE} lines`);

  const rows: Row[] = [];
  let line = found.line;
  try {
    parse(
      text
        .split('\n')
        .slice(line - 1)
        .join('\n'),
      {
        delimiter: found.delimiter,
        record_delimiter: '\n',
        relax_column_count: true,
        relax_quotes: true,
        ltrim: found.delimiter !== '\t',
        on_record: (raw: string[], { lines }) => {
          const cells = raw.map((cell) => cell && cleanText(cell));
          if (cells.some(Boolean)) rows.push({ where: { file, line }, cells });
          line = found.line + lines;
          return null;
        },
      },
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new BadFile({ file, line }, `has a quotation mark that is not closed properly (${error.code})`);
  }
  return { header: rows[0], rows: rows.slice(1) };
}
