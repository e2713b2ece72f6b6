import path from 'node:path';

/** The web export, beside the code both in a clone and in an installed package. */
export const WEB_DIR = path.resolve(__dirname, '../../dist/web');
