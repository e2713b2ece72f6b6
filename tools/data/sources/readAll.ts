import { BadFile } from '../records';
import type { ReportProblem, SourceRecord } from '../records';
import type { SourceFile } from './files';
import { readMimit } from './mimit';
import { readOsm } from './osm';
import { readTable } from './table';

/** Gives each file to its reader, and tells `log` how far it has come. */
export function readAll(
  files: SourceFile[],
  report: ReportProblem,
  log: (line: string) => void,
): SourceRecord[] {
  const ministry = files.filter(({ kind }) => kind === 'mimitStations' || kind === 'mimitPrices');
  return files.flatMap((file, index) => {
    const counted = (records: SourceRecord[]): SourceRecord[] => {
      log(`[${index + 1}/${files.length}] ${file.file}: ${records.length}`);
      return records;
    };
    if (file.kind === 'table') return counted(readTable(file, report));
    if (file.kind === 'gpx') return counted(readOsm(file, report));
    if (file.kind === null) {
      report(
        { file: file.file },
        'is not a .csv, .tsv or .gpx file (save a spreadsheet as "CSV UTF-8"); it is left out',
      );
      return [];
    }
    if (file !== ministry.at(-1)) return [];
    const records = readMimit(ministry, report);
    if (records.length === 0)
      throw new BadFile(file, "gives no CNG station that the ministry's register lists");
    return counted(records);
  });
}
