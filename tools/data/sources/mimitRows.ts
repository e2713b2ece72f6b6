import { BadFile } from '../records';
import type { SourceFile } from './files';
import { findHeader } from './header';
import type { Row } from './tableRows';
import { cleanText, keyOf } from './values';

/** The ministry does not quote, so quotation marks around a whole cell are only decoration. */
function cellsOf(line: string): string[] {
  return line.split('|').map((cell) => cleanText(cell).replace(/^" ?([^"]*?) ?"$/, '$1'));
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
  const headerLine = findHeader(text, columns[0])?.line;
  if (
    !headerLine ||
    cellsOf(lines[headerLine - 1])
      .map(keyOf)
      .join() !== columns.map(keyOf).join()
  )
    throw new BadFile(
      { file, line: headerLine },
      `lacks the ministry's header, ${columns.join('|')}; use the file as it was downloaded`,
    );

  const rows: Row[] = [];
  for (let index = headerLine; index < lines.length; index++)
    if (wanted(lines[index])) rows.push({ where: { file, line: index + 1 }, cells: cellsOf(lines[index]) });
  return { title: lines.slice(0, headerLine - 1).join(' '), rows };
}
