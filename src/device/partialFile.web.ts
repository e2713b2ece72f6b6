import type { PartialFile } from './partialFile';

/** expo-file-system is a stub on the web, so this uses the browser's private file system. */
export async function openPartialFile(name: string): Promise<PartialFile> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('download', { create: true });
  for await (const entry of folder.keys()) if (entry !== name) await folder.removeEntry(entry);
  const handle = await folder.getFileHandle(name, { create: true });
  const size = async (): Promise<number> => (await handle.getFile()).size;
  return {
    size,
    async append(data) {
      const position = await size();
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position, data });
      await stream.close();
    },
    clear: async () => (await handle.createWritable()).close(),
    bytes: async () => new Uint8Array(await (await handle.getFile()).arrayBuffer()),
    text: async () => (await handle.getFile()).text(),
  };
}
