import { spawnSync } from 'node:child_process';
import type { SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

/** Each command-line tool's script, inside `node_modules`. */
const TOOLS = {
  eslint: 'eslint/bin/eslint.js',
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  playwright: '@playwright/test/cli.js',
  tsc: 'typescript/bin/tsc',
};

/** Expo would otherwise call its own servers, which no build here needs. */
const NO_EXPO_SERVICES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an installed tool to its end. When it fails, throws with whatever of its errors was not shown. */
export function runTool(tool: keyof typeof TOOLS, args: string[], options: SpawnSyncOptions = {}): void {
  const script = path.resolve('node_modules', TOOLS[tool]);
  const { status, signal, error, stderr } = spawnSync(process.execPath, [script, ...args], {
    stdio: 'inherit',
    ...options,
    env: { ...NO_EXPO_SERVICES, ...(options.env ?? process.env) },
  });
  if (status === 0) return;
  const cause = error?.message ?? signal ?? `exit code ${status}`;
  throw new Error(`${[tool, ...args].join(' ')} failed (${cause}).\n${stderr ?? ''}`.trim());
}
