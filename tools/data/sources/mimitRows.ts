import { parse } from 'csv-parse/sync';

import { BadFile } from '../records';
import type { SourceFile } from './files';
import { findHeader } from './header';
import type { Row } from './tableRows';
import { cleanText, keyOf } from './values';

/** The ministry separates with "|" and never quotes. A spreadsheet saves with its own delimiter, and does. */
function splitLine(line: string, delimiter: string): string[] {
  if (delimiter === '|') return line.split('|');
  return parse(line, { delimiter, relax_quotes: true, skip_records_with_error: true })[0] ?? [line];
}

function cellsOf(line: string, delimiter: string, width: number): string[] {
  const cells = splitLine(line, delimiter).map((cell) => cleanText(cell).replace(/^" ?([^"]*?) ?"$/, '$1'));
  while (cells.length > width && cells.at(-1) === '') cells.pop();
  return cells;
}

/** Reads the title lines of one of the ministry's files, and splits the lines that `wanted` picks. */
export function readMimitRows(
  source: SourceFile,
  columns: readonly string[],
  wanted: (line: string) => boolean,
): { title: string; rows: Row[] } {
  const { file } = source;
  const text = source.text();
  const lines = text.split('\n');
  const header = findHeader(text, columns[0]);
  const cellsAt = (index: number): string[] =>
    cellsOf(lines[index], header?.delimiter ?? '|', columns.length);
  if (
    !header ||
    cellsAt(header.line - 1)
      .map(keyOf)
      .join() !== columns.map(keyOf).join()
  )
    throw new BadFile(
      { file, line: header?.line },
      `lacks the ministry's header, ${columns.join('|')}; use the file as it was downloaded`,
    );

  const rows: Row[] = [];
  for (let index = header.line; index < lines.length; index++)
    if (wanted(lines[index])) rows.push({ where: { file, line: index + 1 }, cells: cellsAt(index) });
  return { title: lines.slice(0, header.line - 1).join(' '), rows };
}
