import { buildData } from '../data/build';
import { buildMapAssets } from '../mapAssets/buildMapAssets';
import { phonePaths } from './phonePaths';

/** Builds all that the phone app ships besides its code. */
export async function buildPhoneAssets(): Promise<void> {
  await buildData({ paths: phonePaths() });
  buildMapAssets();
}
