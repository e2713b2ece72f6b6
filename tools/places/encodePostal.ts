import { groupBy, mostCommon } from '../../src/search/collections';
import { closestTo } from '../../src/search/ranking';
import { markCodes } from '../../src/search/postal/codeMarks';
import { areaOf } from '../../src/search/postal/postalCode';
import { postalRow } from '../../src/search/postal/postalTable';
import type { PostalPlace, PostalRowKind } from '../../src/search/postal/postalTable';
import type { PostalCode } from './postalCodes';

/** An area spans several districts, so `Paris 01` and `Wien, Mariahilf` would name it wrongly. */
const DISTRICT = /(?:, | - | \d).*/;

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1];
}

/** The median point, which a few misplaced rows do not move, named after the commonest town or else the closest. */
function centreOf(rows: PostalCode[]): PostalPlace {
  if (rows.length === 1) return rows[0];
  const point = { lat: median(rows.map((row) => row.lat)), lon: median(rows.map((row) => row.lon)) };
  return { ...point, town: mostCommon([closestTo(point, rows), ...rows].map((row) => row.town)) };
}

function codeRow(rows: PostalCode[]): string {
  return postalRow('code', rows[0].country, rows[0].code, centreOf(rows));
}

function areaRow(rows: PostalCode[]): string {
  const [{ country, code }] = rows;
  const centre = centreOf(rows.map((row) => ({ ...row, town: row.town.replace(DISTRICT, '') })));
  return postalRow('area', country, areaOf(code, country), centre, markCodes(rows.map((row) => row.code)));
}

function rowsOf(kind: PostalRowKind, codes: readonly PostalCode[]): string[] {
  const codeOf = ({ code, country }: PostalCode): string => (kind === 'area' ? areaOf(code, country) : code);
  const groups = groupBy(codes, (row) => row.country + codeOf(row));
  return [...groups.values()].map(kind === 'area' ? areaRow : codeRow);
}

/** The text that `readPostalTable` takes, with rows of the given kinds. */
export function encodePostal(codes: readonly PostalCode[], kinds: readonly PostalRowKind[]): string {
  return kinds
    .flatMap((kind) => rowsOf(kind, codes))
    .sort()
    .join('\n');
}
