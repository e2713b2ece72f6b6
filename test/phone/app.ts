import { mkdtempSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { jest } from '@jest/globals';

import { publishDataset } from '../../tools/data/publish';
import { outputPaths } from '../../tools/shared/paths';
import { folder, kill, phone } from './phone';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const START = new Date('2027-01-04T10:00:00Z');

/** Installs a release of the app whose bundle holds these stations. What is stored on the phone stays. */
export async function install(stations, { version = 100, sample = false } = {}) {
  const paths = outputPaths(mkdtempSync(path.join(folder('releases'), 'release-')));
  const prices = stations.flatMap((station) => station.prices);
  const content = { stations, prices, credits: [], generatedAt: '2027-01-01T08:00:00Z', sample };
  await publishDataset(content, paths, { now: new Date(version * 1000) });
  phone.bundle = paths.bundle;
}

/** Waits for real sockets and files, while the app's own clock stands still. */
export async function until(condition, step = () => pause(5)) {
  for (let tries = 0; !condition(); tries++) {
    if (tries === 4000) throw new Error(`This never came true: ${condition}`);
    await step();
  }
}

/** Kills the app if it runs, so that the next modules to be loaded are those of a new process. */
export function newProcess() {
  kill();
  jest.useFakeTimers({ now: phone.launched ? Date.now() : START, doNotFake: ['nextTick', 'queueMicrotask'] });
  phone.launched = true;
  jest.resetModules();
}

const STORES = [
  'launch',
  'location',
  'network',
  'preferences',
  'reportQueue',
  'reportSender',
  'savedRoutes',
  'stations',
  'updates',
  'finder',
];

/** Starts the app's stores with no screen, and gives their exports at once. */
function startStores() {
  newProcess();
  const app = Object.assign({}, ...STORES.map((name) => jest.requireActual(`../../src/store/${name}`)));
  app.launch();
  return {
    ...app,
    storage: () => app.launchStore.getState().storage,
    stationIds: () => app.stationStore.getState().stations.map(({ id }) => id),
    version: () => app.stationStore.getState().meta?.version,
    preferences: app.preferenceStore.getState,
    reports: () => app.reportStore.getState().reports,
    update: app.updateStore.getState,
  };
}

/** Starts the stores, and waits until storage has opened or failed. */
export async function launch() {
  const app = startStores();
  await until(() => app.storage() !== 'opening');
  return app;
}

/** Lets the app's clock run. */
export const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
