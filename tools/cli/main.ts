import { createRequire } from 'node:module';
import { Command } from 'commander';

import { description, version } from '../../package.json';
import { builtBundle } from '../find/bundle';
import { runMain } from '../run/runMain';
import { serveApp } from '../run/serveApp';

const load = createRequire(__filename);
const program = new Command('cng-finder').description(description).version(version).enablePositionalOptions();

/** Adds a command that hands all its arguments, `--help` too, to the script that `npm run` starts in a clone. */
function addScript(name: string, script: string, summary: string): void {
  program
    .command(name)
    .description(summary)
    .argument('[arguments...]')
    .helpOption(false)
    .allowUnknownOption()
    .passThroughOptions()
    .action((args: string[]) => {
      process.argv = [process.execPath, load.resolve(script), ...args];
      load(script);
    });
}

program
  .command('serve')
  .description('serve the web app and the backend on HOST and PORT (the default command)')
  .action(async () => {
    await builtBundle();
    await serveApp();
  });
addScript('data', '../data/main', 'build the dataset from the source files in data/');
addScript('find', '../find/main', "query the dataset with the app's own search");
addScript('reports', '../../server/exportReports', "export the drivers' reports as CSV");

// Commander's own default command would take a mistyped command's name as an argument.
const args = process.argv.slice(2);
runMain(() => program.parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' }));
