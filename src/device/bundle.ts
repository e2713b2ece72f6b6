import type { BundleReader } from '../domain/bundle';
import { assetFile } from './assets';

const files = require.context('../../generated/bundle', false, /\.dat$/);

export const bundle: BundleReader = {
  text: async (name) => (await assetFile(files<number>(`./${name}`))).text(),
  bytes: async (name) => (await assetFile(files<number>(`./${name}`))).bytes(),
};
