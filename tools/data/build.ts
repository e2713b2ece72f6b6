import { tz } from '@date-fns/tz';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Manifest } from '../../src/domain/dataset';
import { updatePlaceFiles } from '../places/updatePlaceFiles';
import { generateSample } from '../sample/generate';
import { dataDir, outputPaths } from '../shared/paths';
import type { OutputPaths } from '../shared/paths';
import { assemble, PLACES_CREDIT } from './assemble';
import { publishDataset } from './publish';
import type { DatasetContent } from './publish';
import { formatProblem } from './records';
import type { Problem, ReportProblem } from './records';
import { findSourceFiles } from './sources/files';

export interface BuildOptions {
  /** The folder of source files, or null for none. */
  sourceDir?: string | null;
  paths?: OutputPaths;
  /** Refuses to build the sample. */
  release?: boolean;
  now?: Date;
  /** Takes the progress and the summary, a line at a time. */
  log?: (line: string) => void;
  /** Takes each problem, as it is found. */
  warn?: (line: string) => void;
}

/** Dated from the start of the week: recent enough to look current, and the same on every run in that week. */
function sampleContent(now: Date): DatasetContent {
  const monday = new Date(startOfISOWeek(now, { in: tz('UTC') }).getTime());
  const { credits, ...sample } = generateSample({ now: monday });
  return { ...sample, credits: [...credits, PLACES_CREDIT], generatedAt: monday.toISOString(), sample: true };
}

/** Builds and publishes the dataset. When it throws, the last good output is still in place. */
export async function buildData({
  sourceDir = dataDir(),
  paths = outputPaths(),
  release = false,
  now = new Date(),
  log = console.log,
  warn = console.warn,
}: BuildOptions = {}): Promise<{ manifest: Manifest; problems: Problem[] }> {
  const problems: Problem[] = [];
  const report: ReportProblem = ({ file, line }, cause) => {
    problems.push({ file, line, cause });
    warn(formatProblem({ file, line, cause }));
  };

  const files = sourceDir ? findSourceFiles(sourceDir) : [];
  if (files.length === 0 && release)
    throw new Error('There are no source files, and a release cannot ship the sample. See docs/data.md.');
  log(
    files.length > 0
      ? `Reading ${sourceDir}`
      : 'No source files, so this is the invented sample. See docs/data.md.',
  );
  const content = files.length > 0 ? assemble(files, report, log) : sampleContent(now);

  log('Checking the towns and postal areas');
  log((await updatePlaceFiles(paths, sourceDir)) ? 'They were written anew.' : 'They are up to date.');
  const manifest = await publishDataset(content, paths, { now });
  const countries = new Set(content.stations.map((station) => station.countryCode));
  log(
    `Stations: ${manifest.stationCount}. Countries: ${countries.size}. Prices: ${content.prices.length}. Problems: ${problems.length}.`,
  );
  log(`Version ${manifest.version}, dated ${manifest.generatedAt.slice(0, 10)}, is in ${paths.root}`);
  return { manifest, problems };
}
