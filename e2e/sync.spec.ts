import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { datasetOf, STATIONS } from './support/world';

test('map and search follow an update at once', async ({ app, backend }) => {
  await app.open();
  await expect.poll(app.pins).toContain('Broken-Pump');
  await app.menu('settings');
  await expect(app.text('You have the newest data.')).toBeVisible();
  await backend.offer(datasetOf(STATIONS.filter(({ status }) => status !== 'broken')));
  await app.tap('Update now');
  await expect(app.text('The station data was updated.')).toBeVisible();

  await app.menu('map');
  await expect.poll(app.pins).toContain('Daytime-Gas');
  await expect.poll(app.pins).not.toContain('Broken-Pump');
  await app.menu('search');
  await app.searchBy('city', 'Milano');
  await expect(app.role('heading', 'Milano: 2 stations')).toBeVisible();
});

test('a download goes on after a reload, from the byte where it stopped', async ({ app, backend, page }) => {
  await app.open('/settings');
  await expect(app.text('You have the newest data.')).toBeVisible();
  const { version } = await backend.offer(datasetOf(STATIONS.slice(0, 20)));
  const start = [...(await readFile(backend.fileOf(version))).subarray(0, 1000)];
  // A connection that delivers the first bytes and then breaks.
  await page.evaluate((bytes) => {
    const { fetch } = window;
    const parts = [new Uint8Array(bytes)];
    const pull = (stream) =>
      parts.length > 0 ? stream.enqueue(parts.pop()) : stream.error(new Error('cut'));
    window.fetch = async (url, init) =>
      /dataset\/\d/.test(url)
        ? new Response(new ReadableStream({ pull }, { highWaterMark: 0 }))
        : fetch(url, init);
  }, start);
  await app.tap('Update now');
  await expect(page.getByRole('alert')).toContainText('The download was interrupted.');

  const resumed = page.waitForRequest(`**/dataset/${version}`);
  await app.reload();
  expect((await resumed).headers().range).toBe('bytes=1000-');
  await expect(app.all('station-count')).toHaveText('Stations20');
});

test.describe('with old data', () => {
  test.use({ shipWith: { generatedAt: new Date(Date.now() - 15 * 86_400_000).toISOString() } });

  test('the map shows a notice', async ({ app }) => {
    await app.open();
    await expect(app.text('The data is more than 14 days old')).toBeVisible();
  });
});

test('a report keeps its text when left, takes a decimal comma, and changes no station', async ({
  app,
  backend,
}) => {
  await app.openReport('Parma-Rest');
  await app.role('textbox', 'Price per kg (EUR)').fill('12');
  await app.role('radio', 'Broken').tap();
  await app.tap('Back');
  await app.tap('Report price/status');
  await app.tap('Send report');
  await expect(app.page.getByRole('alert')).toHaveText('The price can be at most €10.00 per kg.');
  await app.role('textbox', 'Price per kg (EUR)').fill('1,259');
  await app.tap('Send report');
  await expect(app.text(/^Your report was sent/)).toBeVisible();
  expect((await backend.reports()).at(-1)).toMatchObject({
    stationId: 'Parma-Rest',
    price: '1.259',
    status: 'broken',
  });

  await app.tap('Done');
  await expect(app.page.getByRole('dialog')).toContainText('Status unknown');
  await expect(app.page.getByRole('dialog')).toContainText('€1.579');
});

test("the backend's rejection is shown, and stays in Settings", async ({ app, backend }) => {
  await app.open('/settings');
  await expect(app.text('You have the newest data.')).toBeVisible();
  await backend.offer(datasetOf(STATIONS.slice(0, 3)));
  await app.openReport('Elbe-Gas');
  await app.role('radio', 'Working').tap();
  await app.tap('Send report');
  await expect(app.role('heading', 'Report rejected')).toBeVisible();
  await app.open('/settings');
  await expect(app.text('Report rejected · Elbe Gas')).toBeVisible();
  await expect(app.all('queued')).toHaveText('Queued reports0');
});
