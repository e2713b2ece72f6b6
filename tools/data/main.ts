import { Command } from 'commander';

import { buildData } from './build';

new Command('data')
  .description('Builds the station dataset from CNG_DATA_DIR, else data/, else ../shared/data.')
  .option('--release', 'fail when there are no source files, and do not build the sample')
  .action(async ({ release }: { release?: boolean }) => {
    await buildData({ release });
  })
  .parseAsync()
  .catch((error: Error) => {
    console.error(`The build failed, and the last good dataset stays. ${error.message}`);
    process.exitCode = 1;
  });
