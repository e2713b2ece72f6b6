// `main.ts ARGUMENTS` builds the phone app's data and assets, then runs `expo ARGUMENTS`.
import { runMain } from '../run/runMain';
import { runTool } from '../run/runTool';
import { buildPhoneAssets } from './phoneAssets';

runMain(async () => {
  await buildPhoneAssets();
  runTool('expo', process.argv.slice(2));
});
