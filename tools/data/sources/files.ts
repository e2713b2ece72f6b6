import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { BadFile } from '../records';

const MEGABYTE = 1024 * 1024;

/** Each kind of source file, with the most that it may hold, packed or unpacked. The first match decides. */
const KINDS = [
  { kind: 'mimitStations', name: /^anagrafica_impianti_attivi.*\.csv$/, maxMegabytes: 128 },
  { kind: 'mimitPrices', name: /^prezzo_alle_8.*\.csv$/, maxMegabytes: 128 },
  { kind: 'table', name: /\.[ct]sv$/, maxMegabytes: 32 },
  { kind: 'gpx', name: /\.gpx$/, maxMegabytes: 128 },
] as const;

/** Hidden files, spreadsheets' lock files, notes, and the data folder's other contents. */
const NOT_STATIONS = /(^|\/)(\.|~\$|readme|licen[cs]e|thumbs\.db|desktop\.ini)|\.md$|^(places|roads)\//i;

export interface SourceFile {
  /** Relative to the data folder, for messages. */
  file: string;
  /** The name in lower case, without folder and extensions. */
  stem: string;
  /** Null for a file that no reader takes. */
  kind: (typeof KINDS)[number]['kind'] | null;
  modifiedAt: string;
  text(): string;
}

function readText(fullPath: string, file: string, maxMegabytes: number): string {
  const maxOutputLength = maxMegabytes * MEGABYTE;
  const tooLarge = `holds more than ${maxMegabytes} MB, the limit for this kind of file`;
  if (statSync(fullPath).size > maxOutputLength) throw new BadFile({ file }, tooLarge);
  const stored = readFileSync(fullPath);
  try {
    const bytes = /\.gz$/i.test(file)
      ? gunzipSync(stored, { maxOutputLength, chunkSize: MEGABYTE / 4 })
      : stored;
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return text.replace(/\r\n?/g, '\n');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ERR_BUFFER_TOO_LARGE') throw new BadFile({ file }, tooLarge);
    if (code?.startsWith('Z_')) throw new BadFile({ file }, `is not a whole gzip file (${message})`);
    throw new BadFile({ file }, 'is not UTF-8 text; save it as UTF-8 (in a spreadsheet, as "CSV UTF-8")');
  }
}

/** Every file under `stations/`, or under the data folder itself when it has no such folder, by name. */
export function findSourceFiles(dataDir: string): SourceFile[] {
  const folder = existsSync(path.join(dataDir, 'stations')) ? 'stations' : '';
  return readdirSync(path.join(dataDir, folder), { recursive: true, encoding: 'utf8' })
    .map((entry) => path.posix.join(folder, ...entry.split(path.sep)))
    .filter((file) => !NOT_STATIONS.test(file))
    .sort()
    .flatMap((file) => {
      const fullPath = path.join(dataDir, file);
      const stats = statSync(fullPath);
      if (!stats.isFile()) return [];
      const name = path.basename(file).toLowerCase().replace(/\.gz$/, '');
      const known = KINDS.find((entry) => entry.name.test(name));
      return {
        file,
        stem: path.parse(name).name,
        kind: known?.kind ?? null,
        modifiedAt: stats.mtime.toISOString(),
        text: () => readText(fullPath, file, known?.maxMegabytes ?? 0),
      };
    });
}
