import { Argument, Command, InvalidArgumentError, Option } from 'commander';

import type { LatLon } from '../../src/domain/geo';
import { readPosition } from '../../src/search/position';
import { SEARCH_MODES } from '../../src/search/types';
import { answer } from './answer';
import { runBatch } from './batch';
import { builtBundle, openFinder, readDataset } from './bundle';
import { POSITION_MESSAGES } from './positionMessages';
import { readQuery } from './query';
import { formatAnswer } from './table';

interface Options {
  info?: boolean;
  batch?: boolean;
  from?: LatLon;
  radius?: number;
  country?: string;
}

function position(text: string): LatLon {
  const reading = readPosition(text);
  if (!reading.ok) throw new InvalidArgumentError(POSITION_MESSAGES[reading.problem]);
  return reading.point;
}

async function printInfo(): Promise<void> {
  const { version, generatedAt, stationCount, stations, sample } = await readDataset(await builtBundle());
  const countryCount = new Set(stations.map((station) => station.countryCode)).size;
  console.log(JSON.stringify({ version, generatedAt, stationCount, countryCount, sample }));
}

async function printSearch(mode: string, text: string, { from, radius, country }: Options): Promise<void> {
  const centre = mode === 'radius' && text ? position(text) : from;
  const query = readQuery({ mode, text, from: centre, radiusKm: radius, country });
  if (typeof query === 'string') throw new Error(query);
  const found = answer(await openFinder(await builtBundle()), query);
  if (found.error) throw new Error(found.error);
  console.log(formatAnswer(found));
}

export function findCommand(): Command {
  return new Command('find')
    .description("Searches the built dataset with the app's own search, offline.")
    .addArgument(new Argument('[mode]', 'what to search by').choices(SEARCH_MODES))
    .argument('[text...]', 'what a driver would type; for radius, the centre')
    .option('--from <position>', "the device's position, such as 45.46,9.19", position)
    .option('--radius <km>', 'the reach around the point or place (default: 25)', Number)
    .option('--country <code>', 'suggest places of this country only')
    .option('--info', "print the dataset's version and size as JSON")
    .addOption(new Option('--batch', 'answer one JSON query per line of standard input').conflicts('info'))
    .action(async (mode: string | undefined, words: string[], options: Options, command: Command) => {
      if (options.info) await printInfo();
      else if (options.batch)
        await runBatch(await openFinder(await builtBundle()), process.stdin, process.stdout);
      else if (mode) await printSearch(mode, words.join(' '), options);
      else command.help({ error: true });
    });
}
