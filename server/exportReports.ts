import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { program } from 'commander';

import { reportsCsv } from './reports/csv';
import { stateDir } from './settings';

program
  .name('reports')
  .description('Writes every report in CNG_STATE_DIR as CSV, in the order of arrival.')
  .argument('[file]', 'the file to write (default: standard output)')
  .action((file?: string) =>
    pipeline(reportsCsv(stateDir()), file ? createWriteStream(file) : process.stdout),
  )
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
