import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const LEFT_OUT = /^(\.env|\.expo|\.git|android|data|dist|generated|ios|node_modules|state|test-results)$/;

/** A copy of the project in a new temporary folder, with no settings, data or build output. */
export function copyProject(): string {
  const copy = mkdtempSync(path.join(tmpdir(), 'cng-project-'));
  cpSync('.', copy, { recursive: true, filter: (file) => !LEFT_OUT.test(path.relative('.', file)) });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  return copy;
}
