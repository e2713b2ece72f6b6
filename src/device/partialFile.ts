import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** A download's bytes so far. They outlive the app, so that it can resume. */
export interface PartialFile {
  size(): Promise<number>;
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  clear(): Promise<void>;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
  text(): Promise<string>;
}

/** Opens the named download, and deletes any other. */
export async function openPartialFile(name: string): Promise<PartialFile> {
  const folder = new Directory(Paths.cache, 'download');
  folder.create({ idempotent: true });
  for (const entry of folder.list()) if (entry.name !== name) entry.delete();
  const file = new File(folder, name);
  if (!file.exists) file.create();
  return {
    size: async () => file.size,
    // On a full disk, iOS's `file.write` raises an exception that Swift cannot catch. A handle throws an error.
    async append(bytes) {
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    clear: async () => file.create({ overwrite: true }),
    bytes: () => file.bytes(),
    text: () => file.text(),
  };
}
