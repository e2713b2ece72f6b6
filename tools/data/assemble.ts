import type { Credit } from '../../src/domain/dataset';
import { matchRecords } from './match';
import { mergePrices, mergeStation } from './merge';
import type { DatasetContent } from './publish';
import type { ReportProblem } from './records';
import { RANKED_SOURCES } from './sources/catalogue';
import type { SourceFile } from './sources/files';
import { readAll } from './sources/readAll';
import { newest } from './sources/values';

/** The towns behind `nearTown`, and the town and postal lists that ship beside the stations. */
export const PLACES_CREDIT: Credit = { id: 'geonames', name: 'GeoNames', licence: 'CC BY 4.0' };

/** Reads, tidies and merges the source files into a dataset's content, and logs a summary of each source. */
export function assemble(
  files: SourceFile[],
  report: ReportProblem,
  log: (line: string) => void,
): DatasetContent {
  const records = readAll(files, report, log);
  const matches = matchRecords(records, report).sort((a, b) => (a.id < b.id ? -1 : 1));
  if (matches.length === 0) throw new Error('The source files hold no usable station.');
  const stations = matches.map((match) => mergeStation(match, report));
  const prices = matches.flatMap((match, index) => mergePrices(match, stations[index], report));

  const credits = new Set<Credit>();
  for (const source of RANKED_SOURCES) {
    const own = matches.filter((match) => match.records.some((record) => record.source === source));
    if (own.length === 0) continue;
    credits.add(source.credit);
    const shared = own.filter((match) => match.records.some((record) => record.source !== source));
    const date = newest(
      records.filter((record) => record.source === source).map(({ fields }) => fields.updatedAt),
    );
    log(
      `${source.label}: ${own.length} stations, ${shared.length} also in another source, dated ${date?.slice(0, 10) ?? 'nowhere'}`,
    );
  }

  const dates = [
    ...stations.flatMap((s) => [s.updatedAt, s.statusUpdatedAt]),
    ...prices.map((price) => price.reportedAt),
  ];
  const generatedAt = newest(dates) ?? newest(files.map((file) => file.modifiedAt)) ?? '';
  return { stations, prices, credits: [...credits, PLACES_CREDIT], generatedAt, sample: false };
}
