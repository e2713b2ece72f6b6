import { copyFileSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from '../run/runTool';
import { webFingerprint } from './fingerprint';
import { WEB_DIR } from './webDir';

const STAMP = `${WEB_DIR}.fingerprint`;
const MAP_WORKER = 'maplibre-gl-worker.mjs';

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: WEB_DIR,
    globPatterns: ['**/*'],
    globIgnores: [],
    swDest: path.join(WEB_DIR, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(dataset|places|bundle)\b/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
}

/**
 * Exports the app for browsers, with MapLibre's worker and a service worker that lets it reload offline.
 * It does nothing when the last export had the same inputs. The map's assets must be built first.
 */
export async function buildWeb(env: NodeJS.ProcessEnv): Promise<void> {
  const fingerprint = webFingerprint('.', env);
  if (existsSync(WEB_DIR) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint) {
    console.log('The web app is up to date.');
    return;
  }
  rmSync(STAMP, { force: true });
  // Expo must not read `.env` again: the settings are those of `env`, which the fingerprint covers.
  runTool('expo', ['export', '-p', 'web', '--output-dir', WEB_DIR], { env: { ...env, EXPO_NO_DOTENV: '1' } });
  copyFileSync(path.join('node_modules/maplibre-gl/dist', MAP_WORKER), path.join(WEB_DIR, MAP_WORKER));
  await writeServiceWorker();
  writeFileSync(STAMP, fingerprint);
}
