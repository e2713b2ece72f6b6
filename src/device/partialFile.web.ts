import type { PartialFile } from './partialFile';

/**
 * expo-file-system is a stub on the web, so this uses the browser's private file system.
 * Appending there copies the whole file, so each part is a file of its own, named by its first byte's position.
 */
export async function openPartialFile(name: string): Promise<PartialFile> {
  const root = await navigator.storage.getDirectory();
  const downloads = await root.getDirectoryHandle('download', { create: true });
  for await (const entry of downloads.keys())
    if (entry !== name) await downloads.removeEntry(entry, { recursive: true });
  const folder = await downloads.getDirectoryHandle(name, { create: true });

  let content = new Blob();
  for (;;) {
    const part = await folder.getFileHandle(String(content.size)).then(
      (handle) => handle.getFile(),
      () => null,
    );
    if (!part?.size) break;
    content = new Blob([content, part]);
  }

  return {
    size: async () => content.size,
    async append(data) {
      const stream = await (
        await folder.getFileHandle(String(content.size), { create: true })
      ).createWritable();
      await stream.write(data);
      await stream.close();
      content = new Blob([content, data]);
    },
    async clear() {
      for await (const part of folder.keys()) await folder.removeEntry(part);
      content = new Blob();
    },
    bytes: async () => new Uint8Array(await content.arrayBuffer()),
    text: () => content.text(),
  };
}
