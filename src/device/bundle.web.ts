import type { BundleReader } from '../domain/bundle';

/**
 * The web build holds no data: it reads the bundle from its own origin, and keeps a copy for offline use.
 * The page does this itself, since its first reads come before the service worker has started.
 */
async function read(name: string): Promise<Response> {
  const url = `/bundle/${name}`;
  const cache = await caches.open('bundle');
  const fresh = await fetch(url, { cache: 'no-cache' }).catch(() => null);
  if (fresh?.ok) {
    void cache.put(url, fresh.clone());
    return fresh;
  }
  const kept = await cache.match(url);
  if (!kept) throw new Error(`Could not read ${url}`);
  return kept;
}

export const bundle: BundleReader = {
  text: async (name) => (await read(name)).text(),
  bytes: async (name) => new Uint8Array(await (await read(name)).arrayBuffer()),
};
