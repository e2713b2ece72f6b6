import { execFileSync, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { name as packageName } from '../../package.json';

/** The package, installed in a folder of its own for `package.check.ts`. */
export interface Installation {
  dir: string;
  /** Runs `cng-finder` to its end, and returns its standard output. */
  run(...args: string[]): string;
  /** Runs `cng-finder` with no arguments on a free port, until `visit` has finished with its address. */
  whileServing(visit: (url: string) => Promise<void>): Promise<void>;
  packagedFiles: string[];
  /** What the command has added to its own package, and to its home and temporary folders. */
  strayFiles(): string[];
}

export function npm(args: string[], cwd: string): string {
  return execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

const listing = (dir: string): string[] => readdirSync(dir, { recursive: true, encoding: 'utf8' });

function printedAddress(server: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let printed = '';
    server.stdout?.on('data', (chunk) => {
      const url = /Open (\S+) /.exec((printed += chunk))?.[1];
      if (url) resolve(url);
    });
    server.on('exit', () => reject(new Error(`The server ended before it gave its address.\n${printed}`)));
  });
}

/** Installs an archive or a git URL in an empty folder below `scratch`. */
export function install(source: string, scratch: string): Installation {
  const [dir, outside] = ['project', 'outside'].map((name) => path.join(scratch, name));
  for (const folder of [dir, outside]) mkdirSync(folder);
  npm(['install', '--prefix', dir, '--no-audit', '--no-fund', '--loglevel=error', source], dir);

  const command = path.join(dir, 'node_modules/.bin/cng-finder');
  const packageDir = path.join(dir, 'node_modules', packageName);
  const packagedFiles = listing(packageDir);
  const inherited = { PATH: process.env.PATH, NODE_ENV: process.env.NODE_ENV };
  const options = { cwd: dir, env: { ...inherited, HOME: outside, TMPDIR: outside, PORT: '0' } };

  return {
    dir,
    packagedFiles,
    run: (...args) => execFileSync(command, args, { ...options, encoding: 'utf8', stdio: 'pipe' }),
    async whileServing(visit) {
      const server = spawn(command, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
      const ended = once(server, 'exit');
      try {
        await visit(await printedAddress(server));
      } finally {
        server.kill();
        await ended;
      }
    },
    strayFiles: () => [
      ...listing(outside),
      ...listing(packageDir).filter((file) => !packagedFiles.includes(file)),
    ],
  };
}
