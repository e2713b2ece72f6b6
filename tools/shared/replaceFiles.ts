import { readFile, rename, writeFile } from 'node:fs/promises';

export async function readIfPresent(file: string): Promise<Buffer | null> {
  return readFile(file).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

export async function holds(file: string, bytes: Uint8Array): Promise<boolean> {
  return (await readIfPresent(file))?.equals(bytes) ?? false;
}

/** Writes every changed file aside first, so that a full disk replaces none, then moves them in, in order. */
export async function replaceFiles(files: [file: string, bytes: Uint8Array][]): Promise<void> {
  const moves: [string, string][] = [];
  for (const [file, bytes] of files) {
    if (await holds(file, bytes)) continue;
    const draft = `${file}.${process.pid}.tmp`;
    await writeFile(draft, bytes, { flush: true });
    moves.push([draft, file]);
  }
  for (const [draft, file] of moves) await rename(draft, file);
}
