import { buildData } from '../data/build';
import { buildMapAssets } from '../mapAssets/buildMapAssets';
import { buildWeb } from '../web/buildWeb';
import { runMain } from './runMain';
import { serveApp } from './serveApp';

runMain(async () => {
  await buildData();
  buildMapAssets();
  await buildWeb(process.env);
  await serveApp();
});
