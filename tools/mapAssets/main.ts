import { buildMapAssets } from './buildMapAssets';

buildMapAssets();
