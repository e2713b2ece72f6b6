import { buildMapAssets } from '../mapAssets/buildMapAssets';
import { withoutAppSettings } from '../run/appSettings';
import { runMain } from '../run/runMain';
import { buildWeb } from './buildWeb';

runMain(async () => {
  buildMapAssets();
  await buildWeb(process.argv.includes('--no-settings') ? withoutAppSettings(process.env) : process.env);
});
