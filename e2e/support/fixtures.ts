import { test as base, expect } from '@playwright/test';

import { startBackend } from './backend';
import { Driver } from './driver';
import { datasetOf, STATIONS } from './world';

export const test = base.extend({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
  /** Fields that change the dataset which the app ships with. */
  shipWith: [{}, { option: true }],
  shipped: async ({ backend, shipWith }, provide) =>
    provide(await backend.ship(datasetOf(STATIONS, shipWith))),
  app: async ({ page, shipped: _ }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await provide(new Driver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
