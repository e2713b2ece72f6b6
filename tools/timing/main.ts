import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, devices } from '@playwright/test';
import type { Browser } from '@playwright/test';
import { program } from 'commander';

import { startServer } from '../../server/start';
import { publishDataset } from '../data/publish';
import { loadTestDataset } from '../load/dataset';
import { buildMapAssets } from '../mapAssets/buildMapAssets';
import { writePlaceFiles } from '../places/writePlaceFiles';
import { withoutAppSettings } from '../run/appSettings';
import { findChromium } from '../run/chromium';
import { runMain } from '../run/runMain';
import { dataDir, outputPaths } from '../shared/paths';
import { buildWeb } from '../web/buildWeb';
import { WEB_DIR } from '../web/webDir';
import { timeJourney } from './journey';

const MILAN = { latitude: 45.4642, longitude: 9.19 };

async function timeAtScale(browser: Browser, scale: number, slowdown: number): Promise<void> {
  const root = mkdtempSync(path.join(tmpdir(), 'cng-timing-'));
  const paths = outputPaths(root);
  const dataset = loadTestDataset(scale);
  await writePlaceFiles(paths.bundle, dataDir());
  await publishDataset(dataset, paths);
  const folders = {
    outDir: root,
    stateDir: path.join(root, 'state'),
    dataDir: null,
    roadFile: null,
    webDir: WEB_DIR,
  };
  const server = await startServer({ ...folders, host: '127.0.0.1', port: 0, log: () => undefined });
  const context = await browser.newContext({
    ...devices['Pixel 7'],
    // With no graphics card, more pixels would only time the software renderer.
    deviceScaleFactor: 1,
    baseURL: server.url,
    locale: 'en-GB',
    geolocation: MILAN,
    permissions: ['geolocation'],
  });
  context.setDefaultTimeout(120_000);
  try {
    const publishUpdate = (): Promise<unknown> =>
      publishDataset({ ...dataset, generatedAt: new Date().toISOString() }, paths);
    const times = await timeJourney({ context, slowdown, stations: dataset.stations, publishUpdate });
    console.log(`\n${dataset.stations.length} stations, CPU slowed ${slowdown} times`);
    console.table(
      Object.fromEntries(Object.entries(times).map(([step, ms]) => [step, { ms: Math.round(ms) }])),
    );
  } finally {
    await context.close();
    await server.close();
    rmSync(root, { recursive: true, force: true });
  }
}

program
  .name('timing')
  .description('Times the web build in Chromium, through its interface.')
  .option('--scale <times...>', 'sizes of the dataset, as multiples of the built one', ['1', '10'])
  .option('--slowdown <times>', "how much Chromium's CPU is slowed", '4');

runMain(async () => {
  const { scale, slowdown } = program.parse().opts<{ scale: string[]; slowdown: string }>();
  buildMapAssets();
  await buildWeb(withoutAppSettings(process.env));
  const browser = await chromium.launch({ executablePath: findChromium(process.env) ?? undefined });
  try {
    for (const times of scale) await timeAtScale(browser, Number(times), Number(slowdown));
  } finally {
    await browser.close();
  }
});
