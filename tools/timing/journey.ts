import type { BrowserContext, Page } from '@playwright/test';

import type { Station } from '../../src/domain/station';
import { percentile } from '../shared/percentile';
import { timePaints, timeRedraw, timeToPins, WATCH_FOR_PINS } from './probes';
import type { Paints } from './probes';

const RUNS = 5;
const WORDS = 4;
const MAX_LETTERS = 10;
/** Long enough for the work that follows a launch: storing the data, and caching the app and its towns. */
const SETTLE_MS = 6000;

export interface Journey {
  context: BrowserContext;
  slowdown: number;
  /** Where the typed cities, postal codes and streets come from. */
  stations: readonly Station[];
  publishUpdate(): Promise<unknown>;
}

async function repeat<T>(measure: () => Promise<T>): Promise<T[]> {
  const results: T[] = [];
  while (results.length < RUNS) results.push(await measure());
  return results;
}

async function typeWords(page: Page, mode: string, words: string[]): Promise<Paints[]> {
  await page.getByRole('combobox', { name: 'Search by' }).selectOption(mode);
  const paints: Paints[] = [];
  for (const word of words) {
    await page.getByRole('textbox').fill('');
    await page.waitForTimeout(1000);
    for (const letter of word.slice(0, MAX_LETTERS)) {
      paints.push(await timePaints(page, 'beforeinput', () => page.keyboard.insertText(letter)));
    }
  }
  return paints;
}

async function openFromMenu(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('link', { name }).click();
  await page.waitForTimeout(1500);
}

/** Uses the app from its first launch to an update, and gives each step's time in milliseconds. */
export async function timeJourney({
  context,
  slowdown,
  stations,
  publishUpdate,
}: Journey): Promise<Record<string, number>> {
  const page = await context.newPage();
  await page.addInitScript(WATCH_FOR_PINS);
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: slowdown });
  const launch = async (): Promise<number> => {
    await page.goto('/');
    const ms = await timeToPins(page);
    await page.waitForTimeout(SETTLE_MS);
    return ms;
  };
  const times: Record<string, number> = { 'first launch, to pins': await launch() };
  await context.setOffline(true);
  times['later launch, to pins'] = percentile(await repeat(launch), 0.5);

  const openNow = (): Promise<void> => page.getByRole('checkbox', { name: 'Open now' }).click();
  const toggleFilter = async (measure: () => Promise<number>): Promise<number> => {
    await page.getByRole('button', { name: /^Filters, / }).click();
    await page.waitForTimeout(1500);
    const results = await repeat(measure);
    await page.getByRole('button', { name: 'Reset' }).click();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    return percentile(results, 0.5);
  };
  times['filter change, to the redrawn map'] = await toggleFilter(() => timeRedraw(page, openNow));

  await openFromMenu(page, 'Search');
  const keystrokes: Paints[] = [];
  for (const [mode, field] of [
    ['city', 'city'],
    ['postal', 'postalCode'],
    ['street', 'street'],
  ] as const) {
    const values = stations.map((station) => station[field].toLowerCase()).filter(Boolean);
    const words = Array.from(
      { length: WORDS },
      (_, i) => values[Math.floor(((i + 0.5) * values.length) / WORDS)],
    );
    keystrokes.push(...(await typeWords(page, mode, words)));
  }
  for (const [name, paint] of [
    ['suggestions', 'first'],
    ['cards', 'last'],
  ] as const) {
    const list = keystrokes.map((paints) => paints[paint]);
    times[`keystroke, to ${name}, p50`] = percentile(list, 0.5);
    times[`keystroke, to ${name}, p95`] = percentile(list, 0.95);
  }

  await page.getByRole('combobox', { name: 'Search by' }).selectOption('radius');
  times['filter change, to the repainted list'] = await toggleFilter(
    async () => (await timePaints(page, 'click', openNow)).last,
  );

  await context.setOffline(false);
  await openFromMenu(page, 'Settings');
  await publishUpdate();
  await page.getByRole('button', { name: 'Update now' }).click();
  const start = performance.now();
  await page.waitForFunction("document.body.textContent.includes('The station data was updated.')", null, {
    polling: 50,
  });
  times['update: download, validate, apply'] = performance.now() - start;
  return times;
}
