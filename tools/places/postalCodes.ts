import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { POSTAL_PATTERNS } from '../../src/domain/countries';
import { compactCode } from '../../src/search/postal/postalCode';
import type { PostalPlace } from '../../src/search/postal/postalTable';

export interface PostalCode extends PostalPlace {
  country: string;
  /** Compact. */
  code: string;
}

const TABLE_FILE = /^(?!readme).*\.(tsv|txt)(\.gz)?$/i;
/** Both layouts start with the country, the code and the place. GeoNames' own has the point in columns 10 and 11. */
const LATITUDE_COLUMN: Record<number, number> = { 5: 3, 11: 9, 12: 9 };

function readTable(file: string, text: string, into: PostalCode[]): void {
  text.split(/\r?\n/).forEach((line, at) => {
    const row = line.split('\t');
    if (!line.trim() || (at === 0 && /country/i.test(row[0]))) return;
    const column = LATITUDE_COLUMN[row.length];
    if (!column)
      throw new Error(`${file}:${at + 1}: expected 5 or 12 columns apart by tabs, found ${row.length}`);
    const [country, code, town] = row;
    // GeoNames leaves the point empty where it does not know it.
    if (!(country in POSTAL_PATTERNS) || !row[column] || !row[column + 1]) return;
    const [lat, lon] = [Number(row[column]), Number(row[column + 1])];
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new Error(`${file}:${at + 1}: the latitude or longitude is not a number in range`);
    }
    into.push({ country, code: compactCode(code, country), town, lat, lon });
  });
}

/** The tables in the data folder's `places/`; none when there is no such folder. */
export async function postalTables(dataDir: string | null): Promise<string[]> {
  const dir = dataDir && path.join(dataDir, 'places');
  if (!dir || !existsSync(dir)) return [];
  const names = (await readdir(dir)).filter((name) => TABLE_FILE.test(name));
  return names.sort().map((name) => path.join(dir, name));
}

export async function readPostalCodes(dataDir: string | null): Promise<PostalCode[]> {
  const codes: PostalCode[] = [];
  for (const file of await postalTables(dataDir)) {
    const bytes = await readFile(file);
    readTable(file, new TextDecoder().decode(/\.gz$/i.test(file) ? gunzipSync(bytes) : bytes), codes);
  }
  return codes;
}
