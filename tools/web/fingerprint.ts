import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { appSettingsKey } from '../run/appSettings';

/** All that goes into the web export. The lockfile stands for the libraries. */
const INPUTS = [
  'app',
  'assets',
  'generated/map',
  'public',
  'src',
  'tools/web',
  'app.config.ts',
  'babel.config.js',
  'global.css',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'tailwind.config.js',
  'tsconfig.json',
];

function filesUnder(entry: string): string[] {
  const stats = statSync(entry, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats && !/\.test\.tsx?$/.test(entry) ? [entry] : [];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

/** A digest that changes whenever the web export of the project in `root` would. */
export function webFingerprint(root: string, env: NodeJS.ProcessEnv): string {
  const hash = createHash('sha256').update(appSettingsKey(env));
  for (const file of INPUTS.flatMap((input) => filesUnder(path.join(root, input))))
    hash.update(`\0${path.relative(root, file)}\0`).update(readFileSync(file));
  return hash.digest('hex');
}
