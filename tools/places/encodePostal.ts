import { groupBy, mostCommon } from '../../src/search/collections';
import { closestTo } from '../../src/search/ranking';
import { areaOf } from '../../src/search/postal/postalCode';
import { postalRow } from '../../src/search/postal/postalTable';
import type { PostalPlace, PostalRowKind } from '../../src/search/postal/postalTable';
import type { PostalCode } from './postalCodes';

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1];
}

/** The median point, which a few misplaced rows do not move, named after the commonest town or else the closest. */
function centreOf(rows: PostalCode[]): PostalPlace {
  if (rows.length === 1) return rows[0];
  const point = { lat: median(rows.map((row) => row.lat)), lon: median(rows.map((row) => row.lon)) };
  return { ...point, town: mostCommon([closestTo(point, rows), ...rows].map((row) => row.town)) };
}

function rowsOf(kind: PostalRowKind, codes: readonly PostalCode[]): string[] {
  const codeOf = ({ code, country }: PostalCode): string => (kind === 'area' ? areaOf(code, country) : code);
  return [...groupBy(codes, (row) => row.country + codeOf(row)).values()].map((rows) =>
    postalRow(kind, rows[0].country, codeOf(rows[0]), centreOf(rows)),
  );
}

/** The text that `readPostalTable` takes, with rows of the given kinds. */
export function encodePostal(codes: readonly PostalCode[], kinds: readonly PostalRowKind[]): string {
  return kinds
    .flatMap((kind) => rowsOf(kind, codes))
    .sort()
    .join('\n');
}
