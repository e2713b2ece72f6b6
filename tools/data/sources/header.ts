import { keyOf } from './values';

const DELIMITERS = [',', ';', '\t', '|'];
export const MAX_HEADER_LINE = 20;

export interface Header {
  /** Counted from 1. */
  line: number;
  delimiter: string;
}

/** Finds the first line with the given column, below any title rows, and the delimiter that sets it apart. */
export function findHeader(text: string, column: string): Header | null {
  for (const [index, line] of text.split('\n', MAX_HEADER_LINE).entries()) {
    const delimiter = DELIMITERS.find(
      (candidate) =>
        line.includes(candidate) && line.split(candidate).some((cell) => keyOf(cell) === keyOf(column)),
    );
    if (delimiter) return { line: index + 1, delimiter };
  }
  return null;
}
