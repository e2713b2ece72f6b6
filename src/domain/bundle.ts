/** Files that ship inside the app. They end in `.dat`, so that Metro treats them as assets, not as modules. */
export const BUNDLED_MANIFEST = 'manifest.dat';
export const BUNDLED_DATASET = 'stations.dat';

/** Reads the files that the dataset build wrote for the app, wherever the platform keeps them. */
export interface BundleReader {
  text(name: string): Promise<string>;
  bytes(name: string): Promise<Uint8Array>;
}
