import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { buildConfig } from './valhallaConfig';

export interface TileSource {
  /** Stays the same when the roads are updated. Tiles of an earlier edition under this name are removed. */
  name: string;
  /** Changes whenever the tiles would. */
  edition: string;
  /** Gives the OpenStreetMap file, which it may write into the folder. */
  file(scratchDir: string): Promise<string>;
}

const digest = (text: string): string => createHash('sha256').update(text).digest('hex').slice(0, 12);

async function runBuilder(roadFile: string, tileDir: string): Promise<boolean> {
  const packageDir = path.dirname(require.resolve('@valhallajs/valhallajs'));
  const program = path.join(packageDir, process.platform, process.arch, 'valhalla_build_tiles');
  const builder = spawn(program, ['--inline-config', JSON.stringify(buildConfig(tileDir)), roadFile], {
    stdio: 'ignore',
  });
  // The builder must not outlive this worker, and a signal's default action would skip the exit event.
  process.once('exit', () => builder.kill('SIGKILL'));
  process.once('SIGTERM', () => process.exit());
  const [exitCode] = await once(builder, 'exit');
  // It also reports success for a file that holds no road.
  return (
    exitCode === 0 && (await readdir(tileDir, { recursive: true })).some((name) => name.endsWith('.gph'))
  );
}

/**
 * The folder of a source's tiles under `root`, built unless it is there; null when Valhalla rejects the file.
 * The folder gets its name only once it is complete, so a killed build is never mistaken for a finished one.
 */
export async function ensureTiles(root: string, source: TileSource): Promise<string | null> {
  const family = digest(source.name);
  const name = `${family}-${digest(source.edition + JSON.stringify(buildConfig('')))}`;
  const finished = path.join(root, name);
  if (existsSync(finished)) return finished;

  await mkdir(root, { recursive: true });
  const scratch = await mkdtemp(path.join(root, `${family}-unfinished-`));
  try {
    const tileDir = path.join(scratch, 'tiles');
    await mkdir(tileDir);
    const built = await runBuilder(await source.file(scratch), tileDir);
    // Another server on the same folder may have finished first.
    if (existsSync(finished)) return finished;
    if (!built) return null;
    await rename(tileDir, finished);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }

  const outdated = (await readdir(root)).filter((other) => other.startsWith(family) && other !== name);
  await Promise.allSettled(outdated.map((other) => rm(path.join(root, other), { recursive: true })));
  return finished;
}
