import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

export const WEB_DIR = path.resolve('dist/web');

/** Exports the app for browsers, with MapLibre's worker and a service worker that lets it reload offline. */
export async function buildWeb(): Promise<void> {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', WEB_DIR],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  copyFileSync(
    'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs',
    path.join(WEB_DIR, 'maplibre-gl-worker.mjs'),
  );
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
